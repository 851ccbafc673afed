import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { useSyncExternalStore } from 'react'
import { useAppClient } from '../app-context.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

const CHECK_INTERVAL_MS = 30_000

// A phone suspends timers in the background, so one timeout set for midnight would fire late.
function subscribeToInterval(listener: () => void) {
  const interval = setInterval(listener, CHECK_INTERVAL_MS)
  return () => clearInterval(interval)
}

/** Today in India, whatever the device's zone. An open screen follows it past midnight. */
export function useIndianDate(): IsoDate {
  const { clock } = useAppClient()
  const getToday = () => getIndianDate(clock.now())
  return useSyncExternalStore(subscribeToInterval, getToday, getToday)
}
