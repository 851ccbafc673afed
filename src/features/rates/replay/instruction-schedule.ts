import { compareNaturally } from '../entry-order.ts'
import { UNKNOWN_SCOPE, isSameInstruction } from './replay-types.ts'
import type { InstrumentHeader, RateInstrument } from '../rate-instrument.ts'
import type { InstructionScope, RateInstruction } from '../table-kind.ts'
import type { ReplayInput, ScheduledInstruction } from './replay-types.ts'

type Amendment<TEdit> = InstrumentHeader & {
  instructions: Array<RateInstruction<TEdit>>
}

/** Lists every instruction that bears on `principal`, applicable or not, in order of issue. */
export function scheduleInstructions<TEdit>(
  principal: RateInstrument,
  amendments: ReadonlyArray<Amendment<TEdit>>,
  input: ReplayInput,
): Array<ScheduledInstruction<TEdit>> {
  const draftPaths = new Set(input.drafts.map(({ path }) => path))
  const direct = amendments
    .filter((amendment) => !isSupersededBeforeStart(amendment, input.published))
    .flatMap((amendment) => {
      const isDraft = draftPaths.has(amendment.path)
      return amendment.instructions
        .filter(({ targetPath }) => targetPath === principal.path)
        .map((instruction): ScheduledInstruction<TEdit> => ({
          ...instruction,
          sourcePath: amendment.path,
          issuedOn: amendment.issuedOn,
          effectiveFrom:
            instruction.effectiveFrom ?? getStartDate(amendment, input),
          edits: isDraft ? null : instruction.edits,
          reason: isDraft ? 'draft' : 'unread',
        }))
    })

  return [
    ...listTableFaults(principal),
    ...direct,
    ...listIndirectChanges(principal, direct, input),
  ]
    .map((instruction) => applySettlement(instruction, input))
    .sort((a, b) =>
      compareNaturally(
        `${a.issuedOn} ${a.sourcePath}`,
        `${b.issuedOn} ${b.sourcePath}`,
      ),
    )
}

function getStartDate(
  { correctedPath, effectiveFrom }: InstrumentHeader,
  { published }: ReplayInput,
) {
  return (
    published.find(({ path }) => path === correctedPath)?.effectiveFrom ??
    effectiveFrom
  )
}

function isSupersededBeforeStart(
  amendment: InstrumentHeader,
  published: ReadonlyArray<InstrumentHeader>,
): boolean {
  return published.some(
    ({ supersededPaths, effectiveFrom }) =>
      supersededPaths.includes(amendment.path) &&
      effectiveFrom <= amendment.effectiveFrom,
  )
}

function applySettlement<TEdit>(
  instruction: ScheduledInstruction<TEdit>,
  { settlements }: ReplayInput,
): ScheduledInstruction<TEdit> {
  const settlement = settlements.find((each) =>
    isSameInstruction(each, instruction),
  )
  return settlement && instruction.reason !== 'draft'
    ? { ...instruction, settlement, effectiveFrom: settlement.effectiveFrom }
    : instruction
}

/** A table published despite its faults may lack entries, until an editor supplies them. */
function listTableFaults({
  path,
  issuedOn,
  tableFaults,
}: RateInstrument): Array<ScheduledInstruction<never>> {
  if (tableFaults.length === 0) return []
  const instruction = createUnreadInstruction(
    { path, issuedOn },
    path,
    UNKNOWN_SCOPE,
  )
  return [{ ...instruction, text: tableFaults.join('\n') }]
}

/** Lists the notifications that change the table, or one of its amendments, in a way that has no typed edit. */
function listIndirectChanges<TEdit>(
  principal: RateInstrument,
  direct: Array<ScheduledInstruction<TEdit>>,
  input: ReplayInput,
): Array<ScheduledInstruction<never>> {
  const directPaths = new Set(direct.map(({ sourcePath }) => sourcePath))
  const findScope = (targetPaths: Array<string>) =>
    targetPaths.includes(principal.path)
      ? UNKNOWN_SCOPE
      : mergeScopes(
          direct
            .filter(({ sourcePath }) => targetPaths.includes(sourcePath))
            .map(({ scope }) => scope),
        )

  const fromInstruments = [...input.published, ...input.drafts]
    .filter((each) => !isSupersededBeforeStart(each, input.published))
    .flatMap((instrument): Array<ScheduledInstruction<never>> => {
      const isDraft = input.drafts.includes(instrument)
      const instructions = directPaths.has(instrument.path)
        ? []
        : instrument.instructions.filter(({ edits }) => edits?.length !== 0)
      const scope = findScope([
        ...instrument.supersededPaths.filter(
          (path) => isDraft || path !== principal.path,
        ),
        ...instructions.map(({ targetPath }) => targetPath),
      ])
      if (!scope) return []
      return [
        {
          ...createUnreadInstruction(instrument, principal.path, scope),
          effectiveFrom: getStartDate(instrument, input),
          text: instructions.map(({ text }) => text).join('\n'),
          reason: isDraft ? 'draft' : 'unread',
        },
      ]
    })
  const fromRecords = input.unreadNotifications.flatMap((notification) => {
    const scope = findScope(notification.targetPaths)
    return scope
      ? {
          ...createUnreadInstruction(notification, principal.path, scope),
          reason: notification.reason,
        }
      : []
  })
  return [...fromInstruments, ...fromRecords]
}

function createUnreadInstruction(
  { path, issuedOn }: Pick<InstrumentHeader, 'path' | 'issuedOn'>,
  targetPath: string,
  scope: InstructionScope,
): ScheduledInstruction<never> {
  return {
    sourcePath: path,
    targetPath,
    clause: '',
    text: '',
    issuedOn,
    effectiveFrom: issuedOn,
    edits: null,
    reason: 'unread',
    scope,
  }
}

function mergeScopes(
  scopes: Array<InstructionScope>,
): InstructionScope | undefined {
  const [first] = scopes
  if (!first) return undefined
  return {
    schedule: scopes.every(({ schedule }) => schedule === first.schedule)
      ? first.schedule
      : null,
    serials: scopes.some(({ serials }) => !serials)
      ? null
      : scopes.flatMap(({ serials }) => serials ?? []),
    codes: scopes.flatMap(({ codes }) => codes),
  }
}
