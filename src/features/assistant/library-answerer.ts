import { writeCaseAnswer } from './answering/case-answer.ts'
import { isConfident, isOutsideGst } from './answering/confidence.ts'
import { writeDeadlineAnswer } from './answering/deadline-answer.ts'
import { rankExcerpts } from './answering/excerpt-ranking.ts'
import { readExpectedKinds } from './answering/figures.ts'
import { selectExcerpts, writeQuotations } from './answering/law-answer.ts'
import { writeRateAnswer } from './answering/rate-answer.ts'
import { writeStatusAnswer } from './answering/status-answer.ts'
import { readPartyWords } from './case-question.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type {
  Answerer,
  SourcedStatement,
} from '@kardhara/core/ports/answerer.ts'

function writeAnswer(evidence: Evidence): Array<SourcedStatement> {
  const { question, words, sources, rates, deadlines } = evidence
  if (evidence.citesMissingResource || isOutsideGst(question)) return []

  const partyWords = readPartyWords(question)
  if (partyWords.length > 0) return writeCaseAnswer(evidence, partyWords)

  if (deadlines.length > 0) return writeDeadlineAnswer(deadlines)

  const citedSource = sources.find(({ citation }) => citation)
  const statusAnswer = citedSource && writeStatusAnswer(citedSource)
  if (statusAnswer) return statusAnswer

  const rateAnswer = rates ? writeRateAnswer(rates) : []
  if (rateAnswer.length > 0) return rateAnswer

  const focus = { words, expectedKinds: readExpectedKinds(question) }
  const chosen = selectExcerpts(rankExcerpts(evidence), evidence)
  return isConfident(chosen, focus, evidence)
    ? writeQuotations(chosen, focus, evidence)
    : []
}

/** Answers only with quotations and table values, so it can be irrelevant but cannot invent. */
export function createLibraryAnswerer(): Answerer {
  return { writeAnswer: (evidence) => Promise.resolve(writeAnswer(evidence)) }
}
