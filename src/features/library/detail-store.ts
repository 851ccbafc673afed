import { and, eq, sql } from 'drizzle-orm'
import { matchAny } from '#/db/batches.ts'
import { resources } from '#/db/schema/library.ts'
import { amendmentNotesJson } from './content-store.ts'
import { statusCausesJson } from './status-store.ts'
import {
  isPublished,
  otherSummaryJson,
  summaryColumns,
} from './summary-store.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'
import type { ReliedProvision } from './later-amendments.ts'

/** This notification made the CGST Rules, so every change to the Rules amends it. */
const RULES_NOTIFICATION_PATH = '/notifications/central-tax/2017/3'

// A retrospective amendment is made after it takes effect, and a deferred one takes effect after it is made.
const changedOn = sql`greatest(note.made_on, note.effective_from)`

const reliedProvisionsJson = sql<Array<ReliedProvision>>`(
  select coalesce(json_agg(json_build_object(
    'provision', ${otherSummaryJson}, 'citedClauseRefs', link.clause_refs, 'amendments', later.amendments
  ) order by other.parent_path, other.sort_order), '[]')
  from (
    select distinct on (to_path) to_path, clause_refs from links
    where from_id = resources.id and resources.type in ('faq', 'circular', 'case_law')
      and (relation = 'interprets' or (relation = 'related' and resources.type <> 'case_law'))
    order by to_path, relation) link
  join resources other on other.path = link.to_path and other.status <> 'draft'
  join lateral (
    select json_agg(json_build_object('clauseRef', note.clause_ref, 'changedOn', ${changedOn}) order by note.note_index) as amendments
    from amendment_notes note
    where note.resource_id = other.id and note.action in ('inserted', 'substituted', 'omitted')
      and not note.is_not_in_force and ${changedOn} > resources.issued_on) later on later.amendments is not null)`

const unconsolidatedAmendmentsJson = sql<Array<ResourceSummary>>`(
  select coalesce(json_agg(${otherSummaryJson} order by other.issued_on desc), '[]')
  from links link join resources other on other.id = link.from_id
  where resources.type = 'rule' and link.to_path = ${RULES_NOTIFICATION_PATH} and link.relation = 'amends'
    and other.status <> 'draft'
    and greatest(link.effective_from, other.effective_from, other.issued_on) > (resources.provision ->> 'editionDate')::date)`

/** A page also changes with the resources that its banners name. */
const pageUpdatedAt = sql`greatest(resources.updated_at, (
  select max(other.updated_at) from links link join resources other on other.id = link.from_id
  where link.to_path in (resources.path, case when resources.type = 'rule' then ${RULES_NOTIFICATION_PATH} end)
    and link.relation in ('amends', 'supersedes', 'rescinds') and other.status <> 'draft'
), (
  select max(other.updated_at) from links link join resources other on other.path = link.to_path
  where link.from_id = resources.id and other.provision is not null and other.status <> 'draft'
))`.mapWith(resources.updatedAt)

const publishedTargetPaths = sql<Array<string>>`array(
  select other.path from resources other
  where other.status <> 'draft' and other.path = any(
    resources.cited_paths || array(select source_path from amendment_notes where resource_id = resources.id)))`

const siblingJson = sql`
  select ${otherSummaryJson} from resources other where other.parent_path = resources.parent_path and other.status <> 'draft'`

/** Returns a function that reads all of a published resource's page in one prepared statement. */
export function prepareDetailQuery(database: Database) {
  const query = database
    .select({
      ...summaryColumns,
      blocks: resources.blocks,
      contextHeadings: resources.contextHeadings,
      series: resources.series,
      effectiveFrom: resources.effectiveFrom,
      officialUrl: resources.officialUrl,
      sourceFileId: resources.sourceFileId,
      isReferenceOnly: resources.isReferenceOnly,
      isMachineRead: resources.isMachineRead,
      provision: resources.provision,
      relatedCounts: resources.relatedCounts,
      updatedAt: pageUpdatedAt,
      amendmentNotes: amendmentNotesJson,
      statusCauses: statusCausesJson,
      reliedProvisions: reliedProvisionsJson,
      unconsolidatedAmendments: unconsolidatedAmendmentsJson,
      publishedTargetPaths,
      editionDates: sql<Array<IsoDate>>`array(
        select edition_date::text from editions where resource_id = resources.id order by edition_date desc)`,
      caseDetail: sql<ResourceDetail['caseDetail']>`(
        select json_build_object('category', category, 'forum', forum, 'partiesLabel', parties_label)
        from case_details where resource_id = resources.id)`,
      previous: sql<ResourceSummary | null>`(${siblingJson} and other.sort_order < resources.sort_order order by other.sort_order desc limit 1)`,
      next: sql<ResourceSummary | null>`(${siblingJson} and other.sort_order > resources.sort_order order by other.sort_order limit 1)`,
    })
    .from(resources)
    .where(and(isPublished, eq(resources.path, sql.placeholder('path'))))
    .prepare('resource_detail')

  return async (path: string) => (await query.execute({ path }))[0]
}

/** Adds `updatedAt`, by which a device tells whether its saved copy is current. */
export async function findDatedSummariesByIds(
  database: Database,
  ids: ReadonlyArray<string>,
) {
  const rows = await database
    .select({ ...summaryColumns, updatedAt: pageUpdatedAt })
    .from(resources)
    .where(and(isPublished, matchAny(resources.id, ids)))
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }))
}
