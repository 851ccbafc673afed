import { formatDate } from '@kardhara/core/format/dates.ts'
import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { Decimal } from 'decimal.js'
import { measureCoverage } from './coverage.ts'
import { shortenQuotation } from './shortening.ts'
import {
  MAX_ANSWER_LENGTH,
  createCaveat,
  createValue,
  measureStatements,
  referTo,
} from './statements.ts'
import type { RateEvidence } from '@kardhara/core/assistant/evidence.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

const MAX_ENTRY_COUNT = 4
const MIN_COVERAGE = 0.5
/** The words around an entry's description: its rate, codes and date. */
const ENTRY_OVERHEAD = 95
const EXCLUSION =
  /[[(](?:other than|except|excluding)[^\])]*|\b(?:other than|excluding)\b[^;]*|\nExplanation[^]*/gi

function measureFit(
  entry: RateVersion,
  { subjectWords }: RateEvidence,
): number {
  return measureCoverage(
    subjectWords,
    new Set(extractTerms(entry.description.replace(EXCLUSION, ' '))),
  )
}

const sharesCode = (entry: RateVersion, other: RateVersion) =>
  other.codes.some((code) => namesCode(entry, code))

/** Picks the entry that best names the subject, and those for the same goods under another condition. */
function selectEntries(rates: RateEvidence): Array<RateVersion> {
  const entries = rates.asksWhoPays ? rates.reverseCharge : rates.entries
  if (rates.subjectWords.length === 0) return entries
  const [best] = entries
  if (!best || measureFit(best, rates) < MIN_COVERAGE) return []
  return entries.filter(
    (entry) =>
      entry === best ||
      (sharesCode(entry, best) &&
        measureFit(entry, rates) >= measureFit(best, rates)),
  )
}

function formatRate({
  levy,
  treatment,
  ratePct,
  rateText,
}: RateVersion): string {
  if (levy === 'reverse_charge') return 'The recipient pays (reverse charge)'
  if (levy === 'cess') return `Plus cess: ${rateText}`
  if (treatment === 'exempt') return 'Exempt'
  if (treatment === 'outside') return 'Outside GST'
  return ratePct === null
    ? (rateText ?? '')
    : `${new Decimal(ratePct).toString()}% GST`
}

function describeEntry(
  entry: RateVersion,
  rates: RateEvidence,
  maxLength: number,
): SourcedStatement {
  const focus = { words: rates.subjectWords, expectedKinds: ['money' as const] }
  const condition =
    entry.condition &&
    `Condition: ${shortenQuotation(entry.condition, maxLength * 0.45, focus)}`
  const description = shortenQuotation(
    entry.description,
    maxLength - (condition?.length ?? 0),
    focus,
  )
  const codes =
    entry.codes.length > 0 &&
    `${entry.kind.toUpperCase()} ${entry.codes.slice(0, 3).join(', ')}${entry.codes.length > 3 ? ' …' : ''}`
  const details = [codes, `on ${formatDate(rates.on)}`]
    .filter(Boolean)
    .join('; ')
  const text = [`${description} (${details}).`, condition]
    .filter(Boolean)
    .join(' ')
  return createValue(formatRate(entry), text, referTo(entry.sourcePath))
}

function listCaveats(
  rates: RateEvidence,
  entries: Array<RateVersion>,
): Array<SourcedStatement> {
  const [unapplied] = rates.unappliedNotifications
  const [code] = rates.codes
  const amended = entries.find(
    (entry) => entry.principalPath !== entry.sourcePath,
  )
  return [
    entries.length > MAX_ENTRY_COUNT &&
      createCaveat(
        `${entries.length - MAX_ENTRY_COUNT} more entries may apply.`,
        code && referTo(code.path),
      ),
    amended &&
      createCaveat(
        `Read this with Notification ${amended.principalLabel}, which it amends.`,
        referTo(amended.principalPath),
      ),
    rates.nearbyChangeOn &&
      createCaveat(
        `Rates for these supplies changed on ${formatDate(rates.nearbyChangeOn)}.`,
      ),
    unapplied
      ? createCaveat(
          `This is the last recorded rate. ${unapplied.label} may have changed it.`,
          unapplied.isPublished ? referTo(unapplied.path) : null,
        )
      : rates.isLastRecorded &&
        rates.checkedUpTo &&
        createCaveat(
          `This is the last recorded rate. Notifications are checked up to ${formatDate(rates.checkedUpTo)}.`,
        ),
  ].flatMap((caveat) => caveat || [])
}

/** Answers from the rate tables, or returns nothing when no entry names the subject. */
export function writeRateAnswer(rates: RateEvidence): Array<SourcedStatement> {
  const entries = selectEntries(rates)
  if (entries.length === 0) return []
  const cess = rates.cess.filter(
    (each) =>
      !rates.asksWhoPays &&
      !/^nil$/i.test(each.text) &&
      entries.some((entry) => sharesCode(each, entry)),
  )
  const allEntries = [...entries, ...cess]
  const shown = allEntries.slice(0, MAX_ENTRY_COUNT)
  const caveats = listCaveats(rates, allEntries)
  const room =
    (MAX_ANSWER_LENGTH - measureStatements(caveats)) / shown.length -
    ENTRY_OVERHEAD
  return [
    ...shown.map((entry) =>
      describeEntry(
        entry,
        rates,
        Math.min(room - formatRate(entry).length, 480),
      ),
    ),
    ...caveats,
  ]
}
