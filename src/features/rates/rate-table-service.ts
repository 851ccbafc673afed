import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { parseTypedCode } from '@kardhara/core/rates/rate-inputs.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { buildPage, getPageOffset } from '#/db/paging.ts'
import { listChangeDates } from './rate-history.ts'
import { assessReliability } from './rate-reliability.ts'
import { getRateSnapshot } from './rate-snapshot-service.ts'
import type { z } from 'zod'
import type { Page } from '@kardhara/core/library/resource.ts'
import type { rateTableInput } from '@kardhara/core/rates/rate-inputs.ts'
import type { RateTable } from '@kardhara/core/rates/rate-replies.ts'
import type { RateEntry } from '@kardhara/core/rates/rate-version.ts'
import type { RateDependencies } from './rate-lookup-service.ts'

/** Returns a notification's table as it stood on a day, or null if the notification has no table. */
export async function getRateTable(
  { database, clock }: RateDependencies,
  input: z.output<typeof rateTableInput>,
): Promise<RateTable | null> {
  const snapshot = await getRateSnapshot(database)
  const versions = snapshot.versions.filter(
    ({ principalPath, serial }) =>
      principalPath === input.path && serial !== null,
  )
  const lastDays = versions.map(({ effectiveTo }) => effectiveTo)
  const endedOn = lastDays.includes(null)
    ? null
    : (lastDays.sort().at(-1) ?? null)
  const changeDates = listChangeDates(versions).filter(
    (date) => date <= (endedOn ?? date),
  )
  const [startedOn] = changeDates
  if (!startedOn) return null

  const today = getIndianDate(clock.now())
  const nearestDay =
    endedOn !== null && endedOn < today
      ? endedOn
      : startedOn > today
        ? startedOn
        : today
  const on = input.on ?? nearestDay
  const entries = versions
    .filter((version) => isInEffect(version, on))
    .filter(createEntryFilter(input.query))
  return {
    ...assessReliability(
      snapshot,
      on,
      ({ targetPath }) => targetPath === input.path,
    ),
    ...selectPage(entries, input.page),
    changeDates,
    endedOn,
  }
}

/** Matches entries by a code, a serial, or words of their description. */
export function createEntryFilter(query = ''): (entry: RateEntry) => boolean {
  const code = parseTypedCode(query)
  const words = query.toLowerCase().split(/\s+/)
  return (entry) =>
    entry.serial === query.toUpperCase() ||
    (code
      ? namesCode(entry, code)
      : words.every((word) => entry.description.toLowerCase().includes(word)))
}

export function selectPage<TItem>(
  items: Array<TItem>,
  page: number,
): Page<TItem> {
  const offset = getPageOffset(page)
  return buildPage(items.slice(offset, offset + PAGE_SIZE), items.length, page)
}
