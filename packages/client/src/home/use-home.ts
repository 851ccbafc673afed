import { formatDate, getIndianDate } from '@kardhara/core/format/dates.ts'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useAppClient } from '../app-context.ts'
import { DESTINATION_PATHS } from '../shell/destinations.ts'
import { useScreenState } from '../state/screen-state.ts'

export const TILE_NAMES = [
  'acts',
  'rules',
  'rates',
  'codes',
  'cases',
  'notifications',
  'circulars',
  'orders',
  'faqs',
  'deadlines',
  'news',
  'discussions',
] as const

/** Home stays mounted on the phone. Its queries pause while `isInView` is false, and reload on return if stale. */
export function useHome({ isInView = true } = {}) {
  const { t } = useTranslation(['home', 'shell'])
  const { clock } = useAppClient()
  const trpc = useTRPC()
  const query = useQuery({
    ...trpc.library.home.queryOptions(),
    subscribed: isInView,
  })
  const { data: deadlines } = useQuery({
    ...trpc.deadlines.list.queryOptions(),
    subscribed: isInView,
  })
  const state = useScreenState(
    query,
    (home) => home.isEmpty && !deadlines?.length,
  )
  return {
    state,
    today: formatDate(getIndianDate(clock.now())),
    tiles: TILE_NAMES.map((name) => ({
      name,
      path: DESTINATION_PATHS[name],
      label: t(`shell:nav.${name}`),
      caption: t(`tileCaption.${name}`),
      tone:
        name === 'rates' || name === 'codes'
          ? ('rate' as const)
          : ('accent' as const),
    })),
  }
}

export type HomeModel = ReturnType<typeof useHome>
