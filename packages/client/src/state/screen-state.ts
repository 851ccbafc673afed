import { getErrorCode, isOfflineError } from '../api/api-errors.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'

export type ScreenState<TData> =
  | { status: 'loading' }
  | { status: 'ready'; data: TData }
  | { status: 'empty' }
  | { status: 'failed'; code: string; message: string; retry: () => void }
  | { status: 'offline'; retry: () => void }

interface QueryResult<TData> {
  data: TData | undefined
  error: unknown
  isFetching: boolean
  refetch: () => unknown
}

// After one of these, data from an earlier fetch must leave the screen.
const ACCESS_ERROR_CODES = [
  'common.notFound',
  'common.signInRequired',
  'common.editorsOnly',
]

/** Reduces a query to what a screen draws. A failed refresh keeps the content already shown. */
export function useScreenState<TData>(
  query: QueryResult<TData>,
  isEmpty?: (data: TData) => boolean,
): ScreenState<TData> {
  const translateError = useErrorTranslator()
  const { data, error } = query
  const code = getErrorCode(error)
  const retry = () => void query.refetch()

  if (data !== undefined && !ACCESS_ERROR_CODES.includes(code)) {
    return isEmpty?.(data) ? { status: 'empty' } : { status: 'ready', data }
  }
  if (!error || query.isFetching) return { status: 'loading' }
  if (isOfflineError(error)) return { status: 'offline', retry }
  return { status: 'failed', code, message: translateError(error), retry }
}
