import { Decimal } from 'decimal.js'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { sharesCode } from './rate-selection.ts'
import { shortenQuotation } from './shortening.ts'
import {
  MAX_ANSWER_LENGTH,
  createCaveat,
  createNote,
  createValue,
  measureStatements,
  referTo,
} from './statements.ts'
import type { RateEvidence } from '@kardhara/core/assistant/evidence.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

const MAX_ENTRY_COUNT = 4
/** The words around an entry's description: its rate, codes and date. */
const ENTRY_OVERHEAD = 95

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
  const example = rates.codes.find(({ code }) => namesCode(entry, code))
  const wording = entry.description
    .replace(/\s*Explanation\W[^]*/, '')
    .replace(/^All goods$/, (words) =>
      example
        ? `${words} of this code, which covers: ${example.description}`
        : words,
    )
  const condition =
    entry.condition &&
    !wording.toLowerCase().includes(entry.condition.toLowerCase())
      ? `Condition: ${shortenQuotation(entry.condition, maxLength * 0.45, focus)}`
      : ''
  const description = shortenQuotation(
    wording,
    maxLength - condition.length,
    focus,
  ).replace(/\.$/, '')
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
  const code = rates.codes.find((each) =>
    entries.some((entry) => namesCode(entry, each.code)),
  )
  const isCodeLookup = rates.subjectWords.length === 0
  const hasMore =
    entries.length > MAX_ENTRY_COUNT ||
    (entries[0]?.kind === 'sac' && !rates.asksWhoPays) ||
    (isCodeLookup && rates.entries.length > entries.length)
  const amended = entries.find(
    (entry) => entry.principalPath !== entry.sourcePath,
  )
  return [
    hasMore &&
      createCaveat(
        'Other entries may apply to particular supplies.',
        code && referTo(code.path),
      ),
    amended &&
      createNote(
        `The entry stands in Notification ${amended.principalLabel}, as amended.`,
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

export function writeRateAnswer(
  rates: RateEvidence,
  entries: Array<RateVersion>,
): Array<SourcedStatement> {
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
