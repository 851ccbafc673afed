import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useTRPCClient } from '../api/trpc.ts'
import { useScreenState } from '../state/screen-state.ts'
import { useDebouncedValue } from '../state/use-debounced-value.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { ApiOutputs } from '../api/trpc.ts'
import type { ScreenState } from '../state/screen-state.ts'
import type { EditorView } from './use-editor-source.ts'

export type EditorPreview = ApiOutputs['editorial']['preview']

const TYPING_DELAY_MS = 600

/** Shows `form` as readers would get it, with its push. The state is `empty` while the form is invalid, given as null. */
export function useEditorPreview(
  view: EditorView | undefined,
  form: ResourceForm | null,
): ScreenState<EditorPreview> {
  const trpcClient = useTRPCClient()
  const settledForm = useDebouncedValue(form, TYPING_DELAY_MS)
  const target = view && { id: view.id, version: view.version }
  const query = useQuery({
    queryKey: ['editorPreview', target, settledForm],
    queryFn: () =>
      settledForm &&
      trpcClient.editorial.preview.mutate({ target, form: settledForm }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  })
  const state = useScreenState({ ...query, data: query.data ?? undefined })
  return form ? state : { status: 'empty' }
}
