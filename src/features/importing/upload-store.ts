import { and, desc, eq, sql } from 'drizzle-orm'
import { uploads } from '#/db/schema/editorial.ts'
import type {
  UploadReport,
  UploadState,
} from '@kardhara/core/editorial/editorial-replies.ts'
import type { Database } from '#/db/database.ts'

const LISTED_UPLOAD_COUNT = 100

// A provision with lost text is published with its notice, but other doubts wait for an editor.
const publishableResources = sql`
  select distinct resources.id, resources.revision from resource_imports record join resources on resources.id = record.resource_id
  where record.source_file_id = uploads.source_file_id
    and (record.pending_content is not null or (resources.status = 'draft' and resources.source_file_id = record.source_file_id))
    and (resources.review_reason is null or resources.provision is not null)
    and (resources.overrides ->> 'isUnpublished') is distinct from 'true'`

export async function insertUpload(
  database: Database,
  upload: typeof uploads.$inferInsert,
): Promise<void> {
  await database.insert(uploads).values(upload)
}

export async function findUpload(database: Database, id: string) {
  const [upload] = await database
    .select()
    .from(uploads)
    .where(eq(uploads.id, id))
  return upload
}

/** Returns false if the upload is not in state `from`. */
export async function updateUploadState(
  database: Database,
  id: string,
  {
    from,
    to,
    report,
  }: { from: UploadState; to: UploadState; report?: UploadReport },
): Promise<boolean> {
  const { rowCount } = await database
    .update(uploads)
    .set({ state: to, report })
    .where(and(eq(uploads.id, id), eq(uploads.state, from)))
  return rowCount === 1
}

export async function listUploads(database: Database) {
  const rows = await database
    .select({
      id: uploads.id,
      name: uploads.name,
      state: uploads.state,
      report: uploads.report,
      createdAt: uploads.createdAt,
      publishableCount: sql<number>`(select count(*)::int from (${publishableResources}) publishable)`,
    })
    .from(uploads)
    .orderBy(desc(uploads.createdAt))
    .limit(LISTED_UPLOAD_COUNT)
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }))
}

export async function listPublishableResources(
  database: Database,
  uploadId: string,
) {
  const { rows } = await database.execute<{ id: string; revision: number }>(
    sql`select publishable.* from uploads, lateral (${publishableResources}) publishable where uploads.id = ${uploadId}`,
  )
  return rows
}

/** Also deletes the upload's file, unless something else refers to it. */
export async function deleteUpload(
  database: Database,
  id: string,
): Promise<void> {
  const [upload] = await database
    .delete(uploads)
    .where(eq(uploads.id, id))
    .returning()
  if (!upload) return
  await database.execute(sql`
    delete from source_files file where file.id = ${upload.sourceFileId}
      and not exists (select from resource_imports where source_file_id = file.id)
      and not exists (select from uploads where source_file_id = file.id)`)
}
