import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { users } from './account.ts'
import { createResourceReference, sourceFiles } from './library.ts'
import type {
  ChangeAction,
  UploadReport,
  UploadState,
} from '@kardhara/core/editorial/editorial-replies.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'

export const resourceChanges = pgTable(
  'resource_changes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    resourceId: createResourceReference(),
    /** Null for an import, and once the editor's account is deleted. */
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text().$type<ChangeAction>().notNull(),
    changedFields: text().array().notNull(),
    /** The state after the change. */
    content: jsonb().$type<ResourceContent>().notNull(),
    statusCauses: jsonb().$type<ResourceForm['statusCauses']>().notNull(),
    contentHash: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('resource_changes_resource').on(table.resourceId, table.id),
    index('resource_changes_editor').on(table.editorId),
  ],
)

export const uploads = pgTable('uploads', {
  id: uuid().primaryKey().defaultRandom(),
  sourceFileId: uuid()
    .notNull()
    .references(() => sourceFiles.id),
  name: text().notNull(),
  state: text().$type<UploadState>().notNull().default('reading'),
  report: jsonb().$type<UploadReport>(),
  editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})
