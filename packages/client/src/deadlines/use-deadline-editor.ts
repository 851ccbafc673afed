import { getGeneralDueDate } from '@kardhara/core/deadlines/deadline.ts'
import { formatDate, formatTimestamp } from '@kardhara/core/format/dates.ts'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useReducer, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorCode } from '../api/api-errors.ts'
import { useTRPC, useTRPCClient } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { joinLabels } from '../library/resource-labels.ts'
import { useScreenState } from '../state/screen-state.ts'
import { buildDeadlineRow } from './deadline-rows.ts'
import { useIndianDate } from './use-indian-date.ts'
import type { ApiOutputs } from '../api/trpc.ts'

export type DeadlineDetail = ApiOutputs['deadlines']['getForEditor']

/** Loads one deadline. It never refreshes by itself, since a save must name the revision that the editor saw. */
export function useDeadlineEditor(id: string) {
  const query = useQuery(
    useTRPC().deadlines.getForEditor.queryOptions(
      { id },
      { staleTime: Infinity, gcTime: 0 },
    ),
  )
  const [formKey, resetForm] = useReducer((key: number) => key + 1, 0)
  return {
    state: useScreenState(query),
    /** Changes when the form must drop its values and start again from the saved ones. */
    formKey,
    reload: () => void query.refetch().then(() => resetForm()),
  }
}

/** The extensions, removal and history of a saved deadline. */
export function useDeadlineActions(
  { deadline, changes }: DeadlineDetail,
  reload: () => void,
) {
  const { t } = useTranslation('deadlines')
  const trpc = useTRPC()
  const api = useTRPCClient().deadlines
  const queryClient = useQueryClient()
  const { showToast } = usePlatform()
  const translateError = useErrorTranslator()
  const today = useIndianDate()
  const [openDialog, setOpenDialog] = useState<'extend' | 'remove' | null>(null)
  const seen = { id: deadline.id, revision: deadline.revision }

  const { mutate, isPending } = useMutation({
    mutationFn: (sendChange: () => Promise<unknown>) => sendChange(),
    onSuccess: () => queryClient.invalidateQueries(trpc.deadlines.pathFilter()),
    onError(error) {
      const hasConflict = getErrorCode(error) === 'deadlines.editConflict'
      showToast(translateError(error), {
        action: hasConflict
          ? { label: t('editor.reload'), onPress: reload }
          : undefined,
      })
    },
    onSettled: () => setOpenDialog(null),
  })

  return {
    isPending,
    openDialog,
    setOpenDialog,
    removeDeadline: () => mutate(() => api.remove.mutate(seen)),
    extensions: buildDeadlineRow(t, deadline, today).extensions.map(
      (extension, extensionIndex) => ({
        ...extension,
        remove: () =>
          mutate(() => api.removeExtension.mutate({ ...seen, extensionIndex })),
      }),
    ),
    history: changes.map(
      ({ revision, action, editorName, createdAt, content }) => ({
        revision,
        title: t(`editor.history.action.${action}`),
        details: joinLabels(
          editorName,
          formatTimestamp(createdAt),
          t('editor.history.dueOn', {
            date: formatDate(getGeneralDueDate(content)),
          }),
        ),
        canRestore: revision !== deadline.revision && !content.isRemoved,
        restore: () =>
          mutate(
            () => api.restore.mutate({ ...seen, restoredRevision: revision }),
            { onSuccess: reload },
          ),
      }),
    ),
  }
}
