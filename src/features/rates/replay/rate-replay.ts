import pMap from 'p-map'
import { shiftDate } from '@kardhara/core/format/dates.ts'
import { goodsTableKind } from '../goods/goods-table-kind.ts'
import { serviceTableKind } from '../services/service-table-kind.ts'
import { scheduleInstructions } from './instruction-schedule.ts'
import { UNKNOWN_SCOPE } from './replay-types.ts'
import { replayTable } from './table-replay.ts'
import { selectEarliestEnding } from './version-periods.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateInstrument } from '../rate-instrument.ts'
import type {
  ReplayInput,
  ReplayResult,
  UnappliedInstruction,
  UnreadNotification,
} from './replay-types.ts'
import type { TableLifetime } from './version-periods.ts'

const NO_OTHER_INPUT = { drafts: [], unreadNotifications: [], settlements: [] }

/** Derives the versions of every table, or only those of `principalPaths`. The order of the input does not matter. */
export async function replayInstruments(
  rawInput: ReplayInput,
  principalPaths?: ReadonlyArray<string>,
): Promise<ReplayResult> {
  const input = addMissingPredecessors(resolveTwins(rawInput))
  const results = await pMap(
    input.published
      .filter(({ path }) => principalPaths?.includes(path) ?? true)
      .sort((a, b) => a.path.localeCompare(b.path)),
    (instrument) => replayPrincipal(instrument, input),
    { concurrency: 1 },
  )
  const draftTables = await pMap(input.drafts, describeDraftTable)
  return {
    versions: results.flatMap(({ versions }) => versions),
    unapplied: [
      ...results.flatMap(({ unapplied }) => unapplied),
      ...draftTables.flat(),
      ...listUntargetedNotifications(input),
    ],
  }
}

async function replayPrincipal(
  principal: RateInstrument,
  input: ReplayInput,
): Promise<ReplayResult> {
  if (!principal.table) return { versions: [], unapplied: [] }
  const lifetime = getLifetime(principal, input)
  const instruments = [...input.published, ...input.drafts]
  if (principal.tableKind === 'goods') {
    const amendments = instruments.filter((each) => each.tableKind === 'goods')
    return replayTable(
      goodsTableKind,
      principal.table,
      lifetime,
      scheduleInstructions(principal, amendments, input),
    )
  }
  const amendments = instruments.filter((each) => each.tableKind === 'services')
  return replayTable(
    serviceTableKind,
    principal.table,
    lifetime,
    scheduleInstructions(principal, amendments, input),
  )
}

function getLifetime(
  { path, effectiveFrom, validUntil }: RateInstrument,
  { published }: ReplayInput,
): TableLifetime {
  const supersessions = published
    .filter(({ supersededPaths }) => supersededPaths.includes(path))
    .map((successor) => ({
      effectiveTo: shiftDate(successor.effectiveFrom, -1),
      endedByPath: successor.path,
    }))
  const ending = selectEarliestEnding([
    ...supersessions,
    { effectiveTo: validUntil, endedByPath: null },
  ])
  return { principalPath: path, effectiveFrom, ...ending }
}

/** Returns the Central Tax notification that an Integrated Tax one stands in for, or else `path` itself. */
function getCentralPath(path: string): string {
  return path.replace('/integrated-tax-rate/', '/central-tax-rate/')
}

/** An Integrated Tax twin counts only while its Central Tax notification is not published. */
function resolveTwins(input: ReplayInput): ReplayInput {
  const publishedPaths = new Set(input.published.map(({ path }) => path))
  const coveredPaths = new Set([...publishedPaths].map(getCentralPath))
  const isUncovered = ({ path }: { path: string }) =>
    !coveredPaths.has(getCentralPath(path))
  return {
    ...input,
    published: input.published.filter(
      ({ path }) =>
        path === getCentralPath(path) ||
        !publishedPaths.has(getCentralPath(path)),
    ),
    drafts: input.drafts.filter(isUncovered),
    unreadNotifications: input.unreadNotifications
      .filter(isUncovered)
      .filter(({ path }) => !input.drafts.some((draft) => draft.path === path)),
  }
}

/** Adds the notifications that a closing note names as the previous amendment, but that the library lacks. */
function addMissingPredecessors(input: ReplayInput): ReplayInput {
  const knownPaths = new Set(
    [...input.published, ...input.drafts, ...input.unreadNotifications].map(
      ({ path }) => getCentralPath(path),
    ),
  )
  const predecessors = new Map<string, UnreadNotification>()
  for (const { previousAmendmentPath: path, instructions } of input.published) {
    const targetPaths = instructions.map(({ targetPath }) => targetPath)
    if (
      !path ||
      knownPaths.has(getCentralPath(path)) ||
      targetPaths.length === 0
    )
      continue
    // Only its year is known, so the doubt starts with that year.
    const issuedOn = `${path.split('/').at(-2)}-01-01`
    targetPaths.push(...(predecessors.get(path)?.targetPaths ?? []))
    predecessors.set(path, { path, issuedOn, targetPaths, reason: 'not_held' })
  }
  return {
    ...input,
    unreadNotifications: [
      ...input.unreadNotifications,
      ...predecessors.values(),
    ],
  }
}

async function describeDraftTable(
  draft: RateInstrument,
): Promise<Array<UnappliedInstruction>> {
  if (!draft.table) return []
  const { versions } = await replayPrincipal(draft, {
    ...NO_OTHER_INPUT,
    published: [draft],
  })
  const codes = [...new Set(versions.flatMap((version) => version.codes))]
  return [
    {
      ...describeNotification(draft.path, draft.effectiveFrom, 'draft'),
      effectiveTo: draft.validUntil,
      kind: versions[0]?.kind ?? null,
      scope:
        draft.tableFaults.length > 0
          ? UNKNOWN_SCOPE
          : { schedule: null, serials: [], codes },
    },
  ]
}

/** A listed rate notification whose subject names no target may set a rate for anything. */
function listUntargetedNotifications({
  published,
  unreadNotifications,
  settlements,
}: ReplayInput): Array<UnappliedInstruction> {
  return unreadNotifications
    .filter(({ path }) =>
      settlements.every(({ sourcePath }) => sourcePath !== path),
    )
    .filter(
      ({ targetPaths, reason }) =>
        targetPaths.length === 0 && reason === 'not_held',
    )
    .filter(({ issuedOn }) =>
      published.some((each) => each.table && each.issuedOn <= issuedOn),
    )
    .map(({ path, issuedOn, reason }) =>
      describeNotification(path, issuedOn, reason),
    )
}

/** Describes a whole notification that may change any rate from `effectiveFrom`. */
export function describeNotification<TReason extends string>(
  path: string,
  effectiveFrom: IsoDate,
  reason: TReason,
): UnappliedInstruction<TReason> {
  return {
    sourcePath: path,
    targetPath: path,
    clause: '',
    text: '',
    reason,
    cause: null,
    kind: null,
    scope: UNKNOWN_SCOPE,
    effectiveFrom,
    effectiveTo: null,
  }
}
