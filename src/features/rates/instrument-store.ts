import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm'
import { links, resourceImports, resources } from '#/db/schema/library.ts'
import { rateInstruments, rateSettlements } from '#/db/schema/rates.ts'
import type { Database } from '#/db/database.ts'
import type { RateInstrument } from './rate-instrument.ts'
import type { InstructionKey } from '@kardhara/core/rates/rate-review.ts'

const isRateNotification = and(
  eq(resources.type, 'notification'),
  // CBIC's index also lists annexures, which change nothing.
  sql`${resources.path} ~ '^/notifications/(central-tax|compensation-cess)-rate/[0-9]+/[0-9]+(/corrigendum.*)?$'`,
)

/** Returns false if the file already had this very instrument. */
export async function upsertInstrument(
  database: Database,
  sourceFileId: string,
  instrument: RateInstrument,
): Promise<boolean> {
  const writtenRows = await database
    .insert(rateInstruments)
    .values({ sourceFileId, instrument })
    .onConflictDoUpdate({
      target: rateInstruments.sourceFileId,
      set: { instrument },
      setWhere: sql`${rateInstruments.instrument} <> excluded.instrument`,
    })
    .returning({ sourceFileId: rateInstruments.sourceFileId })
  return writtenRows.length > 0
}

/** Lists the instrument of each notification's current file, or only those at `paths`, with an editor's corrections to its dates. */
export async function listCurrentInstruments(
  database: Database,
  paths?: Array<string>,
) {
  const rows = await database
    .select({
      instrument: rateInstruments.instrument,
      status: resources.status,
      path: resources.path,
      issuedOn: resources.issuedOn,
      effectiveFrom: resources.effectiveFrom,
      effectiveTo: resources.effectiveTo,
    })
    .from(rateInstruments)
    .innerJoin(
      resources,
      eq(resources.sourceFileId, rateInstruments.sourceFileId),
    )
    .where(paths && inArray(resources.path, paths))
  return rows.map(({ instrument, status, path, ...dates }) => {
    const issuedOn = dates.issuedOn ?? instrument.issuedOn
    return {
      status,
      instrument: {
        ...instrument,
        path,
        issuedOn,
        effectiveFrom: dates.effectiveFrom ?? issuedOn,
        validUntil: dates.effectiveTo ?? instrument.validUntil,
      },
    }
  })
}

/** Lists the instruments of files that wait to replace a published record. */
export async function listPendingInstruments(
  database: Database,
): Promise<Array<RateInstrument>> {
  const rows = await database
    .selectDistinctOn([resourceImports.resourceId], {
      instrument: rateInstruments.instrument,
    })
    .from(rateInstruments)
    .innerJoin(
      resourceImports,
      eq(resourceImports.sourceFileId, rateInstruments.sourceFileId),
    )
    .where(isNotNull(resourceImports.pendingContent))
    .orderBy(resourceImports.resourceId, sql`${resourceImports.createdAt} desc`)
  return rows.map(({ instrument }) => instrument)
}

/** Lists the rate notifications that have no instrument, such as those known only from CBIC's index. */
export function listUnreadNotifications(
  database: Database,
  paths?: Array<string>,
) {
  return database
    .select({
      path: resources.path,
      status: resources.status,
      issuedOn: resources.issuedOn,
      effectiveFrom: resources.effectiveFrom,
      isReferenceOnly: resources.isReferenceOnly,
      targetPaths: sql<
        Array<string>
      >`array_remove(array_agg(${links.toPath}), null)`,
    })
    .from(resources)
    .leftJoin(
      rateInstruments,
      eq(resources.sourceFileId, rateInstruments.sourceFileId),
    )
    .leftJoin(
      links,
      and(
        eq(links.fromId, resources.id),
        inArray(links.relation, ['amends', 'supersedes', 'rescinds']),
      ),
    )
    .where(
      and(
        isRateNotification,
        isNull(rateInstruments.sourceFileId),
        paths && inArray(resources.path, paths),
      ),
    )
    .groupBy(resources.id)
}

export function listSettlements(database: Database) {
  return database.select().from(rateSettlements)
}

export async function replaceSettlement(
  database: Database,
  settlement: typeof rateSettlements.$inferInsert,
): Promise<void> {
  await deleteSettlement(database, settlement)
  await database.insert(rateSettlements).values(settlement)
}

/** Returns the notification and start date of the deleted settlement, if there was one. */
export function deleteSettlement(database: Database, key: InstructionKey) {
  return database
    .delete(rateSettlements)
    .where(
      and(
        eq(rateSettlements.sourcePath, key.sourcePath),
        eq(rateSettlements.targetPath, key.targetPath),
        eq(rateSettlements.clause, key.clause),
      ),
    )
    .returning({
      path: rateSettlements.sourcePath,
      effectiveFrom: rateSettlements.effectiveFrom,
    })
}
