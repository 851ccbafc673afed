import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { measureCoverage } from './coverage.ts'
import { namesHeading } from '#/features/rates/entry-ranking.ts'
import type { RateEvidence } from '@kardhara/core/assistant/evidence.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

export interface RateSelection {
  entries: Array<RateVersion>
  /** The share of the subject that the best entry or its codes name, from 0 to 1. */
  coverage: number
}

const CONTENDER_COUNT = 3
/** A later entry displaces the rate search's first only if it fits better by this much. */
const DISPLACING_MARGIN = 0.3
const EXCLUSION =
  /[[(](?:other than|except|excluding)[^\])]*|\b(?:other than|excluding)\b[^;]*|\nExplanation[^]*/gi
const SECOND_HAND = /\b(?:old and used|used (?:car|vehicle)|second[- ]hand)/i
const ASKED_AMOUNT = /(?:rs\.?|₹|inr) ?(\d[\d,]*)|(\d[\d,]*) ?(?:cc|rupees)\b/i
const THRESHOLD =
  /\b(not exceeding|up ?to|less than or equal to|exceeding|above|more than) (?:rs\.? ?|₹ ?)?(\d[\d,]*)/i

const parseAmount = (digits = '') => Number(digits.replaceAll(',', ''))
const getOwnTerms = ({ description }: RateVersion) =>
  extractTerms(description.replace(EXCLUSION, ' '))

const getOpening = (entry: RateVersion) =>
  getOwnTerms(entry).find((term) => term !== 'other')

export function sharesCode(entry: RateVersion, other: RateVersion): boolean {
  return other.codes.some((code) => namesCode(entry, code))
}

/** Tests whether a price or engine size in `question` falls outside the entry's threshold. */
function missesThreshold(
  { description }: RateVersion,
  question: string,
): boolean {
  const asked = ASKED_AMOUNT.exec(question)
  const [, comparison, limit] = THRESHOLD.exec(description) ?? []
  if (!asked || !comparison) return false
  const isAbove = parseAmount(asked[1] ?? asked[2]) > parseAmount(limit)
  return isAbove !== /^(?:exceeding|above|more)/i.test(comparison)
}

function measureNaming(
  entry: RateVersion,
  { subjectWords, codes, namesByCode }: RateEvidence,
): number {
  const coveredCodes = codes.filter(({ code }) => namesCode(entry, code))
  const names = [
    entry.description,
    ...coveredCodes.map(({ description }) => description),
    ...[...entry.codes, ...coveredCodes.map(({ code }) => code)].flatMap(
      (code) => namesByCode[code] ?? [],
    ),
  ]
  return measureCoverage(subjectWords, new Set(extractTerms(names.join('; '))))
}

/** Picks the entry that best names the subject, and those for the same supplies under another condition. */
export function selectEntries(
  rates: RateEvidence,
  question: string,
): RateSelection {
  const { subjectWords, codes } = rates
  const ranked = rates.asksWhoPays ? rates.reverseCharge : rates.entries
  if (subjectWords.length === 0) {
    // Most chapter-wide entries name one narrow product, so they follow only their own kind.
    const [first] = ranked
    const entries = ranked.filter(
      (entry) =>
        namesHeading(entry) ||
        (first && getOpening(entry) === getOpening(first)),
    )
    return { entries, coverage: 1 }
  }

  // "Auto rickshaws" are goods, although an entry for transport services names them too.
  const namesGoods = codes[0] !== undefined && !codes[0].code.startsWith('99')
  const contenders = ranked.slice(0, CONTENDER_COUNT)
  const first =
    contenders.find(({ kind }) => namesGoods && kind === 'hsn') ?? ranked[0]
  if (!first) return { entries: [], coverage: 0 }

  const measureFit = (entry: RateVersion) =>
    measureCoverage(subjectWords, new Set(getOwnTerms(entry)))
  const displacesFirst = (entry: RateVersion) =>
    entry.kind === 'sac' &&
    first.kind === 'sac' &&
    (sharesCode(entry, first)
      ? measureFit(entry) > measureFit(first) + DISPLACING_MARGIN
      : measureNaming(entry, rates) >
        measureNaming(first, rates) + DISPLACING_MARGIN)
  const best = contenders.find(displacesFirst) ?? first

  const alternatives = ranked.filter(
    (entry) =>
      sharesCode(entry, best) &&
      (!SECOND_HAND.test(entry.description) || SECOND_HAND.test(question)) &&
      (getOpening(entry) === getOpening(best) ||
        (measureFit(entry) > 0 && measureFit(entry) >= measureFit(best))),
  )
  const hasSameRate = (entry: RateVersion, other: RateVersion) =>
    entry.treatment === other.treatment && entry.ratePct === other.ratePct
  return {
    coverage: measureNaming(best, rates),
    entries: [best, ...alternatives]
      .filter(
        (entry, index, all) =>
          all.findIndex((other) => hasSameRate(entry, other)) === index,
      )
      .sort(
        (left, right) =>
          Number(missesThreshold(left, question)) -
          Number(missesThreshold(right, question)),
      ),
  }
}
