import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { useIndianDate } from '../deadlines/use-indian-date.ts'
import type { TFunction } from 'i18next'
import type { ApiOutputs } from '../api/trpc.ts'

type WatcherStatus = ApiOutputs['watcher']['status']

const FIRST_GST_YEAR = 2017
const BUSY_REFRESH_MS = 3000

function isBusy(status: WatcherStatus | undefined): boolean {
  return (
    status !== undefined &&
    status.isEnabled &&
    (status.isPolling || !status.nextPollAt)
  )
}

function describeProgress(
  t: TFunction<'watcher'>,
  status: WatcherStatus,
): string {
  const { lastSuccessAt, nextPollAt, backfillYear, pendingCount } = status
  if (!status.isEnabled) return t('off')
  return [
    lastSuccessAt
      ? t('lastSuccess', { time: formatTimestamp(lastSuccessAt) })
      : t('neverSucceeded'),
    nextPollAt && !status.isPolling
      ? t('nextPoll', { time: formatTimestamp(nextPollAt) })
      : t('polling'),
    backfillYear && t('backfilling', { year: backfillYear }),
    pendingCount > 0 && t('pending', { count: pendingCount }),
  ]
    .filter(Boolean)
    .join(' ')
}

/** Returns null until the status has loaded. */
export function useWatcherStatus() {
  const { t } = useTranslation('watcher')
  const trpc = useTRPC()
  const { showToast } = usePlatform()
  const translateError = useErrorTranslator()
  const currentYear = Number(useIndianDate().slice(0, 4))
  const [isBackfillOpen, setIsBackfillOpen] = useState(false)
  const [backfillYear, setBackfillYear] = useState(FIRST_GST_YEAR)
  const { data: status, refetch } = useQuery(
    trpc.watcher.status.queryOptions(undefined, {
      refetchInterval: (query) => isBusy(query.state.data) && BUSY_REFRESH_MS,
    }),
  )
  const poll = useMutation(
    trpc.watcher.requestPoll.mutationOptions({
      async onSuccess() {
        setIsBackfillOpen(false)
        await refetch()
      },
      onError: (error) => showToast(translateError(error)),
    }),
  )
  if (!status) return null

  const { failure } = status
  const years = Array.from(
    { length: currentYear - FIRST_GST_YEAR },
    (_, index) => FIRST_GST_YEAR + index,
  )
  return {
    isEnabled: status.isEnabled,
    isChecking: poll.isPending || isBusy(status),
    tone: failure ? ('danger' as const) : ('neutral' as const),
    failureText:
      failure &&
      t('failure', {
        time: formatTimestamp(failure.failedAt),
        reason: failure.reason,
      }),
    progressText: describeProgress(t, status),
    failedItems: status.failedItems,
    checkNow: () => poll.mutate({}),
    isBackfillOpen,
    setIsBackfillOpen,
    yearChoice: {
      options: years.map((value) => ({ value, label: String(value) })),
      value: backfillYear,
      onChange: (year: number) => setBackfillYear(year),
    },
    startBackfill: () => poll.mutate({ backfillYear }),
  }
}
