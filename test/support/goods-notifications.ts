import { EMPTY_VERSION_FIELDS } from '@kardhara/core/rates/rate-editor-inputs.ts'
import { readSourceFile } from '#/features/importing/file-reader.ts'
import { saveReading } from '#/features/importing/import-service.ts'
import { replayRates } from '#/features/rates/rate-replay-service.ts'
import { replayInstruments } from '#/features/rates/replay/rate-replay.ts'
import { buildNotification } from './resource-builders.ts'
import { buildRuledPdf } from './ruled-pdf.ts'
import type { VersionFields } from '@kardhara/core/rates/rate-editor-inputs.ts'
import type { FileReading } from '#/features/importing/file-reading.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'
import type { PdfPart } from './ruled-pdf.ts'

// These imitate the layout of rate notifications. Their numbers and entries are invented.

export type RateNotification = Array<PdfPart>
type Rows = Array<Array<string>>

interface Heading {
  number: number
  series?: string
  issuedOn?: string
  /** Null leaves out the commencement paragraph. */
  startsOn?: string | null
}

export const TABLE_HEADER = [
  'S. No.',
  'Chapter / Heading',
  'Description of goods',
]
const POWERS =
  'G.S.R. (E).- In exercise of the powers conferred by section 9 of the Central Goods and Services Tax Act, 2017,'
export const CESS_SERIES = 'Compensation Cess (Rate)'

export function getRatePath(number: number): string {
  return `/notifications/central-tax-rate/2024/${number}`
}

function composeNotification(
  {
    number,
    series = 'Central Tax (Rate)',
    issuedOn = '2nd January, 2024',
    startsOn = '1st day of February, 2024',
  }: Heading,
  opening: string,
  body: Array<PdfPart>,
): RateNotification {
  return [
    'GOVERNMENT OF INDIA',
    'MINISTRY OF FINANCE',
    `Notification No. ${number}/2024-${series}`,
    `New Delhi, the ${issuedOn}`,
    `${POWERS} ${opening}`,
    ...body,
    ...(startsOn
      ? [`2. This notification shall come into force on the ${startsOn}.`]
      : []),
    '[F. No. 100/1/2024-TRU]',
  ]
}

/** Schedule I is taxed at 5% and Schedule II at 18%. */
export function composeSchedules(
  firstRows: Rows,
  secondRows: Rows,
  { supersedes, ...heading }: Partial<Heading> & { supersedes?: number } = {},
): RateNotification {
  const supersession = supersedes
    ? `and in supersession of notification No. ${supersedes}/2024-Central Tax (Rate), `
    : ''
  return composeNotification(
    { number: 1, ...heading },
    `${supersession}the Central Government hereby notifies the rate of central tax of-`,
    [
      '(i) 2.5 per cent. in respect of goods specified in Schedule I;',
      '(ii) 9 per cent. in respect of goods specified in Schedule II,',
      'as described in column (3) of the said Schedules.',
      'Schedule I – 2.5%',
      [TABLE_HEADER, ...firstRows],
      'Schedule II – 9%',
      [TABLE_HEADER, ...secondRows],
      'Explanation.- For the purposes of this notification,-',
      '(i) “pre-packaged and labelled” means sold in a sealed pack;',
      '(ii) “crate” means a wooden box.',
    ],
  )
}

/** Notification 8 supersedes notification 1 from 1 September 2024, and taxes `rows` at 5%. */
export function composeSuccessor(rows: Rows): RateNotification {
  return composeSchedules(rows, [['1.', '3401', 'Soap']], {
    number: 8,
    supersedes: 1,
    issuedOn: '1st August, 2024',
    startsOn: '1st September, 2024',
  })
}

export function composeExemptions(rows: Rows): RateNotification {
  return composeNotification(
    { number: 2 },
    'the Central Government hereby exempts the goods in column (3) of the Schedule from the whole of the central tax.',
    ['SCHEDULE', [TABLE_HEADER, ...rows]],
  )
}

/** A table with a rate in its fourth column, as concessions and cess have. */
export function composeRateTable(
  heading: Heading,
  rows: Rows,
  closingParts: Array<PdfPart> = [],
): RateNotification {
  return composeNotification(
    heading,
    'the Central Government hereby notifies the rate of tax in column (4) of the Table.',
    ['TABLE', [[...TABLE_HEADER, 'Rate'], ...rows], ...closingParts],
  )
}

/** By default, notification 5 amends notification 1 from 1 July 2024. */
export function composeAmendment(
  instructions: Array<PdfPart>,
  { amends = 1, ...heading }: Partial<Heading> & { amends?: number } = {},
): RateNotification {
  return composeNotification(
    {
      number: 5,
      issuedOn: '20th June, 2024',
      startsOn: '1st day of July, 2024',
      ...heading,
    },
    `the Central Government hereby makes the following amendments in the notification No. ${amends}/2024-${heading.series ?? 'Central Tax (Rate)'}, dated the 2nd January, 2024, namely:-`,
    ['In the said notification,-', ...instructions],
  )
}

export function composeCorrigendum(
  number: number,
  instructions: Array<PdfPart>,
): RateNotification {
  return [
    'GOVERNMENT OF INDIA',
    'Corrigendum',
    'New Delhi, the 9th September, 2024',
    `G.S.R. (E).- In the notification No. ${number}/2024-Central Tax (Rate), published vide number G.S.R. 7(E), dated the 2nd January, 2024,-`,
    ...instructions,
  ]
}

const readingCache = new WeakMap<RateNotification, Promise<FileReading>>()

/** Typesets and reads a notification once, however many tests use it. */
export function readRateNotification(
  notification: RateNotification,
): Promise<FileReading> {
  const reading =
    readingCache.get(notification) ??
    buildRuledPdf(notification).then(readSourceFile)
  readingCache.set(notification, reading)
  return reading
}

/** Replays the notifications without a database. */
export async function replayNotifications(
  ...notifications: Array<RateNotification>
) {
  const readings = await Promise.all(notifications.map(readRateNotification))
  const published = readings.flatMap(({ rateInstruments }) => rateInstruments)
  return replayInstruments({
    published,
    drafts: [],
    unreadNotifications: [],
    settlements: [],
  })
}

export async function importRateNotifications(
  dependencies: LibraryDependencies,
  notifications: Array<RateNotification>,
  { publish = true } = {},
): Promise<void> {
  for (const notification of notifications) {
    const bytes = Buffer.from(JSON.stringify(notification))
    await saveReading(
      dependencies,
      { name: 'rates.pdf', bytes },
      await readRateNotification(notification),
      { publish },
    )
  }
  await replayRates(dependencies)
}

/** A rate notification without a table, as an editor types it or CBIC's index lists it. */
export function buildRateRecord(
  number: number,
  fields: Parameters<typeof buildNotification>[1] = {},
) {
  return buildNotification(number, {
    path: getRatePath(number),
    number: `${number}/2024-Central Tax (Rate)`,
    series: 'central-tax-rate',
    ...fields,
  })
}

/** The version cites `buildRateRecord(9)`. */
export function buildVersionFields(
  fields: Partial<VersionFields> = {},
): VersionFields {
  return {
    ...EMPTY_VERSION_FIELDS,
    codeText: '1006',
    description: 'Rice',
    ratePct: '5',
    effectiveFrom: '2017-07-01',
    notification: '9/2024-Central Tax (Rate)',
    ...fields,
  }
}
