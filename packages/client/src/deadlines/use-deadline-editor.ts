import { getGeneralDueDate } from '@kardhara/core/deadlines/deadline.ts'
import { formatDate, formatTimestamp } from '@kardhara/core/format/dates.ts'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useReducer, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../api/trpc.ts'
import { useConfirmation } from '../state/use-confirmation.ts'
import { joinLabels } from '../library/resource-labels.ts'
import { useScreenState } from '../state/screen-state.ts'
import { buildDeadlineRow } from './deadline-rows.ts'
import { useIndianDate } from './use-indian-date.ts'
import type { ApiOutputs } from '../api/trpc.ts'

export type DeadlineDetail = ApiOutputs['deadlines']['getForEditor']

/** Loads one deadline. It does not refresh by itself, so nothing changes under the editor unasked. */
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
  const confirmation = useConfirmation()
  const today = useIndianDate()
  const [isExtending, setIsExtending] = useState(false)
  const seen = { id: deadline.id, revision: deadline.revision }

  // Each of these reaches every subscriber, so none happens on a single tap.
  function confirmChange(
    name: 'remove' | 'removeExtension' | 'restore',
    sendChange: () => Promise<unknown>,
  ) {
    confirmation.request({
      title: t(`editor.${name}.title`),
      message: t(`editor.${name}.body`),
      confirmLabel: t(`editor.${name}.action`),
      async run() {
        await sendChange()
        await queryClient.invalidateQueries(trpc.deadlines.pathFilter(), {
          cancelRefetch: false,
        })
      },
    })
  }

  return {
    confirmation,
    isExtending,
    setIsExtending,
    removeDeadline: () =>
      confirmChange('remove', () => api.remove.mutate(seen)),
    extensions: buildDeadlineRow(t, deadline, today).extensions.map(
      (extension, extensionIndex) => ({
        ...extension,
        remove: () =>
          confirmChange('removeExtension', () =>
            api.removeExtension.mutate({ ...seen, extensionIndex }),
          ),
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
          confirmChange('restore', () =>
            api.restore
              .mutate({ ...seen, restoredRevision: revision })
              .then(reload),
          ),
      }),
    ),
  }
}
