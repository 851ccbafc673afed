import { findRowFault } from '#/features/rates/goods/goods-cells.ts'
import {
  OPENING_PARAGRAPH,
  createRow,
  formatSerial,
} from '#/features/rates/goods/goods-table.ts'
import { readPassages, readScheduleHeading } from './goods-passages.ts'
import { readColumns, readPrintedRows } from './goods-rows.ts'
import type {
  GoodsRow,
  GoodsSchedule,
  GoodsTable,
} from '#/features/rates/goods/goods-table.ts'
import type { PageContent } from '../../source/pdf-tables.ts'

const SETS_RATE =
  /hereby (?:notifies,? (?:the (?:rate of|central tax)|that the cess)|exempts)/
const NAMES_TABLE = /column \(?[2-4]\)?,? of the (?:said )?(?:table|schedule)/i
const SCHEDULE_RATE =
  /([\d.]+) per ?cent\.? in respect of goods specified in Schedule ([IVX]+)\b/g

/** Reads a principal notification that sets or reduces the tax or cess on the entries of its table. */
export function readGoodsTable(
  content: ReadonlyArray<PageContent>,
  levy: GoodsTable['levy'],
): { table: GoodsTable; faults: Array<string> } | undefined {
  const passages = readPassages(content, OPENING_PARAGRAPH)
  const opening = passages[0]?.text ?? ''
  const kind = /supply of services/.test(opening) ? 'sac' : 'hsn'
  if (!SETS_RATE.test(opening) || !NAMES_TABLE.test(opening)) return undefined
  if (kind === 'sac' && levy === 'gst') return undefined

  const schedules = readSchedules(opening)
  const table: GoodsTable = {
    kind,
    levy,
    columns: [],
    schedules,
    rows: [],
    passages,
  }
  const faults: Array<string> = []
  let scheduleName: string | null = null
  for (const part of content) {
    if (part.kind === 'line') {
      const heading = readScheduleHeading(part.text)
      if (!heading) continue
      scheduleName = heading.name
      const declared = schedules.find(({ name }) => name === heading.name)
      if (
        heading.printedRate &&
        heading.printedRate !== declared?.printedRate
      ) {
        faults.push(
          `The heading of Schedule ${heading.name} and the opening paragraph give different rates.`,
        )
      }
      continue
    }
    const columns = readColumns(part)
    if (!columns) continue
    const { rows, unreadRows } = readPrintedRows([part])
    table.columns = columns
    table.rows.push(...rows.map((row) => createRow(columns, scheduleName, row)))
    faults.push(
      ...unreadRows.map(
        (text) => `A row has no serial number: "${text.slice(0, 80)}".`,
      ),
    )
  }

  faults.push(
    ...schedules.flatMap(({ name }) => findSerialFaults(name, table.rows)),
    ...table.rows.flatMap((row) => findRowFault(table, row) ?? []),
  )
  if (hasDetachedRows(content))
    faults.push('Part of the table is detached from its heading row.')
  return { table, faults }
}

function readSchedules(opening: string): Array<GoodsSchedule> {
  const schedules = [...opening.matchAll(SCHEDULE_RATE)].map(
    ([, figure, name = null]) => ({
      name,
      printedRate: `${figure}%`,
    }),
  )
  if (schedules.length > 0) return schedules
  if (/from the whole of the/.test(opening))
    return [{ name: null, printedRate: 'Nil' }]
  const figure = /(?:rate|tax) of ([\d.]+) ?(?:per ?cent|%)/.exec(opening)?.[1]
  return [{ name: null, printedRate: figure ? `${figure}%` : null }]
}

/** As issued, every schedule is numbered 1, 2, 3…, so a gap means that a row was lost. */
function findSerialFaults(
  schedule: string | null,
  allRows: Array<GoodsRow>,
): Array<string> {
  const serials = allRows
    .filter((row) => row.schedule === schedule)
    .map((row) => row.serial)
  if (serials.length === 0) {
    return [
      `No rows were found for ${schedule ? `Schedule ${schedule}` : 'the table'}.`,
    ]
  }
  return serials.flatMap((serial, index) => {
    const previous = serials[index - 1] ?? '0'
    const expectedStep = /[A-Z]/.test(serial) ? 0 : 1
    return parseInt(serial) - parseInt(previous) === expectedStep &&
      serial !== previous
      ? []
      : `There is a gap in the serials: ${formatSerial(schedule, serial)} follows ${previous}.`
  })
}

/** A stray line between two pages of a table leaves the second page without a heading row. */
function hasDetachedRows(content: ReadonlyArray<PageContent>): boolean {
  return content.some(
    (part) =>
      part.kind === 'table' &&
      !readColumns(part) &&
      readPrintedRows([part]).rows.some(({ cells }) => cells.length > 1),
  )
}
