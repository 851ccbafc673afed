import { sql } from 'drizzle-orm'
import type {
  AppealOutcome,
  AppealTree,
  AppealTreeNode,
} from '@kardhara/core/library/cases.ts'
import type { Database } from '#/db/database.ts'

export async function isInAppealCycle(
  database: Database,
  path: string,
): Promise<boolean> {
  const { rows } = await database.execute(sql`
    with recursive lower_decisions(path) as (
      select appeal.lower_path from resources higher join appeals appeal on appeal.resource_id = higher.id
      where higher.path = ${path}
      union
      select appeal.lower_path from lower_decisions
      join resources higher on higher.path = lower_decisions.path
      join appeals appeal on appeal.resource_id = higher.id)
    select 1 from lower_decisions where path = ${path}`)
  return rows.length > 0
}

const heldNodeJson = sql`
  select json_build_object('path', held.path, 'isHeld', true, 'title', held.title, 'forum', detail.forum,
    'number', held.number, 'decidedOn', held.issued_on)
  from resources held join case_details detail on detail.resource_id = held.id where held.status <> 'draft'`

/** Returns every decision connected to `path` through published appeals, or null if there is none. */
export async function findAppealTree(
  database: Database,
  path: string,
): Promise<AppealTree | null> {
  const { rows } = await database.execute<{
    higher: AppealTreeNode
    lower: AppealTreeNode
    outcome: AppealOutcome | null
  }>(sql`
    with recursive edges as not materialized (
      select higher.path as higher_path, appeal.*
      from appeals appeal join resources higher on higher.id = appeal.resource_id where higher.status <> 'draft'
    ), connected(path) as (
      select ${path}::text
      union
      select neighbor.path from connected, lateral (
        select lower_path as path from edges where higher_path = connected.path
        union all
        select higher_path from edges where lower_path = connected.path) neighbor)
    select edge.outcome,
      (${heldNodeJson} and held.path = edge.higher_path) as higher,
      coalesce((${heldNodeJson} and held.path = edge.lower_path), json_build_object('path', edge.lower_path, 'isHeld', false,
        'title', null, 'forum', edge.forum, 'number', edge.number, 'decidedOn', edge.decided_on)) as lower
    from edges edge where edge.higher_path = any(array(select path from connected))
    order by edge.higher_path, edge.lower_path`)
  if (rows.length === 0) return null

  const nodes = rows.flatMap((row) => [row.higher, row.lower])
  return {
    nodes: [...new Map(nodes.map((node) => [node.path, node])).values()],
    edges: rows.map(({ higher, lower, outcome }) => ({
      higherPath: higher.path,
      lowerPath: lower.path,
      outcome,
    })),
  }
}
