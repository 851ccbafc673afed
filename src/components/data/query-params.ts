import { useNavigate, useSearch } from '@tanstack/react-router'
import { useCallback } from 'react'

/**
 * Query parameters are plain strings, as in the phone app. The router's default
 * JSON encoding would turn the code "1006" into a number.
 */
export type QueryParams = Partial<Record<string, string>>

export function parseQueryString(queryString: string): QueryParams {
  return Object.fromEntries(new URLSearchParams(queryString))
}

export function formatQueryString(params: Record<string, unknown>): string {
  const entries = Object.entries(params)
    .map(([name, value]) => [name, String(value ?? '')])
    .filter(([, value]) => value !== '')
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : ''
}

/** Returns the address's query parameters, and a function that merges changes into them. */
export function useQueryParams() {
  const params: QueryParams = useSearch({ strict: false })
  const navigate = useNavigate()

  const setParams = useCallback(
    (
      changes: Record<string, string | number | null | undefined>,
      { replace = true, resetScroll = false } = {},
    ) =>
      void navigate({
        to: '.',
        search: (current) =>
          parseQueryString(formatQueryString({ ...current, ...changes })),
        replace,
        resetScroll,
      }),
    [navigate],
  )

  return [params, setParams] as const
}
