import { ENTRY_FIELDS } from '@kardhara/core/rates/rate-replies.ts'
import { normalizeWords } from './word-edits.ts'
import type { EntryField } from '@kardhara/core/rates/rate-replies.ts'
import type { RateEntry } from '@kardhara/core/rates/rate-version.ts'

type EntryIdentity = Pick<
  RateEntry,
  'schedule' | 'serial' | 'item' | 'optionIndex'
>

const FIELD_FORMATTERS: Record<EntryField, (entry: RateEntry) => string> = {
  rate: (entry) => `${entry.treatment} ${entry.ratePct} ${entry.rateText}`,
  codes: (entry) =>
    `${entry.codeScope} ${entry.codes.toSorted().join()} ${entry.excludedCodes.toSorted().join()}`,
  description: (entry) => normalizeWords(entry.description),
  condition: (entry) => normalizeWords(entry.condition ?? ''),
  notes: (entry) => normalizeWords(entry.notes.map(({ text }) => text).join()),
}

/** Identifies an entry within its table. */
export function getEntryKey({
  schedule,
  serial,
  item,
  optionIndex,
}: EntryIdentity): string {
  return [schedule, serial, item, optionIndex].join('|')
}

/** Identifies an entry among all tables. A version that comes from no entry is identified by its code. */
export function getQualifiedKey(
  entry: RateEntry & { principalPath: string },
): string {
  return entry.serial === null
    ? `${entry.levy}|${entry.codes[0]}`
    : `${entry.levy}|${entry.principalPath}|${getEntryKey(entry)}`
}

/** Differences of letter case, spacing and punctuation alone do not count. */
export function listChangedFields(
  before: RateEntry,
  after: RateEntry,
): Array<EntryField> {
  return ENTRY_FIELDS.filter(
    (field) =>
      FIELD_FORMATTERS[field](before) !== FIELD_FORMATTERS[field](after),
  )
}
