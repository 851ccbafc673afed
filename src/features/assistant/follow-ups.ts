import { MAX_QUESTION_LENGTH } from '@kardhara/core/assistant/assistant-limits.ts'
import { readRateQuestion, removeRateDate } from './rate-question.ts'

const ELLIPSIS =
  /^(?:(?:and|but|ok|so)\b,? ?)*(?:(?:what|how) about |what if |same )|^(?:and|but)\b,? |^(?=(?:for|before|after)(?: \S+){1,4}$)/i
const PRONOUN =
  /\b(?:it|that|this|them|those)\W*$|^(?:is|does|can|was|will) (?:it|that|this)\b/i
const QUESTION_WORD = /^(?:what|how|when|who|which|is|are|can|does|do)\b/i
const MAX_FOLLOW_UP_WORD_COUNT = 9

/** A follow-up that names one of a group replaces the other in the earlier question. */
const ALTERNATIVES = [
  /\b(?:capital goods|goods|services?|inputs?)\b/gi,
  /\b(?:[cis]gst|utgst)\b/gi,
  /\b(?:gstr|cmp|itc|pmt)[ -]?\d{1,2}[a-c]?\b/gi,
  /\b(?:tds|tcs)\b/gi,
  /\b(?:monthly|quarterly)\b/gi,
  /\b(?:tribunal|gstat|high court|supreme court|appellate authority)\b/gi,
  /\b(?:section|rule) \d{1,3}[a-z]?(?:\(\w{1,4}\))*/gi,
  /\b(?:domestic|international)\b/gi,
  /\b(?:exports?|imports?)\b/gi,
]

function mergeRateQuestions(
  previous: string,
  addition: string,
): string | undefined {
  const rateQuestion = readRateQuestion(previous)
  if (!rateQuestion) return undefined
  const subject = rateQuestion.code
    ? `HSN ${rateQuestion.code}`
    : rateQuestion.subject
  const next = readRateQuestion(`GST on ${addition}`)
  if (!next) {
    const changesDate =
      removeRateDate(addition) !== addition ||
      /\b(?:now|today)\b/i.test(addition)
    return changesDate ? `GST on ${subject} ${addition}` : undefined
  }
  const keptDate = !next.on && rateQuestion.on ? ` on ${rateQuestion.on}` : ''
  return `GST on ${addition.replace(/^(?:for|on) /i, '')}${keptDate}`
}

/** Completes "and for services?" from the question before it. Any other question is returned as it is. */
export function resolveFollowUp(
  question: string,
  previousQuestion?: string,
): string {
  const words = question.split(/\s+/)
  const isFollowUp =
    words.length <= MAX_FOLLOW_UP_WORD_COUNT &&
    (ELLIPSIS.test(question) || PRONOUN.test(question))
  if (!previousQuestion || !isFollowUp) return question

  const addition = question.replace(ELLIPSIS, '').replaceAll('?', '').trim()
  if (QUESTION_WORD.test(addition)) {
    // The new question word decides what kind of answer is expected, so it goes first.
    return PRONOUN.test(addition)
      ? `${addition}? ${previousQuestion.replace(/^\w+(?: (?:long|much|many))? /, '')}`.slice(
          0,
          MAX_QUESTION_LENGTH,
        )
      : question
  }
  const remainder = ALTERNATIVES.reduce(
    (text, group) =>
      addition.search(group) >= 0 ? text.replace(group, '') : text,
    previousQuestion.replaceAll('?', ''),
  )
  return (
    mergeRateQuestions(previousQuestion, addition) ??
    `${remainder} ${addition}?`
      .replace(/ {2,}/g, ' ')
      .slice(-MAX_QUESTION_LENGTH)
  )
}
