import { FileRefusedError } from '../imported-resource.ts'

const MAX_ERROR_PAGE_LENGTH = 2000
const MIN_ENGLISH_WORD_SHARE = 0.01
const MIN_WORD_COUNT_FOR_LANGUAGE = 60

const ERROR_PAGE_PATTERN =
  /page\b[^.]{0,40}\b(?:not (?:available|found)|(?:could not|cannot|can't) be (?:found|displayed)|does not exist)|\b(?:40[34]|50[0-4])\W{1,3}(?:error|not found|forbidden|bad gateway|service)|internal server error|service (?:temporarily )?unavailable|access denied|requested URL was (?:rejected|not found)/i

// Older Hindi files use fonts such as Kruti Dev, which draw Devanagari at Latin
// code points. These are "भारत", "सरकार" and "अधिसूचना" in that encoding.
const LEGACY_HINDI_FONT_PATTERN = /Hkkjr|ljdkj|vf\/klwpuk/

function countMatches(text: string, pattern: RegExp): number {
  let matchCount = 0
  while (pattern.test(text)) matchCount += 1
  return matchCount
}

/** A bilingual Gazette copy passes, because its English half has English function words. */
function isHindiOnly(text: string): boolean {
  const hasHindi =
    /\p{Script=Devanagari}/u.test(text) || LEGACY_HINDI_FONT_PATTERN.test(text)
  if (!hasHindi) return false
  const wordCount = countMatches(text, /\S+/g)
  const englishWordCount = countMatches(text, /\b(?:the|of|and|in|to)\b/gi)
  return wordCount < MIN_WORD_COUNT_FOR_LANGUAGE
    ? englishWordCount === 0
    : englishWordCount / wordCount < MIN_ENGLISH_WORD_SHARE
}

/** Refuses text that is empty, a website's error page or only in Hindi. */
export function assertEnglishDocument(text: string): void {
  if (text.trim() === '') {
    throw new FileRefusedError('The file holds no readable text.')
  }
  if (
    text.length <= MAX_ERROR_PAGE_LENGTH &&
    ERROR_PAGE_PATTERN.test(text.replace(/\s+/g, ' '))
  ) {
    throw new FileRefusedError(
      "The file is a website's error page, not the document. Download it again.",
    )
  }
  if (isHindiOnly(text)) {
    throw new FileRefusedError(
      'The file is in Hindi only. Supply the English version.',
    )
  }
}
