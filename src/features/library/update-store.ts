import { and, desc, eq, sql } from 'drizzle-orm'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { buildPage, getPageOffset } from '#/db/paging.ts'
import { resources, updates } from '#/db/schema/library.ts'
import { summaryColumns } from './summary-store.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'
import type { Database } from '#/db/database.ts'

export interface Update {
  topic: Topic
  kind: 'added' | 'changed'
  /** Null for a deadline, a rate or a whole file, which open `path` instead. */
  resourceId: string | null
  path: string
  /** The type and number. */
  heading: string
  title: string
}

export async function insertUpdate(
  database: Database,
  update: Update,
): Promise<void> {
  await database.insert(updates).values(update)
}

export async function listUpdates(
  database: Database,
  { topic, page }: { topic?: Topic; page: number },
) {
  const condition = and(
    topic && eq(updates.topic, topic),
    sql`not exists (select from resources draft where draft.id = updates.resource_id and draft.status = 'draft')`,
  )
  const [rows, totalCount] = await Promise.all([
    database
      .select({ update: updates, resource: summaryColumns })
      .from(updates)
      .leftJoin(resources, eq(resources.id, updates.resourceId))
      .where(condition)
      .orderBy(desc(updates.id))
      .limit(PAGE_SIZE)
      .offset(getPageOffset(page)),
    database.$count(updates, condition),
  ])
  const items = rows.map(({ update, resource }) => ({
    ...update,
    createdAt: update.createdAt.toISOString(),
    resource,
  }))
  return buildPage(items, totalCount, page)
}
