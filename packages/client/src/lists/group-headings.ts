import type { ScreenState } from '../state/screen-state.ts'

/** Returns a function that gives the heading above the row at `index`, if that row starts a group. */
export function createGroupHeadings<TItem>(
  state: ScreenState<Array<TItem>>,
  formatGroup: (item: TItem) => string | undefined,
) {
  const groups = state.status === 'ready' ? state.data.map(formatGroup) : []
  return (index: number) =>
    groups[index] === groups[index - 1] ? undefined : groups[index]
}
