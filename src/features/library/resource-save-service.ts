import { STATUTE_PATHS } from '@kardhara/core/library/statutes.ts'
import { normalizeContent } from './content-normalization.ts'
import { deleteResourceRows, findStoredByPaths } from './content-store.ts'
import { mergeStatuteEditions, saveEditions } from './edition-service.ts'
import { listProvisionPaths } from './edition-store.ts'
import { isReferenceToHeldText, mergeImport } from './import-merge.ts'
import {
  findSettledImportHashes,
  upsertImportRecords,
} from './import-record-store.ts'
import {
  runLibraryTransaction,
  writeResources,
} from './resource-write-service.ts'
import {
  createDraftResource,
  hasPublishedText,
  hashValue,
} from './stored-resource.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { Edition } from './edition-store.ts'
import type { ImportRecord } from './import-record-store.ts'
import type { LibraryDependencies } from './resource-write-service.ts'
import type { StoredResource } from './stored-resource.ts'

export interface ReviewedContent extends ResourceContent {
  /** Lists the resource for an editor. `blocksPublishing` keeps it a draft until then. */
  review?: { reason: string; blocksPublishing: boolean }
}

export interface SaveOptions {
  publish: boolean
  /** The file that the contents were read from. Without one they are generated, and always applied. */
  sourceFileId?: string
}

export interface SavedResource {
  id: string
  path: string
  /** `pending`: the resource is published, and the change waits for an editor. */
  change: 'created' | 'updated' | 'pending' | 'unchanged'
  isPublished: boolean
  /** False also for a reference-only record, whose text is new to readers. */
  wasPublished: boolean
}

interface PlanOptions extends SaveOptions {
  settledHashes: Set<string>
  /** True when an edition waits for an editor. Its new provisions wait with it, or they would outdate the published ones. */
  isEditionPending: boolean
  now: Date
}

interface SavePlan {
  /** The state that each resource will have. */
  resourcesByPath: Map<string, StoredResource>
  editions: Array<Edition>
  recordsByHash: Map<string, ImportRecord>
}

function planResource(
  plan: SavePlan,
  { review, ...content }: ReviewedContent,
  { publish, sourceFileId, settledHashes, isEditionPending, now }: PlanOptions,
): StoredResource {
  const stored =
    plan.resourcesByPath.get(content.path) ?? createDraftResource(content)
  const mayPublish =
    publish && !review?.blocksPublishing && !stored.overrides?.isUnpublished
  const isReference = isReferenceToHeldText(stored, content)
  const publishedAt =
    stored.publishedAt ?? (mayPublish && !isReference ? now : null)
  const reviewReason = review?.reason ?? null

  if (sourceFileId) {
    const importHash = hashValue(content)
    if (settledHashes.has(importHash)) return { ...stored, publishedAt }
    const isPending = content.provision
      ? isEditionPending
      : stored.publishedAt !== null && !mayPublish && !content.isReferenceOnly
    plan.recordsByHash.set(importHash, {
      resourceId: stored.id,
      importHash,
      sourceFileId,
      pendingContent: isPending ? content : null,
    })
    if (isPending)
      return { ...stored, reviewReason: reviewReason ?? stored.reviewReason }
  }

  const incoming = { content, sourceFileId: sourceFileId ?? null }
  if (!content.provision)
    return {
      ...mergeImport(stored, { ...incoming, reviewReason }),
      publishedAt,
    }
  plan.editions.push({
    ...incoming,
    resourceId: stored.id,
    editionDate: content.provision.editionDate,
  })
  return { ...stored, publishedAt }
}

function isChanged(
  before: StoredResource | undefined,
  after: StoredResource,
): boolean {
  const isContentReplaced = before?.content !== after.content
  if (
    isContentReplaced &&
    hashValue(normalizeContent(after.content)) !== after.contentHash
  )
    return true
  if (!before) return false
  // A review that an editor has closed reopens only with new content, or with a new pending import.
  const isReviewChanged =
    !isContentReplaced && before.reviewReason !== after.reviewReason
  return (
    isReviewChanged ||
    before.publishedAt !== after.publishedAt ||
    before.listedTitle !== after.listedTitle
  )
}

/** Saves imported or generated contents, all or none. Editors' changes and newer editions stay in place. */
export function saveResources(
  dependencies: LibraryDependencies,
  contents: ReadonlyArray<ReviewedContent>,
  options: SaveOptions,
): Promise<Array<SavedResource>> {
  return runLibraryTransaction(dependencies, async ({ database, clock }) => {
    // An edition also affects the provisions that it lacks.
    const provisionPaths = await listProvisionPaths(
      database,
      STATUTE_PATHS.filter((statutePath) =>
        contents.some((content) => content.parentPath === statutePath),
      ),
    )
    const storedByPath = await findStoredByPaths(database, [
      ...contents.map((content) => content.path),
      ...provisionPaths,
    ])
    const settledHashes = await findSettledImportHashes(
      database,
      [...storedByPath.values()].map((stored) => stored.id),
    )
    const isEditionPending =
      !options.publish &&
      [...storedByPath.values()].some(
        (stored) => stored.publishedAt && stored.content.provision,
      )
    const planOptions = {
      ...options,
      settledHashes,
      isEditionPending,
      now: clock.now(),
    }

    const plan: SavePlan = {
      resourcesByPath: new Map(storedByPath),
      editions: [],
      recordsByHash: new Map(),
    }
    const plannedResources = contents.map((content) => {
      const planned = planResource(plan, content, planOptions)
      plan.resourcesByPath.set(content.path, planned)
      return planned
    })
    for (const statutePath of STATUTE_PATHS) {
      const editions = plan.editions.filter((edition) =>
        edition.content.path.startsWith(`${statutePath}/`),
      )
      if (editions.length === 0) continue
      for (const provision of await mergeStatuteEditions(
        database,
        statutePath,
        editions,
        plan.resourcesByPath,
      )) {
        plan.resourcesByPath.set(provision.content.path, provision)
      }
    }

    const changedResources = [...plan.resourcesByPath.values()].filter(
      (planned) => isChanged(storedByPath.get(planned.content.path), planned),
    )
    await writeResources({ database, clock }, changedResources)
    await saveEditions(
      { database, clock },
      plan.editions,
      [...plan.resourcesByPath.values()].map(({ id }) => id),
    )
    const records = [...plan.recordsByHash.values()]
    await upsertImportRecords(database, records)

    const changesById = new Map<string, SavedResource['change']>([
      ...changedResources.map(
        ({ id, revision }) =>
          [id, revision === 0 ? 'created' : 'updated'] as const,
      ),
      ...records
        .filter((record) => record.pendingContent)
        .map(({ resourceId }) => [resourceId, 'pending'] as const),
    ])
    return plannedResources.map(({ id, content: { path }, publishedAt }) => ({
      id,
      path,
      change: changesById.get(id) ?? 'unchanged',
      isPublished: publishedAt !== null,
      wasPublished: hasPublishedText(storedByPath.get(path)),
    }))
  })
}

export async function deleteResources(
  dependencies: LibraryDependencies,
  paths: ReadonlyArray<string>,
): Promise<void> {
  await runLibraryTransaction(dependencies, async ({ database, clock }) => {
    const storedResources = [
      ...(await findStoredByPaths(database, paths)).values(),
    ]
    // Unpublishing first corrects the statuses and counts of linked resources.
    await writeResources(
      { database, clock },
      storedResources.map((stored) => ({ ...stored, publishedAt: null })),
    )
    await deleteResourceRows(
      database,
      storedResources.map((stored) => stored.id),
    )
  })
}
