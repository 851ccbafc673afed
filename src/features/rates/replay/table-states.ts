import { isDeepStrictEqual } from 'node:util'
import { getEntryKey } from '../entry-comparison.ts'
import { EditMismatchError } from '../table-kind.ts'
import type { TableEntry, TableKind } from '../table-kind.ts'
import type { ScheduledInstruction } from './replay-types.ts'

/** A table after one notification's instructions. */
export interface TableState<TTable, TEdit> {
  sourcePath: string
  instructions: Array<ScheduledInstruction<TEdit>>
  table: TTable
  entriesByKey: Map<string, TableEntry>
  /** The entries that this notification added, changed or removed. */
  changedKeys: Set<string>
  /** The instructions that were not applied, each with what did not match. */
  failures: Map<ScheduledInstruction<TEdit>, string | null>
}

export function createInitialState<TTable, TEdit>(
  kind: TableKind<TTable, TEdit>,
  sourcePath: string,
  table: TTable,
): TableState<TTable, TEdit> {
  const entriesByKey = new Map(
    kind.listEntries(table).map((entry) => [getEntryKey(entry), entry]),
  )
  const changedKeys = new Set(entriesByKey.keys())
  return {
    sourcePath,
    instructions: [],
    table,
    entriesByKey,
    changedKeys,
    failures: new Map(),
  }
}

/** Applies one notification's `instructions`, each entirely or not at all. */
export function advanceState<TTable, TEdit>(
  kind: TableKind<TTable, TEdit>,
  previous: TableState<TTable, TEdit>,
  sourcePath: string,
  instructions: Array<ScheduledInstruction<TEdit>>,
): TableState<TTable, TEdit> {
  const failures: TableState<TTable, TEdit>['failures'] = new Map()
  let { table } = previous
  for (const instruction of instructions) {
    const { settlement, edits } = instruction
    try {
      if (settlement)
        table = settlement.restatements.reduce(kind.restateEntry, table)
      else if (edits) table = edits.reduce(kind.applyEdit, table)
      else failures.set(instruction, null)
    } catch (error) {
      if (!(error instanceof EditMismatchError)) throw error
      failures.set(instruction, error.message)
    }
  }

  const { entriesByKey } = createInitialState(kind, sourcePath, table)
  const changedKeys = new Set(
    [...entriesByKey.keys(), ...previous.entriesByKey.keys()].filter(
      (key) =>
        !isDeepStrictEqual(
          previous.entriesByKey.get(key),
          entriesByKey.get(key),
        ),
    ),
  )
  return {
    sourcePath,
    instructions,
    table,
    entriesByKey,
    changedKeys,
    failures,
  }
}
