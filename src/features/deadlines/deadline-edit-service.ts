import { isDeepStrictEqual } from 'node:util'
import { createDeadlineError } from '@kardhara/core/deadlines/deadline-errors.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { announceUpdate } from '#/features/library/update-service.ts'
import { convertRows } from './deadline-service.ts'
import {
  findDeadlineRow,
  insertDeadlines,
  listDeadlineChanges,
  pickContent,
  updateDeadlineRow,
} from './deadline-store.ts'
import { describeUpdate } from './deadline-updates.ts'
import type {
  DeadlineFields,
  DeadlineRevision,
} from '@kardhara/core/deadlines/deadline-inputs.ts'
import type {
  DeadlineContent,
  ExtensionContent,
} from '@kardhara/core/deadlines/deadline.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Database } from '#/db/database.ts'
import type { DeadlineDependencies } from './deadline-service.ts'
import type { DeadlineChange, DeadlineRow } from './deadline-store.ts'

export interface EditContext extends DeadlineDependencies {
  editorId: string
}

function createNotFoundError(id: string) {
  return createCommonError(
    'notFound',
    `Deadline ${id}, or the part of it that the call names, does not exist.`,
  )
}

function createConflictError({ id, revision }: DeadlineRevision) {
  return createDeadlineError(
    'editConflict',
    `Deadline ${id} has changed since revision ${revision}.`,
  )
}

function assertLaterDate(extension: ExtensionContent, dueOn: IsoDate): void {
  if (extension.dueOn > dueOn) return
  throw createDeadlineError(
    'extensionNotLater',
    `The extension's dueOn ${extension.dueOn} must be after ${dueOn}.`,
    {
      date: formatDate(dueOn),
    },
  )
}

export async function getDeadlineForEditor(database: Database, id: string) {
  const row = await findDeadlineRow(database, id)
  const [deadline] = await convertRows(database, row ? [row] : [])
  if (!deadline) throw createNotFoundError(id)
  return { deadline, changes: await listDeadlineChanges(database, id) }
}

export function createDeadline(
  { database, clock, editorId }: EditContext,
  fields: DeadlineFields,
): Promise<DeadlineRevision> {
  return database.transaction(async (transaction) => {
    const content = { ...fields, extensions: [], isRemoved: false }
    const [row] = await insertDeadlines(transaction, [content], {
      action: 'created',
      editorId,
      createdAt: clock.now(),
    })
    if (!row)
      throw new Error(
        'Inserting a deadline without an occurrenceKey returned no row.',
      )
    const update = describeUpdate(undefined, row)
    if (update) await announceUpdate(transaction, update)
    return { id: row.id, revision: row.revision }
  })
}

/** Applies `getChanges` to the revision that the editor saw, records it and announces it, in one transaction. */
function changeDeadline(
  { database, clock, editorId }: EditContext,
  seen: DeadlineRevision,
  action: DeadlineChange['action'],
  getChanges: (current: DeadlineRow) => Partial<DeadlineContent>,
): Promise<DeadlineRevision> {
  return database.transaction(async (transaction) => {
    const current = await findDeadlineRow(transaction, seen.id)
    if (!current) throw createNotFoundError(seen.id)
    if (current.revision !== seen.revision) throw createConflictError(seen)
    const content = { ...pickContent(current), ...getChanges(current) }
    if (isDeepStrictEqual(content, pickContent(current)))
      return { id: current.id, revision: current.revision }
    for (const extension of content.extensions)
      assertLaterDate(extension, content.originalDueOn)

    const row = await updateDeadlineRow(transaction, seen, content, {
      action,
      editorId,
      createdAt: clock.now(),
    })
    if (!row) throw createConflictError(seen)
    const update = describeUpdate(current, row)
    if (update) await announceUpdate(transaction, update)
    return { id: row.id, revision: row.revision }
  })
}

export function updateDeadline(
  context: EditContext,
  input: DeadlineRevision & { fields: DeadlineFields },
) {
  return changeDeadline(context, input, 'edited', () => input.fields)
}

export function extendDeadline(
  context: EditContext,
  input: DeadlineRevision & { extension: ExtensionContent },
) {
  return changeDeadline(context, input, 'extended', ({ dueOn, extensions }) => {
    assertLaterDate(input.extension, dueOn)
    return { extensions: [...extensions, input.extension] }
  })
}

export function removeExtension(
  context: EditContext,
  input: DeadlineRevision & { extensionIndex: number },
) {
  return changeDeadline(
    context,
    input,
    'extension_removed',
    ({ extensions }) => {
      if (input.extensionIndex >= extensions.length)
        throw createNotFoundError(input.id)
      return { extensions: extensions.toSpliced(input.extensionIndex, 1) }
    },
  )
}

export function removeDeadline(context: EditContext, input: DeadlineRevision) {
  return changeDeadline(context, input, 'removed', () => ({ isRemoved: true }))
}

export async function restoreDeadline(
  context: EditContext,
  input: DeadlineRevision & { restoredRevision: number },
) {
  const changes = await listDeadlineChanges(context.database, input.id)
  const change = changes.find(
    ({ revision }) => revision === input.restoredRevision,
  )
  if (!change) throw createNotFoundError(input.id)
  return changeDeadline(context, input, 'restored', () => change.content)
}
