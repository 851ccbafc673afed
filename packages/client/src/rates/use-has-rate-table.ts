import { useQuery } from '@tanstack/react-query'
import { useTRPC } from '../api/trpc.ts'

/** True once the notification at `path` is known to hold a rate table. */
export function useHasRateTable(path: string): boolean {
  const options = useTRPC().rates.table.queryOptions({
    path,
    query: '',
    page: 1,
  })
  return Boolean(
    useQuery({
      ...options,
      enabled: /^\/notifications\/[a-z-]+-rate\//.test(path),
    }).data,
  )
}
