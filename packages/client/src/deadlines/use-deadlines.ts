import {
  matchesProfile,
  splitByDueDate,
} from '@kardhara/core/deadlines/deadline.ts'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useScreenState } from '../state/screen-state.ts'
import { buildDeadlineRow } from './deadline-rows.ts'
import { useFilerProfile } from './use-filer-profile.ts'
import { useIndianDate } from './use-indian-date.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'

const HOME_DEADLINE_COUNT = 3

/** The deadlines of the reader's own case, split at today. */
export function useDeadlines() {
  const { t } = useTranslation('deadlines')
  const today = useIndianDate()
  const { profile } = useFilerProfile()
  const query = useQuery(useTRPC().deadlines.list.queryOptions())
  const matching = query.data?.filter((deadline) =>
    matchesProfile(deadline, profile),
  )
  return {
    query,
    ...splitByDueDate(matching ?? [], today),
    buildRow: (deadline: Deadline) => buildDeadlineRow(t, deadline, today),
  }
}

export function useNextDeadlines() {
  const { query, upcoming, buildRow } = useDeadlines()
  const data =
    query.data && upcoming.slice(0, HOME_DEADLINE_COUNT).map(buildRow)
  return useScreenState({ ...query, data }, (rows) => rows.length === 0)
}
