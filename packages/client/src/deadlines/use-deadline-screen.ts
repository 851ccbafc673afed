import { FILER_TYPES } from '@kardhara/core/deadlines/deadline.ts'
import { STATES } from '@kardhara/core/deadlines/states.ts'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPCClient } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { useScreenState } from '../state/screen-state.ts'
import { groupByMonth } from './deadline-rows.ts'
import { useDeadlines } from './use-deadlines.ts'
import { useFilerProfile } from './use-filer-profile.ts'
import type {
  FilerProfile,
  FilerType,
} from '@kardhara/core/deadlines/deadline.ts'
import type { State } from '@kardhara/core/deadlines/states.ts'

const ROWS_PER_STEP = 24

function useProfileChoices() {
  const { t } = useTranslation('deadlines')
  const { profile, updateProfile } = useFilerProfile()
  const filerChoice = {
    label: t('filer.label'),
    options: [null, ...FILER_TYPES].map((value) => ({
      value,
      label: t(`filer.${value ?? 'all'}`),
    })),
    value: profile.filerType,
    onChange: (filerType: FilerType | null) =>
      updateProfile({ filerType, state: null }),
  }
  const stateChoice = {
    label: t('state.label'),
    options: [undefined, ...STATES].map((value) => ({
      value,
      label: value ?? t('state.all'),
    })),
    value: profile.state ?? undefined,
    onChange: (state: State | undefined) =>
      updateProfile({ state: state ?? null }),
  }
  // Only the quarterly return's date depends on the State.
  return {
    profile,
    filerChoice,
    stateChoice: profile.filerType === 'qrmp' ? stateChoice : null,
  }
}

function useCalendarExport(profile: FilerProfile) {
  const client = useTRPCClient()
  const platform = usePlatform()
  const translateError = useErrorTranslator()
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { text } = await client.deadlines.exportCalendar.query(profile)
      await platform.shareFile({
        name: 'gst-deadlines.ics',
        mediaType: 'text/calendar',
        text,
      })
    },
    onError: (error) => platform.showToast(translateError(error)),
  })
  return { exportCalendar: () => mutate(), isExporting: isPending }
}

export function useDeadlineScreen() {
  const { query, upcoming, past, buildRow } = useDeadlines()
  const { profile, ...choices } = useProfileChoices()
  const [minRowCount, setMinRowCount] = useState(ROWS_PER_STEP)

  // A month is shown whole, so that no reader takes a part of it for all of it.
  const lastMonth =
    upcoming.slice(0, minRowCount).at(-1)?.dueOn.slice(0, 7) ?? ''
  const shownRows = upcoming
    .filter(({ dueOn }) => dueOn.slice(0, 7) <= lastMonth)
    .map(buildRow)
  const data = query.data && {
    nextRows: shownRows.filter(({ dueOn }) => dueOn === shownRows[0]?.dueOn),
    upcomingMonths: groupByMonth(shownRows),
    pastMonths: groupByMonth(past.map(buildRow)),
    hasLaterMonths: shownRows.length < upcoming.length,
  }
  return {
    state: useScreenState({ ...query, data }),
    ...choices,
    ...useCalendarExport(profile),
    canExport: upcoming.length > 0,
    showLaterMonths: () => setMinRowCount(shownRows.length + ROWS_PER_STEP),
  }
}
