import {
  findCaveat,
  findReplacement,
  hasCurrentStatus,
  isCurrentLaw,
  isOldFaq,
  isSubstitution,
} from './currency.ts'
import { findFigures } from './figures.ts'
import {
  MAX_ANSWER_LENGTH,
  createQuotation,
  measureStatements,
} from './statements.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'
import type { RankedExcerpt } from './excerpt-ranking.ts'
import type { Focus } from './shortening.ts'

export const SELECTION = {
  /** A further excerpt is quoted only if it scores within this of the first. */
  scoreMargin: 3,
  maxCount: 4,
  firstLength: 430,
  furtherLength: 320,
  minLength: 170,
}
const CONSIDERED_COUNT = 30
const CONFIRMING_PROVISION_COUNT = 5

function addsNothing(
  candidate: RankedExcerpt,
  chosen: Array<RankedExcerpt>,
): boolean {
  const sameSource = chosen.filter(({ source }) => source === candidate.source)
  const hasKnownAnswers = (others: Array<RankedExcerpt>) =>
    candidate.answers.length > 0 &&
    candidate.answers.every(({ key }) =>
      others.some(({ answers }) =>
        answers.some((answer) => answer.key === key),
      ),
    )
  const overlaps = sameSource.some(
    ({ excerpt }) =>
      excerpt.text.length < SELECTION.furtherLength &&
      excerpt.text.includes(candidate.excerpt.text),
  )
  return (
    overlaps ||
    sameSource.length >= 3 ||
    hasKnownAnswers(
      candidate.source.resource.type === 'faq' ? chosen : sameSource,
    )
  )
}

/** Picks the excerpts to quote: the best that is current law, and those close behind it. */
export function selectExcerpts(
  ranked: Array<RankedExcerpt>,
  { today }: Evidence,
): Array<RankedExcerpt> {
  const provisions = ranked
    .filter(
      ({ source }) =>
        source.resource.provision && hasCurrentStatus(source.resource),
    )
    .slice(0, CONFIRMING_PROVISION_COUNT)
  const chosen: Array<RankedExcerpt> = []
  for (const candidate of ranked.slice(0, CONSIDERED_COUNT)) {
    const minScore = (chosen[0]?.score ?? -Infinity) - SELECTION.scoreMargin
    if (candidate.score < minScore || chosen.length === SELECTION.maxCount)
      break
    if (
      isCurrentLaw(candidate, provisions, today) &&
      !addsNothing(candidate, chosen)
    )
      chosen.push(candidate)
  }
  const isDated = ({ source }: RankedExcerpt) =>
    Number(isOldFaq(source.resource, today))
  return chosen.sort((left, right) => isDated(left) - isDated(right))
}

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
  focus: Focus,
  evidence: Evidence,
): Array<SourcedStatement> {
  const statements: Array<SourcedStatement> = []
  for (const [index, candidate] of chosen.entries()) {
    const room = MAX_ANSWER_LENGTH - measureStatements(statements)
    const share = Math.max(
      index === 0 ? SELECTION.firstLength : SELECTION.furtherLength,
      (0.7 * room) / (chosen.length - index),
    )
    for (
      let length = Math.min(share, room - 40);
      length >= SELECTION.minLength;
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
