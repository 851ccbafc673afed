import { formatDate, getIndianDate } from '@kardhara/core/format/dates.ts'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useAppClient } from '../app-context.ts'
import { useDebouncedValue } from '../state/use-debounced-value.ts'
import { listRateNotices } from './rate-notices.ts'
import { useRateDate } from './use-rate-date.ts'
import { useRateState } from './use-rate-state.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

/** Loads one page of a notification's table as it stood on a chosen day. */
export function useRateTable(path: string) {
  const { t } = useTranslation('rates')
  const { clock } = useAppClient()
  const [filters, setFilters] = useState<{
    on?: IsoDate
    text: string
    page: number
  }>({ text: '', page: 1 })
  const { on, text, page } = filters
  const query = useDebouncedValue(text.trim())
  const tableQuery = useQuery({
    ...useTRPC().rates.table.queryOptions({ path, on, query, page }),
    placeholderData: keepPreviousData,
  })
  const table = tableQuery.error ? undefined : (tableQuery.data ?? undefined)
  const setDate = (date: IsoDate | undefined) =>
    setFilters({ on: date, text, page: 1 })
  const changeDates = [...(table?.changeDates ?? [])].reverse()

  return {
    state: useRateState(
      { ...tableQuery, data: table },
      ({ items }) => items.length === 0,
    ),
    summary:
      table &&
      t('table.summary', {
        count: table.totalCount,
        date: formatDate(table.on),
      }),
    notices: [
      ...(table?.endedOn
        ? [
            {
              tone: 'warning' as const,
              message: t('table.ended', { date: formatDate(table.endedOn) }),
              links: [],
            },
          ]
        : []),
      ...(table ? listRateNotices(t, table) : []),
    ],
    date: useRateDate(on ?? table?.on, (date) =>
      setDate(date ?? getIndianDate(clock.now())),
    ),
    versionFilter: {
      label: t('table.version'),
      value: changeDates.find((date) => date === on),
      onChange: setDate,
      options: [undefined, ...changeDates].map((date) => ({
        value: date,
        label: date ? formatDate(date) : t('table.version'),
      })),
    },
    text,
    setText: (newText: string) => setFilters({ on, text: newText, page: 1 }),
    page,
    setPage: (newPage: number) => setFilters({ on, text, page: newPage }),
  }
}
