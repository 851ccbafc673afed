import { createEmptyResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import { useQuery } from '@tanstack/react-query'
import { useAppClient } from '../app-context.ts'
import { parseChoiceParam } from '../state/address-params.ts'
import { useScreenState } from '../state/screen-state.ts'
import { EDITABLE_TYPES, NEW_RESOURCE_ID } from './editor-paths.ts'
import { getUnsavedEditKey, readUnsavedEdit } from './unsaved-edit.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { ApiOutputs } from '../api/trpc.ts'
import type { UnsavedEdit } from './unsaved-edit.ts'

export type EditorView = ApiOutputs['editorial']['get']

export interface EditorSource {
  /** Undefined for a resource that has not been saved yet. */
  view: EditorView | undefined
  savedForm: ResourceForm
  storageKey: string
  unsavedEdit: UnsavedEdit | null
}

/** Loads the resource that the editor opens, and any text that was typed into it and never saved. */
export function useEditorSource(id: string, typeParam: string | undefined) {
  const { trpc, platform } = useAppClient()
  const isNew = id === NEW_RESOURCE_ID
  const newType = parseChoiceParam(typeParam, EDITABLE_TYPES) ?? 'news'
  const storageKey = getUnsavedEditKey(isNew ? newType : id)

  const viewQuery = useQuery(
    trpc.editorial.get.queryOptions({ id }, { enabled: !isNew, gcTime: 0 }),
  )
  const { data: unsavedEdit } = useQuery({
    queryKey: [storageKey],
    queryFn: () => readUnsavedEdit(platform.storage, storageKey),
    staleTime: 'static',
    gcTime: 0,
  })

  const view = viewQuery.data
  const isLoaded = unsavedEdit !== undefined && (isNew || view)
  const source = isLoaded
    ? {
        view,
        savedForm: view?.form ?? createEmptyResourceForm(newType),
        storageKey,
        unsavedEdit,
      }
    : undefined
  return useScreenState<EditorSource>({ ...viewQuery, data: source })
}
