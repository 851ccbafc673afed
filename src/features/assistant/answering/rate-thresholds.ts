import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

const ASKED_AMOUNT =
  /(?:rs\.?|₹|inr) ?(\d[\d,]*)|(\d[\d,]*) ?(?:cc|rupees|per)\b/i
const THRESHOLD =
  /\b(not exceeding|up ?to|less than or equal to|exceeding|above|more than) (?:rs\.? ?|₹ ?)?(\d[\d,]*)/i

const parseAmount = (digits = '') => Number(digits.replaceAll(',', ''))

/** Returns 1 if a price or engine size in `question` meets the entry's threshold, -1 if it misses it, and otherwise 0. */
export function compareWithThreshold(
  { description }: RateVersion,
  question: string,
): number {
  const asked = ASKED_AMOUNT.exec(question)
  const [, comparison, limit] = THRESHOLD.exec(description) ?? []
  if (!asked || !comparison) return 0
  const isOpenEnded = /(?:above|over|exceeding|more than) $/i.test(
    question.slice(0, asked.index),
  )
  const isAbove =
    parseAmount(asked[1] ?? asked[2]) + Number(isOpenEnded) > parseAmount(limit)
  return isAbove === /^(?:exceeding|above|more)/i.test(comparison) ? 1 : -1
}
