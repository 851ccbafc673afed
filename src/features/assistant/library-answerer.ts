import { countDaysBetween } from '@kardhara/core/format/dates.ts'
import { writeCaseAnswer } from './answering/case-answer.ts'
import { isConfident, isOutsideGst } from './answering/confidence.ts'
import { writeDeadlineAnswer } from './answering/deadline-answer.ts'
import { rankExcerpts } from './answering/excerpt-ranking.ts'
import { selectExcerpts } from './answering/excerpt-selection.ts'
import { writeQuotations } from './answering/law-answer.ts'
import { writeRateAnswer } from './answering/rate-answer.ts'
import { selectEntries } from './answering/rate-selection.ts'
import { writeStatusAnswer } from './answering/status-answer.ts'
import { readPartyWords } from './case-question.ts'
import type {
  Evidence,
  RateEvidence,
} from '@kardhara/core/assistant/evidence.ts'
import type {
  Answerer,
  SourcedStatement,
} from '@kardhara/core/ports/answerer.ts'
import type { RankedExcerpt } from './answering/excerpt-ranking.ts'

/** The share of a rate question's subject that a source must name. Service entries are long, and match by chance. */
const MIN_COVERAGE = { hsn: 0.4, sac: 0.6, quotation: 0.75 }
const YES_OR_NO_QUESTION = /(?:^|[.,:] )(?:is|are|do|does|must|any)\b/i
/** Rate changes are notified only a few months ahead. */
const MAX_DAYS_AHEAD = 120

/** Answers for "tea and sugar" product by product, or declines if either is not in the tables. */
function answerEachProduct(
  rates: RateEvidence,
  { productRates, question }: Evidence,
): Array<SourcedStatement> {
  const selections = productRates.map((each) => selectEntries(each, question))
  if (selections.some(({ coverage }) => coverage < MIN_COVERAGE.hsn)) return []
  return writeRateAnswer(
    {
      ...rates,
      cess: productRates.flatMap(({ cess }) => cess),
      unappliedNotifications: productRates.flatMap(
        (each) => each.unappliedNotifications,
      ),
    },
    [...new Set(selections.flatMap(({ entries }) => entries.slice(0, 2)))],
  )
}

/** A rate comes from the tables. Whether something is taxable at all may instead be settled in words. */
function answerRateQuestion(
  evidence: Evidence,
  rates: RateEvidence,
  chosen: Array<RankedExcerpt>,
): Array<SourcedStatement> {
  if (countDaysBetween(evidence.today, rates.on) > MAX_DAYS_AHEAD) return []
  const { entries, coverage } = selectEntries(rates, evidence.question)
  const [best] = entries
  // One entry names both words of "nuts and bolts".
  const namesWholeSubject = rates.subjectWords.every(({ text }) =>
    best?.description.toLowerCase().includes(text.toLowerCase()),
  )
  if (evidence.productRates.length > 0 && !namesWholeSubject)
    return answerEachProduct(rates, evidence)

  const asksYesOrNo = YES_OR_NO_QUESTION.test(evidence.question)
  const quotable = chosen.filter(
    ({ source, features }) =>
      features.contextCoverage >= MIN_COVERAGE.quotation &&
      (asksYesOrNo ||
        !source.resource.provision ||
        features.hasExpectedFigure === 1),
  )
  const isSettledInWords =
    asksYesOrNo &&
    best?.kind === 'sac' &&
    (quotable[0]?.features.contextCoverage ?? 0) >= coverage
  if (best && coverage >= MIN_COVERAGE[best.kind] && !isSettledInWords)
    return writeRateAnswer(rates, entries)
  return writeQuotations(rates.asksWhoPays ? chosen : quotable, evidence)
}

function writeAnswer(evidence: Evidence): Array<SourcedStatement> {
  const { question, sources, rates, deadlines } = evidence
  if (evidence.citesMissingResource || isOutsideGst(evidence)) return []

  const partyWords = readPartyWords(question)
  if (partyWords.length > 0) return writeCaseAnswer(evidence, partyWords)
  if (deadlines.length > 0) return writeDeadlineAnswer(deadlines)

  const citedSource = sources.find(({ citation }) => citation)
  const statusAnswer = citedSource && writeStatusAnswer(citedSource)
  if (statusAnswer) return statusAnswer

  const selected = selectExcerpts(rankExcerpts(evidence), evidence)
  const chosen = isConfident(selected, evidence) ? selected : []
  return rates
    ? answerRateQuestion(evidence, rates, chosen)
    : writeQuotations(chosen, evidence)
}

/** Answers only with quotations and table values, so it can be irrelevant but cannot invent. */
export function createLibraryAnswerer(): Answerer {
  return { writeAnswer: (evidence) => Promise.resolve(writeAnswer(evidence)) }
}
