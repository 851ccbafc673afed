import {
  formatDeadlineName,
  splitByDueDate,
} from '@kardhara/core/deadlines/deadline.ts'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { useScreenState } from '../state/screen-state.ts'
import { buildDeadlineRow } from './deadline-rows.ts'
import { useIndianDate } from './use-indian-date.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'

const TIME_RANGES = ['upcoming', 'past'] as const

export const DEADLINE_EDITOR_PATH = '/editor/deadlines'
export const NEW_DEADLINE_PATH = `${DEADLINE_EDITOR_PATH}/new`

/** Hyphens are ignored, so "gstr3b jan" finds GSTR-3B for January. */
function matchesSearch(deadline: Deadline, searchText: string): boolean {
  const normalize = (text: string) => text.toLowerCase().replaceAll('-', '')
  const text = normalize(
    `${formatDeadlineName(deadline)} ${deadline.title} ${deadline.appliesTo}`,
  )
  return normalize(searchText)
    .split(/\s+/)
    .every((word) => text.includes(word))
}

function useStandardCalendarPublishing() {
  const { t } = useTranslation('deadlines')
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const { showToast } = usePlatform()
  const translateError = useErrorTranslator()
  const { mutate, isPending } = useMutation(
    trpc.deadlines.publishStandardCalendar.mutationOptions({
      async onSuccess({ addedCount }) {
        showToast(t('editor.standard.published', { count: addedCount }))
        await queryClient.invalidateQueries(trpc.deadlines.pathFilter())
      },
      onError: (error) => showToast(translateError(error)),
    }),
  )
  return { publishStandardCalendar: () => mutate(), isPublishing: isPending }
}

export function useDeadlineListEditor() {
  const { t } = useTranslation('deadlines')
  const today = useIndianDate()
  const [searchText, setSearchText] = useState('')
  const [timeRange, setTimeRange] =
    useState<(typeof TIME_RANGES)[number]>('upcoming')
  const query = useQuery(useTRPC().deadlines.listForEditor.queryOptions())

  function getBadge({ isRemoved, extensions }: Deadline) {
    if (isRemoved)
      return { tone: 'danger' as const, label: t('editor.removed') }
    return extensions.length > 0
      ? { tone: 'warning' as const, label: t('editor.extended') }
      : null
  }

  const data =
    query.data &&
    splitByDueDate(query.data.deadlines, today)
      [timeRange].filter((deadline) => matchesSearch(deadline, searchText))
      .map((deadline) => ({
        ...buildDeadlineRow(t, deadline, today),
        name: formatDeadlineName(deadline),
        editorPath: `${DEADLINE_EDITOR_PATH}/${deadline.id}`,
        badge: getBadge(deadline),
      }))
  return {
    state: useScreenState({ ...query, data }, (rows) => rows.length === 0),
    emptyTitle: t(searchText ? 'editor.noMatches' : 'editor.empty'),
    searchText,
    setSearchText,
    timeRangeChoice: {
      label: t('title'),
      options: TIME_RANGES.map((value) => ({ value, label: t(value) })),
      value: timeRange,
      onChange: (value: typeof timeRange) => setTimeRange(value),
    },
    canPublishStandardCalendar:
      query.data?.isStandardCalendarPublished === false,
    ...useStandardCalendarPublishing(),
  }
}
