import { GROUP_1_STATES } from './states.ts'
import type { IsoDate } from '../format/dates.ts'
import type { State } from './states.ts'

export const FILER_TYPES = ['monthly', 'qrmp', 'composition', 'other'] as const
export type FilerType = (typeof FILER_TYPES)[number]

export const STATE_GROUPS = ['all', 'group_1', 'group_2'] as const
export type StateGroup = (typeof STATE_GROUPS)[number]

/** A reader's own case. Null leaves that part unfiltered. */
export interface FilerProfile {
  filerType: FilerType | null
  state: State | null
}

export interface ExtensionContent {
  dueOn: IsoDate
  /** Whom the extension covers, or "" for everyone. */
  appliesTo: string
  /** The notification, as cited. */
  source: string
}

/** What the standard calendar or an editor supplies for one occurrence. */
export interface DeadlineContent {
  title: string
  form: string
  period: string
  /** The date before any extension. */
  originalDueOn: IsoDate
  appliesTo: string
  filerTypes: Array<FilerType>
  stateGroup: StateGroup
  note: string
  /** Citations separated by semicolons. */
  source: string
  extensions: Array<ExtensionContent>
  /** A removed occurrence keeps its row, so that the calendar does not generate it again. */
  isRemoved: boolean
}

export interface SourceLink {
  label: string
  /** Null unless the cited item is published. May end in a clause anchor. */
  path: string | null
}

export interface Extension extends ExtensionContent {
  sourceLinks: Array<SourceLink>
}

export interface Deadline extends DeadlineContent {
  id: string
  /** The date for everyone: the latest general extension, or else the original date. */
  dueOn: IsoDate
  sourceLinks: Array<SourceLink>
  extensions: Array<Extension>
  revision: number
  updatedAt: string
}

export function getGeneralDueDate({
  originalDueOn,
  extensions,
}: DeadlineContent): IsoDate {
  return extensions.reduce(
    (latest, { dueOn, appliesTo }) =>
      appliesTo === '' && dueOn > latest ? dueOn : latest,
    originalDueOn,
  )
}

function getStateGroup(state: State): StateGroup {
  return GROUP_1_STATES.some((each) => each === state) ? 'group_1' : 'group_2'
}

export function matchesProfile(
  deadline: DeadlineContent,
  { filerType, state }: FilerProfile,
): boolean {
  return (
    (!filerType || deadline.filerTypes.includes(filerType)) &&
    (!state ||
      deadline.stateGroup === 'all' ||
      deadline.stateGroup === getStateGroup(state))
  )
}

/** `deadlines` must be in date order. Past ones are returned latest first. */
export function splitByDueDate<TDeadline extends { dueOn: IsoDate }>(
  deadlines: ReadonlyArray<TDeadline>,
  today: IsoDate,
) {
  return {
    upcoming: deadlines.filter(({ dueOn }) => dueOn >= today),
    past: deadlines.filter(({ dueOn }) => dueOn < today).reverse(),
  }
}

/** Such as "GSTR-3B for December 2026". */
export function formatDeadlineName({
  form,
  period,
}: Pick<DeadlineContent, 'form' | 'period'>): string {
  return `${form} for ${period}`
}
