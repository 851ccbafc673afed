import { Decimal } from 'decimal.js'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { MAX_RESTATEMENT_COUNT } from '@kardhara/core/rates/rate-editor-inputs.ts'
import { createRateEditorError } from '@kardhara/core/rates/rate-errors.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { runLibraryTransaction } from '#/features/library/resource-write-service.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { announceUpdate } from '#/features/library/update-service.ts'
import { buildResourceUpdate } from '#/features/library/update-summary.ts'
import {
  deleteSettlement,
  listSettlements,
  replaceSettlement,
} from '../instrument-store.ts'
import { createReference } from '../notification-labels.ts'
import { loadReplayInput } from '../rate-replay-service.ts'
import { getRateSnapshot } from '../rate-snapshot-service.ts'
import { requestReplay } from '../replay-request-service.ts'
import { replayInstruments } from '../replay/rate-replay.ts'
import { isSameInstruction } from '../replay/replay-types.ts'
import type {
  RestatementFields,
  SettlementFields,
} from '@kardhara/core/rates/rate-editor-inputs.ts'
import type {
  EntryRestatement,
  InstructionKey,
  InstructionReview,
} from '@kardhara/core/rates/rate-review.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { Database } from '#/db/database.ts'
import type { LibraryDependencies } from '#/features/library/resource-write-service.ts'

type ReviewFacts = InstructionKey &
  Pick<InstructionReview, 'text' | 'effectiveFrom'> &
  Partial<InstructionReview>

export function toInstructionReview({
  sourcePath,
  targetPath,
  clause,
  text,
  effectiveFrom,
  reason = null,
  cause = null,
  restatements = [],
}: ReviewFacts): InstructionReview {
  const key = { sourcePath, targetPath, clause }
  return {
    key,
    source: createReference(sourcePath),
    target: createReference(targetPath),
    text,
    effectiveFrom,
    reason,
    cause,
    restatements,
  }
}

/** Lists the instructions that wait for an editor, then the settled ones. A draft waits in the queue instead. */
export async function listInstructionReviews(
  database: Database,
): Promise<Array<InstructionReview>> {
  const settlements = await listSettlements(database)
  const waiting = (await getRateSnapshot(database)).unapplied
    .filter((change) => change.reason !== 'awaiting_replay')
    .filter(
      (instruction) =>
        instruction.reason !== 'draft' &&
        // The snapshot lags a new settlement until the replay job has run.
        settlements.every(
          (settlement) =>
            !isSameInstruction(settlement, instruction) ||
            settlement.id === instruction.settlementId,
        ),
    )
  const settled = settlements.filter(
    (settlement) =>
      !waiting.some((each) => isSameInstruction(each, settlement)),
  )
  return [...waiting, ...settled].map(toInstructionReview)
}

/** Returns the review with the present wording of the entries that it names, for the editor to start from. */
export async function getInstructionReview(
  database: Database,
  key: InstructionKey,
) {
  const review = (await listInstructionReviews(database)).find((each) =>
    isSameInstruction(each.key, key),
  )
  if (!review)
    throw createCommonError(
      'notFound',
      `Clause "${key.clause}" of ${key.sourcePath} is not under review.`,
    )
  const { versions, unapplied } = await getRateSnapshot(database)
  const scope = unapplied.find((each) => isSameInstruction(each, key))?.scope
  const namedEntries = versions
    .filter(
      (version) =>
        version.principalPath === key.targetPath &&
        isInEffect(version, review.effectiveFrom),
    )
    .filter(
      ({ schedule, serial }) =>
        scope?.serials?.includes(serial ?? '') &&
        (scope.schedule ?? schedule) === schedule,
    )
  return {
    ...review,
    namedEntries: namedEntries
      .filter(({ optionIndex }) => optionIndex === 0)
      .slice(0, MAX_RESTATEMENT_COUNT)
      .map((version) => restateUnchanged(version, namedEntries)),
  }
}

/** Stores an editor's reading of an instruction, provided that it applies to the table. */
export function settleInstruction(
  dependencies: LibraryDependencies,
  key: InstructionKey,
  fields: SettlementFields,
): Promise<void> {
  return runLibraryTransaction(dependencies, async ({ database }) => {
    const { text, effectiveFrom } = await getInstructionReview(database, key)
    const restatements = fields.restatements.map(toRestatement)
    await replaceSettlement(database, {
      ...key,
      text,
      effectiveFrom: fields.effectiveFrom,
      restatements,
    })

    const { versions, unapplied } = await replayInstruments(
      await loadReplayInput(database),
      [key.targetPath],
    )
    const hasNoTable = versions.length === 0 && restatements.length > 0
    const cause = hasNoTable
      ? 'The notification names no table to change.'
      : unapplied.find((each) => isSameInstruction(each, key))?.cause
    if (cause)
      throw createRateEditorError('restatementMismatch', cause, { cause })

    await requestReplay(
      database,
      [effectiveFrom, fields.effectiveFrom].map((date) => ({
        path: key.sourcePath,
        effectiveFrom: date,
      })),
    )
    const [principal] = await findSummariesByPaths(database, [key.targetPath])
    if (principal && restatements.length > 0) {
      await announceUpdate(database, {
        ...buildResourceUpdate({ resource: principal, kind: 'changed' }),
        topic: 'rates',
      })
    }
  })
}

export function reopenInstruction(
  dependencies: LibraryDependencies,
  key: InstructionKey,
): Promise<void> {
  return runLibraryTransaction(dependencies, async ({ database }) => {
    await requestReplay(database, await deleteSettlement(database, key))
  })
}

function toRestatement({
  action,
  schedule,
  serial,
  item,
  ...cells
}: RestatementFields): EntryRestatement {
  return {
    schedule: schedule || null,
    serial,
    item: item || null,
    cells: action === 'omit' ? null : cells,
  }
}

function restateUnchanged(
  version: RateVersion,
  siblings: Array<RateVersion>,
): EntryRestatement {
  const { kind, schedule, serial, item, codeText, description, condition } =
    version
  const options = siblings.filter(
    (each) => each.serial === serial && each.item === item,
  )
  return {
    schedule,
    serial: serial ?? '',
    item,
    cells: {
      codeText,
      description,
      printedRate: schedule ? '' : options.map(formatPrintedRate).join(' or '),
      // The conditions of goods are derived from other cells.
      condition: kind === 'sac' ? (condition ?? '') : '',
    },
  }
}

function formatPrintedRate({
  treatment,
  rateText,
  ratePct,
}: RateVersion): string {
  if (treatment === 'exempt') return 'Nil'
  return (
    rateText ??
    (ratePct === null ? '' : new Decimal(ratePct).dividedBy(2).toString())
  )
}
