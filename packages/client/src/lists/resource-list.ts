import type { ScreenState } from '../state/screen-state.ts'
import type { useListPages } from '../state/use-list-pages.ts'
import type { ListFilter, useListSearch } from './list-filters.ts'
import type { DocumentType } from './use-document-list.ts'

/** What the document lists and the Case Law Browser have in common. */
export interface ResourceList<TItem>
  extends
    Omit<ReturnType<typeof useListPages>, 'state'>,
    ReturnType<typeof useListSearch> {
  state: ScreenState<Array<TItem>>
  type: DocumentType | 'case_law'
  query: string | undefined
  /** Shown as chips, ahead of the other filters. */
  categoryFilter?: ListFilter
  filters: Array<ListFilter>
}
