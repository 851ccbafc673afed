import { observable } from '@trpc/server/observable'
import { getErrorCode, isOfflineError } from '../api/api-errors.ts'
import {
  buildCopyKey,
  isOfflineProcedure,
  isRateSource,
  markRateUnverified,
} from './saved-copies.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ApiLink } from '../api/trpc.ts'
import type { ObservableStore } from '../state/observable-store.ts'
import type { OfflineCache } from './offline-cache.ts'

export interface ServedCopy {
  savedAt: string
  /** False when the server was reached but timed out or failed. */
  isOffline: boolean
  isRate: boolean
}

/** The calls whose latest answer came from the device, by copy key. */
export type ServedCopies = Partial<Record<string, ServedCopy>>

/** Call options that turn off the fallback. */
export const NETWORK_ONLY = { context: { isNetworkOnly: true } }

/** Answers a failed call from its saved copy, so that query hooks work offline unchanged. */
export function createOfflineLink(
  cache: OfflineCache,
  servedCopies: ObservableStore<ServedCopies>,
): ApiLink {
  function setServedCopy(key: string, copy: ServedCopy | undefined) {
    const copies = servedCopies.getState()
    if (copies[key] !== copy) servedCopies.setState({ ...copies, [key]: copy })
  }

  async function findFallbackData(
    key: string,
    error: unknown,
  ): Promise<unknown> {
    if (getErrorCode(error) === 'common.notFound') {
      setServedCopy(key, undefined)
      await cache.removeCopies((entry) => entry.key === key)
      return undefined
    }
    const copy = await cache.readCopy(key)
    if (!copy) return undefined
    const { savedAt, resource, data } = copy
    setServedCopy(key, {
      savedAt,
      isOffline: isOfflineError(error),
      isRate: resource !== null && isRateSource(resource),
    })
    return resource ? markRateUnverified(data as ResourceDetail) : data
  }

  return () =>
    ({ op, next }) => {
      if (!isOfflineProcedure(op.path) || op.context.isNetworkOnly)
        return next(op)
      const key = buildCopyKey(op.path, op.input)
      return observable((observer) =>
        next(op).subscribe({
          next(envelope) {
            setServedCopy(key, undefined)
            observer.next(envelope)
          },
          complete: () => observer.complete(),
          error(error) {
            void findFallbackData(key, error).then((data) => {
              if (data === undefined) return observer.error(error)
              observer.next({ result: { data } })
              observer.complete()
            })
          },
        }),
      )
    }
}
