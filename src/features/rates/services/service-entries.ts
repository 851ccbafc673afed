import { findDates } from '@kardhara/core/format/parse-dates.ts'
import { findLastValidDate } from '../entry-expiry.ts'
import { getReverseChargeCoverage } from './reverse-charge-codes.ts'
import { parseServiceCodes, parseServiceRate } from './service-cells.ts'
import { listNoteSources, selectNotes } from './service-notes.ts'
import {
  formatEntryNumber,
  formatKeys,
  formatPassage,
  isParagraphSerial,
} from './service-table.ts'
import type { TableEntry } from '../table-kind.ts'
import type { NoteSource } from './service-notes.ts'
import type { ServiceRow, ServiceTable } from './service-table.ts'

const TEMPORARY_RATE =
  /during the period beginning.{0,200}clause \((\w+)\).{0,200}at the rate of ([\d.]+) ?per/i
const NAMED_GROUP = /falling under group (99\d{3})/i

/** A proviso may give one clause of an item another rate for a period, which makes an entry of its own. */
function listTemporaryEntries(
  entry: TableEntry,
  row: ServiceRow,
): Array<TableEntry> {
  const passage = row.cells.description ?? []
  return passage.flatMap(({ text }) => {
    const [, key = '', figure = ''] = TEMPORARY_RATE.exec(text) ?? []
    const rate = parseServiceRate(figure)
    if (!rate) return []
    const [start, end] = findDates(text)
    return {
      ...entry,
      ...rate,
      item: formatKeys([...row.itemKeys, key]),
      description: formatPassage(
        passage.filter((clause, index) => index === 0 || clause.key === key),
      ),
      condition: text,
      validFrom: start?.date,
      validUntil: end?.date,
    }
  })
}

function createRowEntries(
  row: ServiceRow,
  optionIndex: number,
  levy: ServiceTable['levy'],
  noteSources: ReadonlyArray<NoteSource>,
): Array<TableEntry> {
  const { serial, itemKeys, cells } = row
  const wording = formatPassage(Object.values(cells).flat())
  const common = {
    kind: 'sac' as const,
    levy,
    schedule: null,
    serial,
    item: formatKeys(itemKeys) || null,
    optionIndex,
    codeText: formatPassage(cells.code),
    description: formatPassage(cells.description),
    condition: formatPassage(cells.condition) || null,
    notes: selectNotes(noteSources, wording),
  }

  if (levy === 'reverse_charge') {
    const notes = [
      { label: 'Supplier', text: formatPassage(cells.supplier) },
      { label: 'Recipient', text: formatPassage(cells.recipient) },
      ...common.notes,
    ]
    return [
      {
        ...common,
        ...getReverseChargeCoverage(serial),
        notes,
        treatment: 'refers',
        ratePct: null,
        rateText: null,
      },
    ]
  }

  const coverage = parseServiceCodes(common.codeText)
  const rate = parseServiceRate(formatPassage(cells.rate))
  if (!coverage || !rate) return []
  const namedGroup = NAMED_GROUP.exec(common.description)?.[1]
  const entry = {
    ...common,
    ...coverage,
    ...rate,
    codes: namedGroup ? [namedGroup] : coverage.codes,
    validUntil: findLastValidDate(wording),
  }
  return [entry, ...listTemporaryEntries(entry, row)]
}

/** Lists one entry for each rate of each item. */
export function listServiceEntries({
  levy,
  rows,
}: ServiceTable): Array<TableEntry> {
  const noteSources = listNoteSources(
    rows.filter((row) => isParagraphSerial(row.serial)),
  )
  const optionCounts = new Map<string, number>()
  return rows
    .filter((row) => !isParagraphSerial(row.serial))
    .flatMap((row) => {
      const entryNumber = formatEntryNumber(row)
      const optionIndex = optionCounts.get(entryNumber) ?? 0
      optionCounts.set(entryNumber, optionIndex + 1)
      return createRowEntries(row, optionIndex, levy, noteSources)
    })
}
