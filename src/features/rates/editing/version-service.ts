import { Decimal } from 'decimal.js'
import { parseCitationQuery } from '@kardhara/core/citations/parse-citation-query.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { getCodeKind } from '@kardhara/core/rates/code-coverage.ts'
import { parseVersionCodes } from '@kardhara/core/rates/rate-editor-inputs.ts'
import { createRateEditorError } from '@kardhara/core/rates/rate-errors.ts'
import { runLibraryTransaction } from '#/features/library/resource-write-service.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { announceUpdate } from '#/features/library/update-service.ts'
import { buildResourceUpdate } from '#/features/library/update-summary.ts'
import { getQualifiedKey } from '../entry-comparison.ts'
import { compareEntries } from '../entry-order.ts'
import { buildEntryPath } from '../entry-paths.ts'
import { refreshEntryResources } from '../rate-replay-service.ts'
import { getRateSnapshot, toRateVersion } from '../rate-snapshot-service.ts'
import {
  deleteEditorVersion,
  insertVersions,
  listClashCandidates,
  listEditorVersions,
  updateRateState,
} from '../rate-store.ts'
import { createEntryFilter, selectPage } from '../rate-table-service.ts'
import { findClash } from '../version-overlap.ts'
import type { Page } from '@kardhara/core/library/resource.ts'
import type { VersionFields } from '@kardhara/core/rates/rate-editor-inputs.ts'
import type { EditableRateVersion } from '@kardhara/core/rates/rate-review.ts'
import type { Database } from '#/db/database.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'
import type { StoredVersion } from '../rate-store.ts'

function toEditableVersion(stored: StoredVersion): EditableRateVersion {
  return {
    ...toRateVersion(stored),
    cessPct: stored.cessPct,
    displacedFrom: stored.displacedFrom,
  }
}

/** Lists editors' versions, followed for a `query` by the matching ones that come from notifications. */
export async function listRateVersions(
  database: Database,
  { query, page }: { query: string; page: number },
): Promise<Page<EditableRateVersion>> {
  const ownVersions = (await listEditorVersions(database)).map(
    toEditableVersion,
  )
  const derivedVersions = (
    query ? (await getRateSnapshot(database)).versions : []
  )
    .filter(({ origin }) => origin !== 'editor')
    .map((version) => ({ ...version, cessPct: null, displacedFrom: null }))
  const versions = [ownVersions, derivedVersions].flatMap((group) =>
    group
      .filter(createEntryFilter(query))
      .sort(
        (a, b) =>
          b.effectiveFrom.localeCompare(a.effectiveFrom) ||
          compareEntries(a, b),
      ),
  )
  return selectPage(versions, page)
}

export async function getRateVersion(
  database: Database,
  id: string,
): Promise<EditableRateVersion> {
  const stored = (await listEditorVersions(database)).find(
    (version) => version.id === id,
  )
  if (!stored)
    throw createCommonError(
      'notFound',
      `No editor's rate version has id ${id}.`,
    )
  return toEditableVersion(stored)
}

/** Adds a version, or replaces the one with `id`. Every save issues a new id, so a stale form cannot overwrite a later change. */
export function saveRateVersion(
  dependencies: LibraryDependencies,
  { id, fields }: { id?: string; fields: VersionFields },
): Promise<EditableRateVersion> {
  // The library lock serialises writers, for the overlaps that the exclusion constraint cannot express.
  return runLibraryTransaction(dependencies, async ({ database, clock }) => {
    const version = await buildVersion(database, fields)
    const replaced = id ? await removeVersion(database, id) : undefined
    const clash = findClash(
      version,
      await listClashCandidates(database, version),
    )
    if (clash) throw createOverlapError(clash)
    await insertVersions(database, [version])
    await publishChange({ database, clock }, version, replaced)
    return toEditableVersion(version)
  })
}

export function deleteRateVersion(
  dependencies: LibraryDependencies,
  id: string,
): Promise<void> {
  return runLibraryTransaction(dependencies, async ({ database, clock }) => {
    const version = await removeVersion(database, id)
    await publishChange({ database, clock }, version, version)
  })
}

async function removeVersion(
  database: Database,
  id: string,
): Promise<StoredVersion> {
  const version = await deleteEditorVersion(database, id)
  if (!version)
    throw createRateEditorError(
      'versionChanged',
      `Rate version ${id} was changed or deleted.`,
    )
  return version
}

async function publishChange(
  dependencies: LibraryDependencies,
  version: StoredVersion,
  replaced: StoredVersion | undefined,
): Promise<void> {
  const { database } = dependencies
  const entryPath = buildEntryPath(version)
  await updateRateState(database, {})
  await refreshEntryResources(dependencies, [
    entryPath,
    buildEntryPath(replaced ?? version),
  ])
  // An entry loses its page with its last version, and the update then opens the notification.
  const targets = await findSummariesByPaths(database, [
    entryPath,
    version.sourcePath,
  ])
  const target = targets.find(({ path }) => path === entryPath) ?? targets[0]
  if (target)
    await announceUpdate(database, {
      ...buildResourceUpdate({
        resource: target,
        kind: replaced ? 'changed' : 'added',
      }),
      topic: 'rates',
    })
}

async function buildVersion(
  database: Database,
  fields: VersionFields,
): Promise<StoredVersion> {
  const coverage = parseVersionCodes(fields)
  if (!coverage)
    throw createCommonError(
      'invalidInput',
      `codeText "${fields.codeText}" is not a code.`,
    )
  const sourcePath = await resolveNotification(database, fields.notification)
  const version = {
    ...coverage,
    id: crypto.randomUUID(),
    origin: 'editor' as const,
    kind: getCodeKind(coverage.codes[0] ?? ''),
    levy: 'gst' as const,
    principalPath: fields.principalNotification
      ? await resolveNotification(database, fields.principalNotification)
      : sourcePath,
    schedule: fields.schedule || null,
    serial: fields.serial || null,
    item: fields.item || null,
    optionIndex: 0,
    codeText: fields.serial ? fields.codeText : coverage.codes.join(),
    description: fields.description,
    condition: fields.condition || null,
    notes: [],
    treatment: fields.treatment,
    ratePct:
      fields.treatment === 'taxable'
        ? new Decimal(fields.ratePct).toString()
        : null,
    rateText: null,
    cessPct: fields.cessPct ? new Decimal(fields.cessPct).toString() : null,
    effectiveFrom: fields.effectiveFrom,
    effectiveTo: fields.effectiveTo || null,
    displacedFrom: null,
    sourcePath,
    endedByPath: null,
  }
  return { ...version, overlapKey: getQualifiedKey(version) }
}

/** Returns the path of the published notification that `citation` names. A bare number means Central Tax (Rate). */
async function resolveNotification(
  database: Database,
  citation: string,
): Promise<string> {
  const paths =
    parseCitationQuery(citation)?.candidates.map(({ path }) => path) ?? []
  const [notification] = await findSummariesByPaths(
    database,
    paths.filter(
      (path) => paths.length === 1 || path.includes('/central-tax-rate/'),
    ),
  )
  if (notification?.type === 'notification') return notification.path
  throw createRateEditorError(
    'unknownNotification',
    `"${citation}" names no published notification.`,
    { citation },
  )
}

function createOverlapError({
  codeText,
  effectiveFrom,
  effectiveTo,
}: StoredVersion) {
  return createRateEditorError(
    effectiveTo ? 'overlap' : 'overlapOpenEnded',
    `The version overlaps that of ${codeText} from ${effectiveFrom} to ${effectiveTo ?? 'no end date'}.`,
    {
      code: codeText,
      from: formatDate(effectiveFrom),
      to: effectiveTo ? formatDate(effectiveTo) : '',
    },
  )
}
