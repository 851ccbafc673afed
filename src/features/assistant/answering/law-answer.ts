import { findCaveat, findReplacement, isSubstitution } from './currency.ts'
import { findFigures, readExpectedKinds } from './figures.ts'
import {
  MAX_ANSWER_LENGTH,
  createQuotation,
  measureStatements,
} from './statements.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'
import type { RankedExcerpt } from './excerpt-ranking.ts'
import type { Focus } from './shortening.ts'

const FIRST_LENGTH = 430
const FURTHER_LENGTH = 320
const MIN_LENGTH = 190

/** Quotes `candidate`. Where its figure was later replaced, the amendment leads and the old figure is cut out. */
function quoteExcerpt(
  candidate: RankedExcerpt,
  maxLength: number,
  focus: Focus,
  { today }: Evidence,
): Array<SourcedStatement> {
  const { source, excerpt } = candidate
  const replacement = findReplacement(candidate)
  if (!replacement) {
    const quotation = createQuotation(
      source.resource,
      excerpt,
      maxLength,
      focus,
    )
    const caveat = findCaveat(candidate, quotation.text, today)
    return caveat ? [quotation, caveat] : [quotation]
  }

  const amendment = createQuotation(
    replacement.resource,
    replacement.excerpt,
    maxLength,
    focus,
  )
  amendment.highlights = amendment.highlights.slice(-1)
  if (isSubstitution(candidate)) return [amendment]
  const text = findFigures(excerpt.text)
    .filter(({ kind }) => kind === replacement.kind)
    .reduceRight(
      (words, { start, end }) =>
        `${words.slice(0, start)}[as substituted above]${words.slice(end)}`,
      excerpt.text,
    )
  return [
    amendment,
    createQuotation(source.resource, { ...excerpt, text }, maxLength, focus),
  ]
}

/** Quotes as many of `chosen` as fit in one answer. */
export function writeQuotations(
  chosen: Array<RankedExcerpt>,
  evidence: Evidence,
): Array<SourcedStatement> {
  const focus = {
    words: evidence.words,
    expectedKinds: readExpectedKinds(evidence.question),
  }
  const statements: Array<SourcedStatement> = []
  for (const [index, candidate] of chosen.entries()) {
    const room = MAX_ANSWER_LENGTH - measureStatements(statements)
    const share = Math.max(
      index === 0 ? FIRST_LENGTH : FURTHER_LENGTH,
      (0.7 * room) / (chosen.length - index),
    )
    for (
      let length = Math.min(share, room - 40);
      length >= MIN_LENGTH;
      length -= 50
    ) {
      const additions = quoteExcerpt(candidate, length, focus, evidence).filter(
        ({ text }) =>
          text !== '' &&
          !statements.some((statement) => statement.text === text),
      )
      if (measureStatements(additions) > room) continue
      statements.push(...additions)
      break
    }
  }
  return statements
}
