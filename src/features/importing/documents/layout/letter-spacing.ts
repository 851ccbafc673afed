import { joinLineTexts } from './document-layout.ts'
import type { DocumentPart } from './document-layout.ts'

const MAX_WORD_LENGTH = 20
/** Single letters in a row, and the fragment that may complete the last word: "t h e s upply". */
const SPACED_LETTERS = /(?<![^ (])((?:[A-Za-z] ){2,80}[A-Za-z])\b( [a-z]+)?/g

/** Splits `letters` into the fewest words of `vocabulary`, or returns undefined if it cannot. */
function splitIntoWords(
  letters: string,
  vocabulary: Set<string>,
): string | undefined {
  const splitsByLength: Array<Array<string> | undefined> = [[]]
  for (let end = 1; end <= letters.length; end++) {
    for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end; start++) {
      const head = splitsByLength[start]
      const word = letters.slice(start, end)
      if (!head || !vocabulary.has(word.toLowerCase())) continue
      if (head.length + 1 < (splitsByLength[end]?.length ?? Infinity))
        splitsByLength[end] = [...head, word]
    }
  }
  return splitsByLength[letters.length]?.join(' ')
}

/** Widely set type decodes with a space after every letter. The document's other words show where the real spaces go. */
export function repairLetterSpacing(
  parts: Array<DocumentPart>,
): Array<DocumentPart> {
  const vocabulary = new Set(
    joinLineTexts(parts)
      .toLowerCase()
      .match(/[a-z]{2,}|\ba\b/g),
  )
  function repairRun(
    run: string,
    spacedLetters: string,
    fragment = '',
  ): string {
    const words = splitIntoWords(spacedLetters.replaceAll(' ', ''), vocabulary)
    return words
      ? words + fragment
      : (splitIntoWords(run.replaceAll(' ', ''), vocabulary) ?? run)
  }
  return parts.map((part) =>
    part.kind === 'line'
      ? { ...part, text: part.text.replace(SPACED_LETTERS, repairRun) }
      : part,
  )
}
