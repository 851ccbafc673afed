import { and, eq, sql } from 'drizzle-orm'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { matchAny } from '#/db/batches.ts'
import { buildPage, getPageOffset } from '#/db/paging.ts'
import { relatedResources, resources } from '#/db/schema/library.ts'
import { isPublished, summaryColumns } from './summary-store.ts'
import type { LinkRelation } from '@kardhara/core/library/links.ts'
import type { RelatedResource } from '@kardhara/core/library/resource-detail.ts'
import type { Page, ResourceType } from '@kardhara/core/library/resource.ts'
import type { Database } from '#/db/database.ts'

/** Where two resources are linked in several ways, the first of these names the row. It also orders a tab. */
const RELATIONS_BY_RANK: Array<LinkRelation> = [
  'supersedes',
  'rescinds',
  'amends',
  'issued_under',
  'interprets',
  'related',
]

/** Rebuilds the rows that have one of `ids` at either end, and the counts of both ends. */
export async function rebuildRelatedResources(
  database: Database,
  ids: Array<string>,
): Promise<void> {
  const deleted = await database.execute<{ id: string }>(sql`
    delete from related_resources
    where ${matchAny(sql`resource_id`, ids)} or ${matchAny(sql`related_id`, ids)}
    returning resource_id as id`)

  const inserted = await database.execute<{ id: string }>(sql`
    with edges as not materialized (
      select source.id as from_id, target.id as to_id, link.relation
      from links link join resources source on source.id = link.from_id join resources target on target.path = link.to_path
      union all
      select source.id, note.resource_id, case when note.action in ('commenced', 'other') then 'related' else 'amends' end
      from amendment_notes note join resources source on source.path = note.source_path
      union all
      select appeal.resource_id, target.id, 'related'
      from appeals appeal join resources target on target.path = appeal.lower_path
    ), changed_edges as (
      select * from edges where ${matchAny(sql`from_id`, ids)}
      union
      select * from edges where ${matchAny(sql`to_id`, ids)}
    ), ends as (
      select from_id as resource_id, to_id as related_id, relation, 'outgoing' as direction from changed_edges
      union all
      select to_id, from_id, relation, 'incoming' from changed_edges
    )
    insert into related_resources (resource_id, related_id, related_type, related_issued_on, relation, direction, relation_rank)
    select distinct on (own.id, other.id) own.id, other.id, other.type, other.issued_on, relation, direction,
      array_position(${sql.param(RELATIONS_BY_RANK)}::text[], relation) as relation_rank
    from ends join resources own on own.id = ends.resource_id join resources other on other.id = ends.related_id
    where own.status <> 'draft' and other.status <> 'draft' and own.id <> other.id
    order by own.id, other.id, relation_rank, direction desc
    returning resource_id as id`)

  const affectedIds = new Set(
    [...deleted.rows, ...inserted.rows].map((row) => row.id),
  )
  await database
    .update(resources)
    .set({
      relatedCounts: sql`(
        select coalesce(jsonb_object_agg(related_type, row_count), '{}')
        from (select related_type, count(*) as row_count from related_resources where resource_id = resources.id group by 1) counts)`,
    })
    .where(matchAny(resources.id, [...affectedIds]))
}

export async function listRelatedResources(
  database: Database,
  { path, type, page }: { path: string; type: ResourceType; page: number },
): Promise<Page<RelatedResource>> {
  const [resource] = await database
    .select({ id: resources.id, relatedCounts: resources.relatedCounts })
    .from(resources)
    .where(and(isPublished, eq(resources.path, path)))
  if (!resource) return buildPage([], 0, page)

  const order = sql`relation_rank, related_issued_on desc nulls last, related_id`
  const isOwnRow = eq(relatedResources.resourceId, resource.id)
  // Paging on the index alone keeps a late page from reading every row before it.
  const pageIds = database
    .select({ id: relatedResources.relatedId })
    .from(relatedResources)
    .where(and(isOwnRow, eq(relatedResources.relatedType, type)))
    .orderBy(order)
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page))
  const items = await database
    .select({
      ...summaryColumns,
      relation: relatedResources.relation,
      direction: relatedResources.direction,
    })
    .from(relatedResources)
    .innerJoin(resources, eq(resources.id, relatedResources.relatedId))
    .where(
      and(isOwnRow, sql`${relatedResources.relatedId} = any(array${pageIds})`),
    )
    .orderBy(order)
  return buildPage(items, resource.relatedCounts[type] ?? 0, page)
}
