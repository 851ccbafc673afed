import { OMISSION } from '@kardhara/core/library/parse-clauses.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { measureCoverage } from './coverage.ts'
import { CONCLUSION } from './excerpt-features.ts'
import { findFigures } from './figures.ts'
import type { QuestionWord } from '@kardhara/core/assistant/evidence.ts'
import type { FigureKind } from './figures.ts'

export interface Focus {
  words: Array<QuestionWord>
  expectedKinds: Array<FigureKind>
}

interface Phrase {
  text: string
  terms: Set<string>
  /** What the phrase is worth apart from the question's words. */
  value: number
}

const MAX_PHRASE_LENGTH = 110
const MAX_PHRASE_COUNT = 70
const PHRASE_BREAK = /(?<=[,;:…—–]|[a-z]{3}\.|[ ,:]-) (?!\d{4}|of )/
const WEAK_BREAK =
  / (?=(?:within|where|which|who|shall|may|if|unless|under|in respect|in accordance|either|along with|by the|and the|or the) )/
const FORMULA =
  /^(?:notwithstanding|subject to (?:such|the provisions)|without prejudice|as the case may|on the recommendations? of|by notification|either directly|duly signed|in such (?:form|manner)|electronically|published in|vide |namely)/i
const PARALLEL_ACTS =
  /or the State Goods and Services Tax Act or the Union Territory Goods and Services Tax Act|\(here(?:in)?after [^)]{10,90}\)/gi
const NEGATION =
  /\b(?:no|not|neither|nothing|except|unless|other than|whichever|as substituted)\b/i
/** Forms listed as alternatives are references, not the form to file. */
const FORM_LIST = /\bor FORM|\d or\b/
const MODAL = /\b(?:shall|may(?! be)|means)\b/

function splitPhrases(text: string, { expectedKinds }: Focus): Array<Phrase> {
  let isConcluding = false
  const seenKeys = new Set<string>()
  return text
    .split(PHRASE_BREAK)
    .flatMap((phrase) =>
      phrase.length > MAX_PHRASE_LENGTH ? phrase.split(WEAK_BREAK) : [phrase],
    )
    .flatMap((phrase) => phrase.match(/\S.{0,200}(?= |$)/g) ?? [])
    .slice(0, MAX_PHRASE_COUNT)
    .map((phrase) => {
      let value = FORMULA.test(phrase) ? -0.05 : phrase.length / 1000
      const figures = findFigures(phrase).filter(
        ({ key }) => !seenKeys.has(key),
      )
      for (const { key } of figures) seenKeys.add(key)
      const isAnswer =
        figures.some(({ kind }) => expectedKinds.includes(kind)) &&
        !FORM_LIST.test(phrase)
      if (figures.length > 0) value += isAnswer ? 1.5 : 0.2
      if (NEGATION.test(phrase)) value += 0.3
      if (MODAL.test(phrase)) value += 0.2
      isConcluding ||= CONCLUSION.test(phrase)
      if (isConcluding && value > 0) value += 0.2
      return { text: phrase, terms: new Set(extractTerms(phrase)), value }
    })
}

/** Returns the index after the last phrase from `start` that fits in `maxLength`. */
function findRunEnd(
  phrases: Array<Phrase>,
  start: number,
  maxLength: number,
): number {
  let length = 0
  const count = phrases
    .slice(start)
    .findIndex(({ text }) => (length += text.length + 1) > maxLength)
  return count < 0 ? phrases.length : start + count
}

const joinPhrases = (phrases: Array<Phrase>) =>
  phrases.map(({ text }) => text).join(' ')

/**
 * Shortens a quotation to at most two runs of whole phrases, marking each cut with an
 * ellipsis. It keeps the figures asked for, the question's words, and negations.
 */
export function shortenQuotation(
  quotation: string,
  maxLength: number,
  focus: Focus,
): string {
  const text = quotation
    .replaceAll(OMISSION, '')
    .replace(/\s+/g, ' ')
    .replace(PARALLEL_ACTS, '…')
    .trim()
  if (text.length <= maxLength) return text
  const phrases = splitPhrases(text, focus)
  const room = maxLength - 7

  let best = { score: -Infinity, text: '' }
  for (let start = 0; start < phrases.length; start++) {
    const lastEnd = findRunEnd(phrases, start, room)
    const keepsSubject = phrases.slice(0, start).every(({ value }) => value < 0)
    for (let end = start + 1; end <= lastEnd; end++) {
      const first = phrases.slice(start, end)
      const remainingRoom = room - joinPhrases(first).length
      for (let resume = end; resume <= phrases.length; resume++) {
        const second = phrases.slice(
          resume,
          findRunEnd(phrases, resume, remainingRoom),
        )
        const kept = [...first, ...second]
        const hasGap = resume > end && second.length > 0
        const score =
          2 * measureCoverage(focus.words, ...kept.map(({ terms }) => terms)) +
          kept.reduce((total, { value }) => total + value, 0) +
          (keepsSubject ? 0.4 : 0) -
          (hasGap ? 0.2 : 0)
        if (score <= best.score) continue
        const isCutShort = kept.at(-1) !== phrases.at(-1)
        const parts = [
          start > 0 && '…',
          joinPhrases(first),
          hasGap && '…',
          joinPhrases(second),
          isCutShort && '…',
        ]
        best = { score, text: parts.filter(Boolean).join(' ') }
      }
    }
  }
  return best.text.replaceAll('… …', '…')
}
