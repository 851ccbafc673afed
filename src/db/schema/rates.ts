import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { sourceFiles } from './library.ts'
import type { EntryRestatement } from '@kardhara/core/rates/rate-review.ts'
import type {
  CodeKind,
  CodeScope,
  EntryNote,
  Levy,
  RateVersion,
  Treatment,
} from '@kardhara/core/rates/rate-version.ts'
import type { RateInstrument } from '#/features/rates/rate-instrument.ts'
import type { UnappliedChange } from '#/features/rates/replay/replay-types.ts'

/** What each imported file does to the rates. It counts while a published notification has that file as its source. */
export const rateInstruments = pgTable('rate_instruments', {
  sourceFileId: uuid()
    .primaryKey()
    .references(() => sourceFiles.id, { onDelete: 'cascade' }),
  instrument: jsonb().$type<RateInstrument>().notNull(),
})

/** A hand-written migration adds the exclusion constraint on `overlap_key` and the period. */
export const rateVersions = pgTable(
  'rate_versions',
  {
    id: uuid().primaryKey().defaultRandom(),
    origin: text().$type<RateVersion['origin']>().notNull(),
    /** The schedule entry, or the code of a version that comes from none. */
    overlapKey: text().notNull(),
    kind: text().$type<CodeKind>().notNull(),
    levy: text().$type<Levy>().notNull(),
    principalPath: text().notNull(),
    schedule: text(),
    serial: text(),
    item: text(),
    optionIndex: integer().notNull(),
    codeText: text().notNull(),
    codes: text().array().notNull(),
    excludedCodes: text().array().notNull(),
    codeScope: text().$type<CodeScope>().notNull(),
    description: text().notNull(),
    condition: text(),
    notes: jsonb().$type<Array<EntryNote>>().notNull(),
    treatment: text().$type<Treatment>().notNull(),
    ratePct: numeric(),
    rateText: text(),
    /** Only on an editor's version. A notified cess is a version of its own. */
    cessPct: numeric(),
    effectiveFrom: date().notNull(),
    effectiveTo: date(),
    displacedFrom: date(),
    sourcePath: text().notNull(),
    endedByPath: text(),
  },
  (table) => [
    index('rate_versions_codes').using('gin', table.codes),
    check('rate_versions_period', sql`effective_to >= effective_from`),
  ],
)

export const rateSettlements = pgTable(
  'rate_settlements',
  {
    id: uuid().notNull().defaultRandom(),
    sourcePath: text().notNull(),
    targetPath: text().notNull(),
    clause: text().notNull(),
    effectiveFrom: date().notNull(),
    restatements: jsonb().$type<Array<EntryRestatement>>().notNull(),
    text: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourcePath, table.targetPath, table.clause] }),
  ],
)

/** One row. Its token changes with every write to the rates, which invalidates each server's copy. */
export const rateState = pgTable('rate_state', {
  isSingleton: boolean().primaryKey().default(true),
  versionToken: uuid().notNull().defaultRandom(),
  checkedUpTo: date(),
  /** The hash of the last replay's versions, so that an unchanged result is not written again. */
  replayHash: text(),
  unapplied: jsonb().$type<Array<UnappliedChange>>().notNull().default([]),
})
