import { sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { resources } from '#/db/schema/library.ts'
import { otherSummaryJson } from './summary-store.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { AppealOutcome } from '@kardhara/core/library/cases.ts'
import type { StatusCause } from '@kardhara/core/library/resource-detail.ts'
import type {
  DisplayStatus,
  ResourceStatus,
} from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'

const isStatusLink = sql`link.relation in ('amends', 'supersedes', 'rescinds')`
const linkStartDate = sql`coalesce(link.effective_from, other.effective_from, other.issued_on)`

/** Newest first. A provision's text already holds the amendments that started by its edition date. */
export const statusCausesJson = sql<Array<StatusCause>>`(
  select coalesce(json_agg(
    json_build_object('relation', link.relation, 'effectiveFrom', ${linkStartDate}, 'resource', ${otherSummaryJson})
    order by ${linkStartDate} desc nulls last, other.path), '[]')
  from links link join resources other on other.id = link.from_id
  where link.to_path = resources.path and ${isStatusLink} and other.published_at is not null
    and (link.relation = 'amends'
      and greatest(${linkStartDate}, other.issued_on) <= (resources.provision ->> 'editionDate')::date) is not true)`

const appealOutcome = sql<AppealOutcome | null>`(
  select appeal.outcome
  from appeals appeal join resources higher on higher.id = appeal.resource_id
  where appeal.lower_path = resources.path and higher.published_at is not null
    and not exists (
      select from appeals further join resources highest on highest.id = further.resource_id
      where further.lower_path = higher.path and further.outcome = 'reversed' and highest.published_at is not null)
  order by higher.issued_on desc nulls last limit 1)`

// The subquery is uncorrelated, so it runs once for all rows.
const newestEditionDate = sql<IsoDate | null>`(
  select jsonb_object_agg(parent_path, edition_date) from (
    select provision.parent_path, max(edition.edition_date) as edition_date
    from editions edition join resources provision on provision.id = edition.resource_id
    where provision.parent_path is not null group by 1) statutes) ->> resources.parent_path`

export function listStatusFacts(database: Database, ids: Array<string>) {
  return database
    .select({
      id: resources.id,
      status: resources.status,
      displayStatus: resources.displayStatus,
      type: resources.type,
      isPublished: sql<boolean>`resources.published_at is not null`,
      isReferenceOnly: resources.isReferenceOnly,
      isWithdrawn: resources.isWithdrawn,
      effectiveFrom: resources.effectiveFrom,
      effectiveTo: resources.effectiveTo,
      provision: resources.provision,
      newestEditionDate,
      statusCauses: statusCausesJson,
      appealOutcome,
    })
    .from(resources)
    .where(matchAny(resources.id, ids))
}

/** Returns the resources whose status depends on those in `sourceIds`. */
export async function listStatusTargetIds(
  database: Database,
  sourceIds: Array<string>,
): Promise<Array<string>> {
  const { rows } = await database.execute<{ id: string }>(sql`
    with recursive lower_decisions as (
      select target.id from appeals appeal join resources target on target.path = appeal.lower_path
      where ${matchAny(sql`appeal.resource_id`, sourceIds)}
      union
      select target.id from lower_decisions
      join appeals appeal on appeal.resource_id = lower_decisions.id
      join resources target on target.path = appeal.lower_path)
    select id from lower_decisions
    union
    select target.id from links link join resources target on target.path = link.to_path
    where ${matchAny(sql`link.from_id`, sourceIds)} and ${isStatusLink}`)
  return rows.map((row) => row.id)
}

/** Returns the resources whose status can change with the date alone. */
export async function listDateDependentIds(
  database: Database,
): Promise<Array<string>> {
  const { rows } = await database.execute<{ id: string }>(sql`
    select id from resources
    where effective_from is not null or effective_to is not null
      or path in (select link.to_path from links link where ${isStatusLink})`)
  return rows.map((row) => row.id)
}

export async function updateStatuses(
  database: Database,
  changes: Array<{
    id: string
    status: ResourceStatus
    displayStatus: DisplayStatus
  }>,
  now: Date,
) {
  await database.execute(sql`
    update resources set status = change.status, display_status = change."displayStatus", updated_at = ${now}
    from json_to_recordset(${JSON.stringify(changes)}::json) as change(id uuid, status text, "displayStatus" text)
    where resources.id = change.id`)
}
