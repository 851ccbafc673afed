import { setImmediate } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { advanceState, createInitialState } from './table-states.ts'
import { buildVersions } from './version-periods.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { TableEntry, TableKind } from '../table-kind.ts'
import type {
  ReplayResult,
  ScheduledInstruction,
  UnappliedInstruction,
} from './replay-types.ts'
import type { TableState } from './table-states.ts'
import type { EntryRevision, TableLifetime } from './version-periods.ts'

/**
 * Replays `instructions`, given in order of issue, on a principal table. The
 * table of a day is the result of all the instructions that have started by then,
 * so a back-dated one changes the past and a post-dated one waits.
 */
export async function replayTable<TTable, TEdit>(
  kind: TableKind<TTable, TEdit>,
  table: TTable,
  lifetime: TableLifetime,
  instructions: ReadonlyArray<ScheduledInstruction<TEdit>>,
): Promise<ReplayResult> {
  const initialState = createInitialState(kind, lifetime.principalPath, table)
  const revisionsByKey = new Map<string, Array<EntryRevision>>()
  const unapplied = new Map<ScheduledInstruction<TEdit>, UnappliedInstruction>()
  let states: Array<TableState<TTable, TEdit>> = []

  for (const date of listChangeDates(lifetime, instructions)) {
    // A whole replay takes seconds, during which the server must keep answering.
    await setImmediate()
    const started = instructions.filter(
      ({ effectiveFrom }) => effectiveFrom <= date,
    )
    const previousStates = states
    states = buildStates(kind, initialState, started, previousStates)
    const { entriesByKey } = states.at(-1) ?? initialState
    const recomputedStates = [...states, ...previousStates].filter(
      (state) => !states.includes(state) || !previousStates.includes(state),
    )

    for (const key of new Set(
      recomputedStates.flatMap((state) => [...state.changedKeys]),
    )) {
      const revisions = revisionsByKey.get(key) ?? []
      const entry = entriesByKey.get(key)
      if (isDeepStrictEqual(revisions.at(-1)?.entry, entry)) continue
      const sourcePaths = listSourcePaths(states, key, date)
      const revision = {
        date,
        entry,
        sourcePath: sourcePaths.at(-1) ?? lifetime.principalPath,
        firstSourcePath: sourcePaths[0] ?? lifetime.principalPath,
      }
      revisionsByKey.set(key, [...revisions, revision])
    }
    for (const [instruction, cause] of states.flatMap((state) => [
      ...state.failures,
    ])) {
      if (unapplied.has(instruction)) continue
      const entries = [...entriesByKey.values()]
      const period = { effectiveFrom: date, effectiveTo: lifetime.effectiveTo }
      unapplied.set(instruction, {
        ...describeFailure(instruction, entries),
        ...period,
        cause,
      })
    }
  }

  return {
    versions: [...revisionsByKey.values()].flatMap((revisions) =>
      buildVersions(revisions, lifetime),
    ),
    unapplied: [...unapplied.values()],
  }
}

function listChangeDates(
  { effectiveFrom, effectiveTo }: TableLifetime,
  instructions: ReadonlyArray<{ effectiveFrom: IsoDate }>,
): Array<IsoDate> {
  return [
    ...new Set([
      effectiveFrom,
      ...instructions.map((each) => each.effectiveFrom),
    ]),
  ]
    .filter((date) => date >= effectiveFrom && date <= (effectiveTo ?? date))
    .sort()
}

/** Returns the state after each notification, reusing the leading `cachedStates` that still hold. */
function buildStates<TTable, TEdit>(
  kind: TableKind<TTable, TEdit>,
  initialState: TableState<TTable, TEdit>,
  instructions: Array<ScheduledInstruction<TEdit>>,
  cachedStates: Array<TableState<TTable, TEdit>>,
): Array<TableState<TTable, TEdit>> {
  const states = [initialState]
  for (const sourcePath of new Set(
    instructions.map((each) => each.sourcePath),
  )) {
    const own = instructions.filter((each) => each.sourcePath === sourcePath)
    const previous = states.at(-1) ?? initialState
    const cached = cachedStates[states.length]
    const isCacheValid =
      cachedStates[states.length - 1] === previous &&
      cached?.sourcePath === sourcePath &&
      cached.instructions.length === own.length
    states.push(
      isCacheValid ? cached : advanceState(kind, previous, sourcePath, own),
    )
  }
  return states
}

/** Of the notifications that changed the entry, those that start on `date` set its new version. */
function listSourcePaths<TTable, TEdit>(
  states: Array<TableState<TTable, TEdit>>,
  key: string,
  date: IsoDate,
): Array<string> {
  const changers = states.filter(({ changedKeys }) => changedKeys.has(key))
  const starters = changers.filter(({ instructions }) =>
    instructions.some(({ effectiveFrom }) => effectiveFrom === date),
  )
  return (starters.length > 0 ? starters : changers.slice(-1)).map(
    ({ sourcePath }) => sourcePath,
  )
}

function describeFailure<TEdit>(
  {
    sourcePath,
    targetPath,
    clause,
    text,
    reason,
    scope,
    edits,
    settlement,
  }: ScheduledInstruction<TEdit>,
  entries: Array<TableEntry>,
): Omit<UnappliedInstruction, 'effectiveFrom' | 'effectiveTo' | 'cause'> {
  // Codes keep the doubt attached to the goods even if their serial is later renumbered.
  const namedCodes = entries
    .filter(
      ({ schedule, serial }) =>
        scope.serials?.includes(serial ?? '') &&
        (scope.schedule ?? schedule) === schedule,
    )
    .flatMap(({ codes }) => codes)
  return {
    sourcePath,
    targetPath,
    clause,
    text,
    reason: edits || settlement ? 'mismatch' : reason,
    settlementId: settlement?.id,
    kind: entries[0]?.kind ?? null,
    scope: { ...scope, codes: [...new Set([...scope.codes, ...namedCodes])] },
  }
}
