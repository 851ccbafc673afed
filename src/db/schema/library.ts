import { sql } from 'drizzle-orm'
import {
  boolean,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import type { NoteAction } from '@kardhara/core/library/amendment-notes.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type {
  AppealOutcome,
  CaseCategory,
} from '@kardhara/core/library/cases.ts'
import type { LinkRelation } from '@kardhara/core/library/links.ts'
import type {
  EditorOverrides,
  ProvisionDetail,
  ResourceContent,
} from '@kardhara/core/library/resource-content.ts'
import type {
  DisplayStatus,
  ResourceStatus,
  ResourceType,
} from '@kardhara/core/library/resource.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

export const sourceFiles = pgTable('source_files', {
  id: uuid().primaryKey().defaultRandom(),
  sha256: text().notNull().unique(),
  name: text().notNull(),
  mediaType: text().notNull(),
  bytes: bytea().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

export const resources = pgTable(
  'resources',
  {
    id: uuid().primaryKey().defaultRandom(),
    path: text().notNull().unique(),
    type: text().$type<ResourceType>().notNull(),
    number: text(),
    title: text().notNull(),
    issuedOn: date(),
    issuer: text(),
    status: text().$type<ResourceStatus>().notNull().default('draft'),
    displayStatus: text().$type<DisplayStatus>().notNull().default('draft'),
    series: text(),
    parentPath: text(),
    sortOrder: integer(),
    contextHeadings: jsonb().$type<Array<string>>().notNull().default([]),
    officialUrl: text(),
    effectiveFrom: date(),
    effectiveTo: date(),
    isReferenceOnly: boolean().notNull().default(false),
    isMachineRead: boolean().notNull().default(false),
    isWithdrawn: boolean().notNull().default(false),
    provision: jsonb().$type<ProvisionDetail>(),
    /** The subject line in CBIC's index. A notification's own text has no title. */
    listedTitle: text(),
    sourceFileId: uuid().references(() => sourceFiles.id),
    reviewReason: text(),
    overrides: jsonb().$type<EditorOverrides>(),
    relatedCounts: jsonb()
      .$type<Partial<Record<ResourceType, number>>>()
      .notNull()
      .default({}),
    /** The targets of the citation spans in `blocks`. */
    citedPaths: text().array().notNull().default([]),
    contentHash: text().notNull(),
    /** Incremented by every change, so that an editor cannot overwrite one unseen. */
    revision: integer().notNull().default(1),
    /** Null exactly while the resource is a draft. */
    publishedAt: timestamp({ withTimezone: true }),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    body: text().notNull(),
    blocks: jsonb().$type<Array<Block>>().notNull(),
  },
  (table) => [
    index('resources_type_date').on(
      table.type,
      table.issuedOn.desc().nullsLast(),
      table.sortOrder,
      table.path,
    ),
    index('resources_parent_order').on(table.parentPath, table.sortOrder),
    index('resources_source_file').on(table.sourceFileId),
    index('resources_updated').on(table.updatedAt),
    index('resources_drafts')
      .on(table.updatedAt)
      .where(sql`status = 'draft'`),
    index('resources_in_review')
      .on(table.updatedAt)
      .where(sql`review_reason is not null`),
  ],
)

/** A column that refers to a resource and is deleted with it. */
export function createResourceReference() {
  return uuid()
    .notNull()
    .references(() => resources.id, { onDelete: 'cascade' })
}

/** Each distinct reading of a resource from a file, so that importing it again changes nothing. */
export const resourceImports = pgTable(
  'resource_imports',
  {
    resourceId: createResourceReference(),
    importHash: text().notNull(),
    sourceFileId: uuid()
      .notNull()
      .references(() => sourceFiles.id),
    /** Set while a change to a published resource waits for an editor. */
    pendingContent: jsonb().$type<ResourceContent>(),
    isDiscarded: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.resourceId, table.importHash] }),
    index('resource_imports_source_file').on(table.sourceFileId),
    index('resource_imports_pending')
      .on(table.resourceId)
      .where(sql`pending_content is not null`),
  ],
)

export const editions = pgTable(
  'editions',
  {
    resourceId: createResourceReference(),
    editionDate: date().notNull(),
    content: jsonb().$type<ResourceContent>().notNull(),
    sourceFileId: uuid().references(() => sourceFiles.id),
  },
  (table) => [primaryKey({ columns: [table.resourceId, table.editionDate] })],
)

export const amendmentNotes = pgTable(
  'amendment_notes',
  {
    resourceId: createResourceReference(),
    noteIndex: integer().notNull(),
    clauseRef: text().notNull(),
    anchors: jsonb().$type<Array<string>>().notNull(),
    action: text().$type<NoteAction>().notNull(),
    text: text().notNull(),
    effectiveFrom: date(),
    madeOn: date(),
    isNotInForce: boolean().notNull(),
    formerWording: text(),
    sourceLabel: text(),
    sourcePath: text(),
  },
  (table) => [
    primaryKey({ columns: [table.resourceId, table.noteIndex] }),
    index('amendment_notes_source').on(table.sourcePath),
  ],
)

export const links = pgTable(
  'links',
  {
    fromId: createResourceReference(),
    relation: text().$type<LinkRelation>().notNull(),
    toPath: text().notNull(),
    clauseRefs: jsonb().$type<Array<string>>().notNull().default([]),
    effectiveFrom: date(),
  },
  (table) => [
    primaryKey({ columns: [table.fromId, table.relation, table.toPath] }),
    index('links_target').on(table.toPath, table.relation),
  ],
)

/** Links between published resources, resolved and stored from both ends so that a tab is one index scan. */
export const relatedResources = pgTable(
  'related_resources',
  {
    resourceId: createResourceReference(),
    relatedId: createResourceReference(),
    relatedType: text().$type<ResourceType>().notNull(),
    relatedIssuedOn: date(),
    relation: text().$type<LinkRelation>().notNull(),
    relationRank: integer().notNull(),
    direction: text().$type<'outgoing' | 'incoming'>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.resourceId, table.relatedId] }),
    index('related_resources_page').on(
      table.resourceId,
      table.relatedType,
      table.relationRank,
      table.relatedIssuedOn.desc().nullsLast(),
      table.relatedId,
    ),
    index('related_resources_reverse').on(table.relatedId),
  ],
)

export const caseDetails = pgTable(
  'case_details',
  {
    resourceId: createResourceReference().primaryKey(),
    category: text().$type<CaseCategory>().notNull(),
    forum: text().notNull(),
    partiesLabel: text().notNull(),
  },
  (table) => [
    index('case_details_category').on(table.category),
    index('case_details_forum').on(table.forum),
  ],
)

export const appeals = pgTable(
  'appeals',
  {
    resourceId: createResourceReference(),
    lowerPath: text().notNull(),
    forum: text().notNull(),
    number: text(),
    decidedOn: date(),
    outcome: text().$type<AppealOutcome>(),
  },
  (table) => [
    primaryKey({ columns: [table.resourceId, table.lowerPath] }),
    index('appeals_lower').on(table.lowerPath),
  ],
)

export const updates = pgTable(
  'updates',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    topic: text().$type<Topic>().notNull(),
    kind: text().$type<'added' | 'changed'>().notNull(),
    resourceId: uuid().references(() => resources.id, { onDelete: 'cascade' }),
    path: text().notNull(),
    heading: text().notNull(),
    title: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('updates_topic').on(table.topic, table.id),
    index('updates_resource').on(table.resourceId),
  ],
)

/** One row. Its token changes with every write to the library, which invalidates each server's caches. */
export const libraryState = pgTable('library_state', {
  isSingleton: boolean().primaryKey().default(true),
  versionToken: uuid().notNull().defaultRandom(),
})
