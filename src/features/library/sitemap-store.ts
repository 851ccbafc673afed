import { and, eq } from 'drizzle-orm'
import { resources } from '#/db/schema/library.ts'
import { isPublished } from './summary-store.ts'
import type { Database } from '#/db/database.ts'

const SITEMAP_SIZE = 5000

const hasPublishedText = and(isPublished, eq(resources.isReferenceOnly, false))

export async function countSitemaps(database: Database): Promise<number> {
  return Math.ceil(
    (await database.$count(resources, hasPublishedText)) / SITEMAP_SIZE,
  )
}

/** Sitemaps are numbered from 1. */
export function listSitemapEntries(database: Database, sitemapNumber: number) {
  return database
    .select({ path: resources.path, updatedAt: resources.updatedAt })
    .from(resources)
    .where(hasPublishedText)
    .orderBy(resources.path)
    .limit(SITEMAP_SIZE)
    .offset((sitemapNumber - 1) * SITEMAP_SIZE)
}
