import { TRPCClientError } from '@trpc/client'
import { observable } from '@trpc/server/observable'
import type { ApiLink } from '@kardhara/client/api/trpc.ts'
import type { Operation } from '@trpc/client'

/** The error that a client receives when the server fails with `appCode`, such as "common.notFound". */
export function createServerError(appCode: string) {
  return TRPCClientError.from({
    error: { code: -32600, message: appCode, data: { appCode, params: {} } },
  })
}

/** A link that answers each call with `handleCall`, in place of HTTP. */
export function createHandlerLink(
  handleCall: (call: Operation) => unknown,
): ApiLink {
  return () =>
    ({ op }) =>
      observable((observer) => {
        Promise.resolve()
          .then(() => handleCall(op))
          .then(
            (data) => {
              observer.next({ result: { data } })
              observer.complete()
            },
            (error: Error) => observer.error(TRPCClientError.from(error)),
          )
      })
}
