import { isTRPCClientError } from '@trpc/client'
import type { i18n as I18n } from 'i18next'
import type { AppRouter } from './trpc.ts'

/** The server gave no reply. */
export class ConnectionError extends Error {
  constructor(readonly reason: 'offline' | 'timeout') {
    super(`Request failed: ${reason}`)
    this.name = 'ConnectionError'
  }
}

export function findConnectionError(
  error: unknown,
): ConnectionError | undefined {
  if (error instanceof ConnectionError) return error
  return error instanceof Error ? findConnectionError(error.cause) : undefined
}

export function isOfflineError(error: unknown): boolean {
  return findConnectionError(error)?.reason === 'offline'
}

/** Returns the server's code ("rates.overlap"), "common.offline", "common.timeout" or "common.unexpected". */
export function getErrorCode(error: unknown): string {
  const connectionError = findConnectionError(error)
  if (connectionError) return `common.${connectionError.reason}`
  return (
    (isTRPCClientError<AppRouter>(error) && error.data?.appCode) ||
    'common.unexpected'
  )
}

export function getErrorParams(error: unknown) {
  return (isTRPCClientError<AppRouter>(error) && error.data?.params) || {}
}

export function translateError(i18n: I18n, error: unknown): string {
  const key = getErrorCode(error).replace('.', ':errors.')
  return i18n.t(key, {
    defaultValue: i18n.t('common:errors.unexpected'),
    replace: getErrorParams(error),
  })
}
