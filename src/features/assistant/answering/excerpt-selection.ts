import { GST_START_DATE } from '@kardhara/core/rates/rate-version.ts'
import {
  hasCurrentStatus,
  isCurrentLaw,
  isOldFaq,
  wasAmendedAfter,
} from './currency.ts'
import { findFigures } from './figures.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { RankedExcerpt } from './excerpt-ranking.ts'
import type { Figure } from './figures.ts'

/** A further excerpt is quoted only if it scores within one of these margins of the first. */
const SCORE_MARGINS = {
  adjusting: 7,
  delegated: 10,
  agreeing: 5,
  other: 4,
  contradicting: 1.5,
}
const SETTLED_TOPIC_FIT = 0.4
const MIN_NOTIFICATION_RELEVANCE = 0.8
const MIN_DELEGATED_RELEVANCE = 0.6
const DELEGATES_FIGURE = /\bas may be notified|\bby notification/
const MAX_QUOTATION_COUNT = 4
const CITATION_WORD =
  /^(?:\d\w*|\w{1,3}|section|rules?|schedule|clause|circular|notification|\w*gst|central|provides?|clarif(?:y|ies)|covers?|means?|requires?|states?)$/i
/** An excerpt this short is quoted whole. */
const UNCUT_LENGTH = 320
const RAISES_LIMIT = /\b(?:increase|enhance) the\b/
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
      excerpt.text.length < UNCUT_LENGTH &&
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

/** Tests for a notification issued under the section of `first`, where that leaves its figure to one. */
function setsDelegatedFigure(
  first: RankedExcerpt,
  { answers, source }: RankedExcerpt,
): boolean {
  return (
    answers.length > 0 &&
    source.relevance > MIN_DELEGATED_RELEVANCE &&
    source.enablingPaths.includes(first.source.resource.path) &&
    DELEGATES_FIGURE.test(first.excerpt.text)
  )
}

/** An Act often sets only a base or a ceiling, and a notification or proviso the figure that applies. */
function adjustsFigure(
  first: RankedExcerpt,
  { answers, source, excerpt }: RankedExcerpt,
): boolean {
  if (first.source.resource.type !== 'act_section' || answers.length === 0)
    return false
  return source === first.source
    ? RAISES_LIMIT.test(excerpt.text) &&
        excerpt.clauseRef === first.excerpt.clauseRef
    : source.resource.type === 'notification' &&
        source.relevance > MIN_NOTIFICATION_RELEVANCE
}

function getMargin(
  first: RankedExcerpt,
  candidate: RankedExcerpt,
  question: string,
): number {
  const { answers, excerpt } = candidate
  if (setsDelegatedFigure(first, candidate)) return SCORE_MARGINS.delegated
  if (adjustsFigure(first, candidate)) return SCORE_MARGINS.adjusting
  if (answers.length === 0 || first.answers.length === 0)
    return SCORE_MARGINS.other
  if (
    answers.every(({ key }) =>
      first.answers.some((answer) => answer.key === key),
    )
  )
    return SCORE_MARGINS.agreeing

  // Where the items of one list are slabs, the asker's amount may fall in any of them.
  const hasAmount = (figures: Array<Figure>) =>
    figures.some(({ kind }) => kind === 'money')
  const isSibling =
    excerpt.opening !== '' && excerpt.opening === first.excerpt.opening
  if (
    isSibling &&
    hasAmount(excerpt.figures) &&
    hasAmount(findFigures(question))
  )
    return SCORE_MARGINS.agreeing

  // Beside a clause that was amended or plainly fits, a different figure would only confuse.
  const isSettled =
    wasAmendedAfter(first, GST_START_DATE) ||
    first.features.clauseTopicFit > SETTLED_TOPIC_FIT
  return isSettled ? SCORE_MARGINS.contradicting : SCORE_MARGINS.other
}

/** For a question that only names its source: a provision's first clauses, or a document's conclusions. */
function selectOpening(cited: Array<RankedExcerpt>): Array<RankedExcerpt> {
  const ordered = cited.toSorted(
    (left, right) =>
      right.features.isConclusion - left.features.isConclusion ||
      left.excerpt.blockIndex - right.excerpt.blockIndex,
  )
  return ordered
    .filter(
      ({ excerpt, features }, index) =>
        index === 0 ||
        (!excerpt.opening &&
          !features.isException &&
          !/^[a-z]/.test(excerpt.text)),
    )
    .slice(0, 2)
}

/** Picks the excerpts to quote: the best that is current law, and those close behind it. */
export function selectExcerpts(
  ranked: Array<RankedExcerpt>,
  evidence: Evidence,
): Array<RankedExcerpt> {
  const { question, today, words } = evidence
  const cited = ranked.filter(
    ({ source, features }) => source.citation && features.isCited,
  )
  if (cited.length > 0 && words.every(({ text }) => CITATION_WORD.test(text)))
    return selectOpening(cited)
  const [best] = ranked
  if (best?.features.definesSubject) return [best]

  const provisions = ranked
    .filter(
      ({ source }) =>
        source.resource.provision && hasCurrentStatus(source.resource),
    )
    .slice(0, CONFIRMING_PROVISION_COUNT)
  const chosen: Array<RankedExcerpt> = []
  for (const candidate of ranked.slice(0, CONSIDERED_COUNT)) {
    const [first = candidate] = chosen
    if (chosen.length === MAX_QUOTATION_COUNT) break
    if (first.score - candidate.score > getMargin(first, candidate, question))
      continue
    if (
      isCurrentLaw(candidate, provisions, evidence) &&
      !addsNothing(candidate, chosen)
    )
      chosen.push(candidate)
  }
  const [leading, ...others] = chosen
  if (!leading) return []
  const adjusting = others.filter(
    (each) =>
      setsDelegatedFigure(leading, each) || adjustsFigure(leading, each),
  )
  const isDated = ({ source }: RankedExcerpt) =>
    Number(isOldFaq(source.resource, today))
  return [...new Set([leading, ...adjusting, ...others])].sort(
    (left, right) => isDated(left) - isDated(right),
  )
}
