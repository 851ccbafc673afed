import { readServiceInstrument } from '#/features/importing/rates/services/service-instrument-reader.ts'
import { saveReading } from '#/features/importing/import-service.ts'
import { readRateInstrument } from '#/features/importing/rates/rate-instrument-reader.ts'
import { replayRates } from '#/features/rates/rate-replay-service.ts'
import { buildNotification } from './resource-builders.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { ImportedResource } from '#/features/importing/imported-resource.ts'
import type { PdfPage } from '#/features/importing/source/source-file.ts'

/** As a cell's text, continues the cell above it. */
export const SPAN = '^'

export const ALL_COLUMNS = ['(1)', '(2)', '(3)', '(4)', '(5)']
export const ITEM_COLUMNS = ALL_COLUMNS.slice(2)

/** A line of text, or a ruled table whose cells hold lines separated by "\n". */
type PagePart = string | Array<Array<string>>

const LINE_HEIGHT = 14
const COLUMN_WIDTH = 500

export function layOutPage(
  parts: Array<PagePart>,
  { isMachineRead = false } = {},
): PdfPage {
  const page: PdfPage = {
    width: 3000,
    height: 20_000,
    items: [],
    rulings: [],
    isMachineRead,
  }
  let top = 3000
  const addText = (text: string, x: number) =>
    text.split('\n').forEach((line, index) => {
      const y = top + LINE_HEIGHT * (index + 1)
      page.items.push({
        text: line,
        x,
        y,
        width: line.length * 3,
        fontSize: 10,
        fontName: 'body',
      })
    })

  for (const row of parts.flatMap((part): Array<string | Array<string>> =>
    typeof part === 'string' ? [part] : part,
  )) {
    const cells = typeof row === 'string' ? [row] : row
    const bottom =
      top +
      LINE_HEIGHT *
        (Math.max(...cells.map((cell) => cell.split('\n').length)) + 1)
    cells.forEach((cell, columnIndex) => {
      const [left, right] = [
        columnIndex * COLUMN_WIDTH,
        (columnIndex + 1) * COLUMN_WIDTH,
      ]
      if (cell !== SPAN) addText(cell, left + 5)
      if (typeof row === 'string') return
      const isLastRow = parts.some((part) => part.at(-1) === row)
      for (const y of [cell !== SPAN && top, isLastRow && bottom]) {
        if (y) extendRuling(page, { x1: left, y1: y, x2: right, y2: y })
      }
      for (const x of columnIndex === 0 ? [left, right] : [right])
        extendRuling(page, { x1: x, y1: top, x2: x, y2: bottom })
    })
    top = bottom
  }
  return page
}

/** Joins `segment` to the ruling that it continues, as the PDF decoder does. */
function extendRuling(
  { rulings }: PdfPage,
  segment: PdfPage['rulings'][number],
): void {
  const previous = rulings.find(
    ({ x1, x2, y2 }) =>
      x2 === segment.x1 &&
      y2 === segment.y1 &&
      (x1 === x2) === (segment.x1 === segment.x2),
  )
  if (previous) Object.assign(previous, { x2: segment.x2, y2: segment.y2 })
  else rulings.push(segment)
}

const getPrincipalPath = (number: number) =>
  `/notifications/central-tax-rate/2017/${number}`

export function readPrincipal(number: number, pages: Array<PdfPage>) {
  return readServiceInstrument(pages, {
    path: getPrincipalPath(number),
    issuedOn: '2017-06-28',
    links: [],
  })
}

export function readAmendment(
  principalNumber: number,
  parts: Array<PagePart>,
  options?: { isMachineRead: boolean },
) {
  const page = layOutPage(
    [
      'The Government amends the notification, namely:-',
      'In the said notification,-',
      ...parts,
    ],
    options,
  )
  return readServiceInstrument([page], {
    path: '/notifications/central-tax-rate/2030/1',
    issuedOn: '2030-01-01',
    links: [{ relation: 'amends', path: getPrincipalPath(principalNumber) }],
  })
}

/** Publishes a one-page rate notification and replays the rates. */
export async function publishRateNotification(
  dependencies: Dependencies,
  fields: Partial<ImportedResource>,
  parts: Array<PagePart>,
) {
  const document = buildNotification(1, {
    series: 'central-tax-rate',
    ...fields,
  })
  const instrument = readRateInstrument(
    { format: 'pdf', pages: [layOutPage(parts)] },
    document,
  )
  await saveReading(
    dependencies,
    { name: 'notification.pdf', bytes: Buffer.from(JSON.stringify(parts)) },
    {
      outcome: 'read',
      mediaType: 'application/pdf',
      resources: [document],
      rateInstruments: instrument ? [instrument] : [],
    },
    { publish: true },
  )
  await replayRates(dependencies)
}
