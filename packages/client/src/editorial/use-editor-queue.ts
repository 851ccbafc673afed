import {
  PUSH_MODES,
  QUEUE_VIEWS,
} from '@kardhara/core/editorial/editorial-inputs.ts'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { parseChoiceParam, parseTextParam } from '../state/address-params.ts'
import { useDebouncedValue } from '../state/use-debounced-value.ts'
import { usePagedQuery } from '../state/use-paged-query.ts'
import { EDITABLE_TYPES } from './editor-paths.ts'
import type { PushMode } from '@kardhara/core/editorial/editorial-inputs.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { ApiOutputs } from '../api/trpc.ts'

export type QueueItem = ApiOutputs['editorial']['queue']['items'][number]

const SEARCH_DELAY_MS = 250

export function parseQueueView(viewParam: string | undefined) {
  return parseChoiceParam(viewParam, QUEUE_VIEWS) ?? 'drafts'
}

export function useEditorQueue(view: (typeof QUEUE_VIEWS)[number]) {
  const { t } = useTranslation(['editorial', 'common'])
  const trpc = useTRPC()
  const trpcClient = useTRPCClient()
  const [type, setType] = useState<ResourceType>()
  const [searchText, setSearchText] = useState('')
  const input = {
    view,
    type,
    query: parseTextParam(useDebouncedValue(searchText, SEARCH_DELAY_MS), 300),
  }

  const list = usePagedQuery({
    queryKey: trpc.editorial.queue.queryKey(input),
    fetchPage: (page) => trpcClient.editorial.queue.query({ ...input, page }),
  })
  const typeOptions = EDITABLE_TYPES.map((value) => ({
    value,
    label: t(`common:typePlural.${value}`),
  }))
  return {
    list,
    emptyTitle: t(
      type || input.query ? 'queue.noMatches' : `queue.empty.${view}`,
    ),
    search: {
      label: t('queue.search'),
      value: searchText,
      onChange: setSearchText,
    },
    typeFilter: {
      label: t('fields.type'),
      options: [
        { value: undefined, label: t('queue.allTypes') },
        ...typeOptions,
      ],
      value: type,
      onChange: setType,
    },
  }
}

export function useBatchPublishing() {
  const { t } = useTranslation('editorial')
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const { showToast } = usePlatform()
  const translateError = useErrorTranslator()
  const [selectedItems, setSelectedItems] = useState<Array<QueueItem>>([])
  const [push, setPush] = useState<PushMode>('each')
  const [isConfirming, setIsConfirming] = useState(false)

  const mutation = useMutation(
    trpc.editorial.publish.mutationOptions({
      onSuccess: ({ publishedCount }) =>
        showToast(t('batch.published', { count: publishedCount })),
      onError: (error) => showToast(translateError(error)),
      // After a conflict the selected revisions are stale, so the selection is dropped either way.
      onSettled() {
        setSelectedItems([])
        setIsConfirming(false)
        void queryClient.invalidateQueries()
      },
    }),
  )
  const isSelected = (item: QueueItem) =>
    selectedItems.some(({ id }) => id === item.id)

  return {
    selectedCount: selectedItems.length,
    isSelected,
    toggleItem: (item: QueueItem) =>
      setSelectedItems(
        isSelected(item)
          ? selectedItems.filter(({ id }) => id !== item.id)
          : [...selectedItems, item],
      ),
    selectItems: setSelectedItems,
    isConfirming,
    openConfirmation: () => setIsConfirming(true),
    closeConfirmation: () => setIsConfirming(false),
    pushChoice: {
      label: t('batch.push'),
      options: PUSH_MODES.map((value) => ({
        value,
        label: t(`pushMode.${value}`),
      })),
      value: push,
      onChange: setPush,
    },
    isPublishing: mutation.isPending,
    publish: () =>
      mutation.mutate({
        items: selectedItems.map(({ id, revision }) => ({ id, revision })),
        push,
      }),
  }
}

export type BatchPublishing = ReturnType<typeof useBatchPublishing>
