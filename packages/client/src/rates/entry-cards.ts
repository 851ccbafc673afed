import { Decimal } from 'decimal.js'
import { joinLabels } from '../library/resource-labels.ts'
import {
  formatEntryCodes,
  formatEntryNumber,
  formatPeriod,
  formatRate,
  formatRateDetail,
} from './rate-labels.ts'
import type { NotificationReference } from '@kardhara/core/rates/rate-replies.ts'
import type {
  EntryNote,
  RateVersion,
} from '@kardhara/core/rates/rate-version.ts'
import type { RatesTranslator } from './rate-labels.ts'

export interface EntryCard {
  id: string
  rate: string
  /** False when `rate` is a phrase, too long for large type. */
  isShortRate: boolean
  rateDetail: string | null
  /** False for a last recorded rate, and for cess, reverse charge and residual entries. */
  isEmphasized: boolean
  badges: Array<string>
  codes: string
  description: string
  /** The condition, or the two parties of a reverse charge. */
  terms: Array<EntryNote>
  notes: Array<EntryNote>
  /** "S. No. 9(iii)(b) · Since 22 Sep 2025". */
  reference: string
  sources: Array<NotificationReference>
}

const MAX_SHORT_RATE_LENGTH = 12
const REVERSE_CHARGE_PARTY_COUNT = 2
const CREDIT_RESTRICTION =
  /credit of input tax[^\n]{0,400}(?:not been taken|not utilised)|shall not take credit/i

function isSameItem(a: RateVersion, b: RateVersion): boolean {
  return (
    a.principalPath === b.principalPath &&
    a.schedule === b.schedule &&
    a.serial === b.serial &&
    a.item === b.item
  )
}

/** Buyers know an apartment's rate as 5% or 1% of its price, which is the notified rate on two thirds of it. */
function getRateAfterLand({ ratePct, notes }: RateVersion): string | undefined {
  if (
    ratePct === null ||
    !notes.some((note) => note.text.includes('deemed to be one third'))
  )
    return undefined
  return new Decimal(ratePct)
    .times(2)
    .dividedBy(3)
    .toDecimalPlaces(3)
    .toString()
}

function listBadges(
  t: RatesTranslator,
  version: RateVersion,
  siblings: ReadonlyArray<RateVersion>,
): Array<string> {
  const lastOptionIndex = Math.max(
    ...siblings
      .filter((other) => isSameItem(version, other))
      .map((other) => other.optionIndex),
  )
  const rateAfterLand = getRateAfterLand(version)
  return [
    rateAfterLand !== undefined &&
      t('entry.afterLand', { value: rateAfterLand }),
    lastOptionIndex > 0 &&
      t('entry.option', {
        number: version.optionIndex + 1,
        total: lastOptionIndex + 1,
      }),
    // Alternatives may share one condition cell, whose restriction is the price of the first, lower rate.
    version.optionIndex === 0 &&
      CREDIT_RESTRICTION.test(version.condition ?? '') &&
      t('entry.creditRestricted'),
    version.codeScope === 'residual' && t('entry.residual'),
  ].filter((badge) => badge !== false)
}

export function buildEntryCards(
  t: RatesTranslator,
  versions: ReadonlyArray<RateVersion>,
  { isLastRecorded = false } = {},
): Array<EntryCard> {
  return versions.map((version) => {
    const { condition, notes, principalPath, sourcePath } = version
    const rate = formatRate(t, version)
    const partyCount =
      version.levy === 'reverse_charge' ? REVERSE_CHARGE_PARTY_COUNT : 0
    return {
      id: version.id,
      rate,
      isShortRate: rate.length <= MAX_SHORT_RATE_LENGTH,
      rateDetail: formatRateDetail(t, version),
      isEmphasized:
        !isLastRecorded &&
        version.levy === 'gst' &&
        version.codeScope !== 'residual',
      badges: listBadges(t, version, versions),
      codes: formatEntryCodes(version),
      description: version.description,
      terms: [
        ...notes.slice(0, partyCount),
        ...(condition
          ? [{ label: t('entry.condition'), text: condition }]
          : []),
      ],
      notes: notes.slice(partyCount),
      reference: joinLabels(
        formatEntryNumber(t, version),
        formatPeriod(t, version),
        isLastRecorded && t('history.lastRecorded'),
      ),
      sources: [
        { path: principalPath, label: version.principalLabel },
        ...(sourcePath === principalPath
          ? []
          : [
              {
                path: sourcePath,
                label: t('entry.amendedBy', { label: version.sourceLabel }),
              },
            ]),
      ],
    }
  })
}

/** Formats a card as plain text for an e-mail or a working paper. */
export function formatCardText({
  rate,
  rateDetail,
  codes,
  description,
  terms,
  reference,
  sources,
}: EntryCard): string {
  return [
    joinLabels(codes, rate, rateDetail),
    description,
    ...terms.map(({ label, text }) => `${label}: ${text}`),
    joinLabels(reference, ...sources.map((source) => source.label)),
  ].join('\n')
}
