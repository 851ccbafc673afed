import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { acquireTransactionLock } from '#/db/database.ts'
import { enqueueJob } from '#/db/job-queue.ts'
import { requestReplayForPaths } from '#/features/rates/replay-request-service.ts'
import { isInAppealCycle } from './appeal-store.ts'
import { normalizeContent } from './content-normalization.ts'
import { upsertResources } from './content-store.ts'
import { rebuildRelatedResources } from './related-store.ts'
import { refreshStatuses } from './status-service.ts'
import { listStatusTargetIds } from './status-store.ts'
import { hashValue } from './stored-resource.ts'
import { renewLibraryVersion } from './version-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { StoredResource } from './stored-resource.ts'

export type LibraryDependencies = Pick<Dependencies, 'database' | 'clock'>

/** Writers take turns, because one resource's status and tabs depend on the links of others. Readers never wait. */
export function runLibraryTransaction<
  TDependencies extends LibraryDependencies,
  TResult,
>(
  dependencies: TDependencies,
  action: (transactionDependencies: TDependencies) => Promise<TResult>,
): Promise<TResult> {
  return dependencies.database.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, 'library')
    return action({ ...dependencies, database: transaction })
  })
}

/** Writes resources as given and updates all that derives from them. Call it inside `runLibraryTransaction`. */
export async function writeResources(
  { database, clock }: LibraryDependencies,
  storedResources: Array<StoredResource>,
): Promise<void> {
  if (storedResources.length === 0) return
  const ids = storedResources.map((stored) => stored.id)
  const formerTargetIds = await listStatusTargetIds(database, ids)

  const revisedResources = storedResources.map((stored) => {
    const content = normalizeContent(stored.content)
    return {
      ...stored,
      content,
      contentHash: hashValue(content),
      revision: stored.revision + 1,
    }
  })
  await upsertResources(database, revisedResources, clock.now())

  for (const { content } of storedResources) {
    if (
      content.caseDetail?.appealedFrom.length &&
      (await isInAppealCycle(database, content.path))
    ) {
      throw createEditorialError(
        'appealCycle',
        `${content.path} would be an appeal from itself.`,
      )
    }
  }

  const targetIds = await listStatusTargetIds(database, ids)
  await refreshStatuses({ database, clock }, [
    ...ids,
    ...formerTargetIds,
    ...targetIds,
  ])
  await rebuildRelatedResources(database, ids)
  await renewLibraryVersion(database)
  await enqueueJob(database, 'search.index', {}, { jobKey: 'search.index' })
  await requestReplayForPaths(
    database,
    storedResources
      .map(({ content }) => content)
      .filter(
        ({ type, series }) =>
          type === 'notification' && series?.endsWith('-rate'),
      )
      .map(({ path }) => path),
  )
}
