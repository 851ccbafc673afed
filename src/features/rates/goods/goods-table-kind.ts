import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { findLastValidDate } from '../entry-expiry.ts'
import { readCoverage, readRate } from './goods-cells.ts'
import { createNoteSelector, readCondition } from './goods-conditions.ts'
import { applyGoodsEdit, restateGoodsEntry } from './goods-edits.ts'
import { breakIntoLines } from './item-edits.ts'
import type { TableEntry, TableKind } from '../table-kind.ts'
import type {
  GoodsEdit,
  GoodsPassage,
  GoodsRow,
  GoodsTable,
} from './goods-table.ts'

const BACKDATING =
  /\b(?:exemption|entry) applies .{0,120}?with effect from (.{0,30})/

/** Tables are immutable and successive ones share most rows, so each row is parsed once. */
const entryCaches = new WeakMap<
  Array<GoodsPassage>,
  WeakMap<GoodsRow, TableEntry>
>()

/** A row with an unread code or rate yields no entry; its notification reports it as a fault. */
function listGoodsEntries(table: GoodsTable): Array<TableEntry> {
  const cache =
    entryCaches.get(table.passages) ?? new WeakMap<GoodsRow, TableEntry>()
  entryCaches.set(table.passages, cache)
  const selectNotes = createNoteSelector(table.passages)

  return table.rows.flatMap((row) => {
    const cachedEntry = cache.get(row)
    if (cachedEntry) return cachedEntry
    const coverage = readCoverage(row)
    const rate = readRate(table, row)
    if (!coverage || !rate) return []
    const entry: TableEntry = {
      kind: table.kind,
      levy: table.levy,
      schedule: row.schedule,
      serial: row.serial,
      item: null,
      optionIndex: 0,
      codeText: row.cells.code ?? '',
      description: breakIntoLines(row.cells.description ?? ''),
      condition: readCondition(table.passages, row.cells),
      notes: selectNotes(row.cells),
      validFrom: parseDate(
        BACKDATING.exec(row.cells.description ?? '')?.[1] ?? '',
      ),
      validUntil: findLastValidDate(Object.values(row.cells).join(' ')),
      ...coverage,
      ...rate,
    }
    cache.set(row, entry)
    return entry
  })
}

export const goodsTableKind: TableKind<GoodsTable, GoodsEdit> = {
  applyEdit: applyGoodsEdit,
  restateEntry: restateGoodsEntry,
  listEntries: listGoodsEntries,
}
