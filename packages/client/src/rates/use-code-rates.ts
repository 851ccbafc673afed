import { useQuery } from '@tanstack/react-query'
import { useTRPC } from '../api/trpc.ts'
import { useRateState } from './use-rate-state.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

/** Loads the rates of `code` on a day, and their history. */
export function useCodeRates(code: string, on: IsoDate | undefined) {
  const trpc = useTRPC()
  const lookupQuery = useQuery(trpc.rates.lookup.queryOptions({ code, on }))
  const historyQuery = useQuery(trpc.rates.history.queryOptions({ code }))
  return {
    lookupState: useRateState(lookupQuery),
    historyState: useRateState(historyQuery, (events) => events.length === 0),
  }
}
