import { createHash } from 'node:crypto'
import { eq, sql } from 'drizzle-orm'
import { sourceFiles } from '#/db/schema/library.ts'
import type { Database } from '#/db/database.ts'

export interface NamedFile {
  name: string
  bytes: Uint8Array
}

/** Stores a file once, whatever its name, and returns its id. */
export async function upsertSourceFile(
  database: Database,
  { name, bytes }: NamedFile,
  mediaType?: string,
): Promise<string> {
  const sha256 = createHash('sha256').update(bytes).digest('hex')
  const [existing] = await database
    .update(sourceFiles)
    .set({ mediaType: mediaType ?? sourceFiles.mediaType })
    .where(eq(sourceFiles.sha256, sha256))
    .returning({ id: sourceFiles.id })
  if (existing) return existing.id

  const [inserted] = await database
    .insert(sourceFiles)
    .values({
      sha256,
      name,
      mediaType: mediaType ?? 'application/octet-stream',
      bytes: Buffer.from(bytes),
    })
    .onConflictDoUpdate({ target: sourceFiles.sha256, set: { sha256 } })
    .returning({ id: sourceFiles.id })
  if (!inserted) throw new Error(`Storing the file ${name} returned no row.`)
  return inserted.id
}

export async function findSourceFile(database: Database, id: string) {
  const [file] = await database
    .select()
    .from(sourceFiles)
    .where(eq(sourceFiles.id, id))
  return file
}

export async function isSourceFilePublished(
  database: Database,
  id: string,
): Promise<boolean> {
  const { rows } = await database.execute(sql`
    select 1 from resources where source_file_id = ${id} and status <> 'draft' and not is_reference_only
    union all
    select 1 from editions join resources on resources.id = editions.resource_id
    where editions.source_file_id = ${id} and status <> 'draft'
    limit 1`)
  return rows.length > 0
}
