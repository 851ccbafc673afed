import { findCitationSpans } from '@kardhara/core/citations/citation-spans.ts'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { generateStandardDeadlines } from '@kardhara/core/deadlines/standard-calendar.ts'
import { getIndianDate, shiftDate } from '@kardhara/core/format/dates.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import {
  findDeadlineRows,
  hasStandardDeadlines,
  insertDeadlines,
} from './deadline-store.ts'
import type { Deadline, SourceLink } from '@kardhara/core/deadlines/deadline.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { DeadlineFilter, DeadlineRow } from './deadline-store.ts'

export type DeadlineDependencies = Pick<Dependencies, 'database' | 'clock'>

const CALENDAR_DAYS_AHEAD = 366
/** An extension is often notified after the due date, so a new calendar also holds the last month. */
const CALENDAR_DAYS_BEHIND = 31
const LISTED_DAYS_BEHIND = 183

function splitSource(source: string): Array<string> {
  return source
    .split(';')
    .map((label) => label.trim())
    .filter(Boolean)
}

/** Returns a function that links each citation of a source in `sources` whose target is published. */
async function createSourceLinker(database: Database, sources: Array<string>) {
  const addressesByLabel = new Map(
    [...new Set(sources.flatMap(splitSource))].map((label) => [
      label,
      findCitationSpans(label, { statutePath: '/acts/cgst' })[0]?.path ?? '',
    ]),
  )
  const paths = [...addressesByLabel.values()].map(
    (address) => splitAnchor(address).path,
  )
  const summaries = await findSummariesByPaths(database, paths)
  const publishedPaths = new Set(summaries.map(({ path }) => path))
  return (source: string): Array<SourceLink> =>
    splitSource(source).map((label) => {
      const address = addressesByLabel.get(label) ?? ''
      return {
        label,
        path: publishedPaths.has(splitAnchor(address).path) ? address : null,
      }
    })
}

export async function convertRows(
  database: Database,
  rows: Array<DeadlineRow>,
): Promise<Array<Deadline>> {
  const linkSource = await createSourceLinker(
    database,
    rows.flatMap((row) => [row, ...row.extensions]).map(({ source }) => source),
  )
  return rows.map(({ occurrenceKey, ...row }) => ({
    ...row,
    sourceLinks: linkSource(row.source),
    extensions: row.extensions.map((extension) => ({
      ...extension,
      sourceLinks: linkSource(extension.source),
    })),
    updatedAt: row.updatedAt.toISOString(),
  }))
}

async function findDeadlines(database: Database, filter: DeadlineFilter) {
  return convertRows(database, await findDeadlineRows(database, filter))
}

/** Lists the last six months' deadlines and all later ones, by due date. */
export function listDeadlines(
  { database, clock }: DeadlineDependencies,
  { includesRemoved = false } = {},
): Promise<Array<Deadline>> {
  const start = shiftDate(getIndianDate(clock.now()), -LISTED_DAYS_BEHIND)
  return findDeadlines(database, { start, includesRemoved })
}

export function listUpcomingDeadlines({
  database,
  clock,
}: DeadlineDependencies): Promise<Array<Deadline>> {
  return findDeadlines(database, { start: getIndianDate(clock.now()) })
}

export function listDeadlinesDueOn(
  database: Database,
  day: IsoDate,
): Promise<Array<Deadline>> {
  return findDeadlines(database, { start: day, end: day })
}

/** Adds the missing standard deadlines up to a year ahead, and leaves stored ones as they are. Sends no push. */
export async function publishStandardCalendar({
  database,
  clock,
}: DeadlineDependencies): Promise<{ addedCount: number; lastDate: IsoDate }> {
  const createdAt = clock.now()
  const today = getIndianDate(createdAt)
  const lastDate = shiftDate(today, CALENDAR_DAYS_AHEAD)
  const contents = generateStandardDeadlines(
    shiftDate(today, -CALENDAR_DAYS_BEHIND),
    lastDate,
  )
  const rows = await database.transaction((transaction) =>
    insertDeadlines(transaction, contents, {
      action: 'generated',
      editorId: null,
      createdAt,
    }),
  )
  return { addedCount: rows.length, lastDate }
}

/** Keeps a published calendar a year ahead. An installation that has not published one stays empty. */
export async function advanceStandardCalendar(
  dependencies: DeadlineDependencies,
): Promise<void> {
  if (await hasStandardDeadlines(dependencies.database))
    await publishStandardCalendar(dependencies)
}
