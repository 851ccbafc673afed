import { Decimal } from 'decimal.js'
import { parseCodeCell } from '@kardhara/core/rates/code-coverage.ts'
import { formatSerial } from './goods-table.ts'
import { listItems } from './item-edits.ts'
import type {
  CodeCoverage,
  RateEntry,
} from '@kardhara/core/rates/rate-version.ts'
import type { GoodsRow, GoodsTable } from './goods-table.ts'

type GoodsRate = Pick<RateEntry, 'treatment' | 'ratePct' | 'rateText'>
type TableLayout = Pick<GoodsTable, 'levy' | 'schedules'>

const RESIDUAL =
  /^(?:goods which are not specified in schedule|all goods other than those mentioned at|any other supply)/i

export function readCoverage({ cells }: GoodsRow): CodeCoverage | undefined {
  // A table without a code column, such as one for research institutions, spans all chapters.
  const coverage = parseCodeCell(cells.code ?? '-')
  const isResidual =
    coverage?.codeScope === 'any' && RESIDUAL.test(cells.description ?? '')
  return isResidual ? { ...coverage, codeScope: 'residual' } : coverage
}

export function readRate(
  { levy, schedules }: TableLayout,
  row: GoodsRow,
): GoodsRate | undefined {
  const schedule = schedules.find(({ name }) => name === row.schedule)
  const text = row.cells.rate ?? schedule?.printedRate ?? ''
  const isCess = levy === 'cess'
  if (/^nil\.?$/i.test(text)) {
    return {
      treatment: 'exempt',
      ratePct: null,
      rateText: isCess ? 'Nil' : null,
    }
  }
  const figure = /^(\d{1,3}(?:\.\d{1,3})?) ?(?:%|per cent\.?)?$/.exec(text)?.[1]
  if (figure) {
    // A Central Tax notification prints half of GST. Cess is printed whole.
    const ratePct = new Decimal(figure).times(isCess ? 1 : 2).toString()
    return {
      treatment: 'taxable',
      ratePct,
      rateText: isCess ? `${ratePct}%` : null,
    }
  }
  if (/\bapplicable\b/.test(text))
    return { treatment: 'refers', ratePct: null, rateText: text }
  if (!isCess || !/\d/.test(text)) return undefined
  return {
    treatment: 'taxable',
    ratePct: null,
    rateText: labelItemRates(text, row),
  }
}

/** Pairs a cell such as "NIL NIL 15%" with the description's items (a), (b) and (c). */
function labelItemRates(text: string, { cells }: GoodsRow): string {
  const rates = text.replaceAll('NIL', 'Nil').split(' ')
  const items = listItems(cells.description ?? '')
  return rates.length === items.length &&
    rates.every((rate) => /^(?:Nil|[\d.]+%)$/.test(rate))
    ? items.map(({ label }, index) => `(${label}) ${rates[index]}`).join('; ')
    : text
}

/** Describes why `row` cannot become an entry, if it cannot. */
export function findRowFault(
  table: TableLayout,
  row: GoodsRow,
): string | undefined {
  const name = formatSerial(row.schedule, row.serial)
  if (!row.cells.description) return `${name} has no description.`
  if (!readCoverage(row))
    return `The code "${row.cells.code}" of ${name} could not be read.`
  if (!readRate(table, row)) return `The rate of ${name} could not be read.`
  return undefined
}
