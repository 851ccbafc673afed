import { httpLink } from '@trpc/client'
import { ConnectionError } from './api-errors.ts'
import type { SessionStore } from './session-store.ts'
import type { ApiLink } from './trpc.ts'

export const REQUEST_TIMEOUT_MS = 10_000

export function createConnectionError(cause: unknown): ConnectionError {
  const isTimeout =
    cause instanceof Error && 'code' in cause && cause.code === 'ETIMEDOUT'
  return new ConnectionError(isTimeout ? 'timeout' : 'offline')
}

type LinkFetch = NonNullable<Parameters<typeof httpLink>[0]['fetch']>

const fetchWithAxios: LinkFetch = async (url, options) => {
  try {
    // Imported on the first call, because a server-rendered page may make none.
    const { default: axios } = await import('axios')
    const response = await axios.request<string>({
      url: String(url),
      method: options?.method,
      headers: options?.headers as Record<string, string>,
      data: options?.body,
      signal: options?.signal ?? undefined,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      responseType: 'text',
      // tRPC reads its own errors from the body.
      validateStatus: null,
    })
    return {
      ok: response.status < 400,
      json: async (): Promise<unknown> => JSON.parse(response.data),
    }
  } catch (error) {
    throw options?.signal?.aborted ? error : createConnectionError(error)
  }
}

/** `apiUrl` is the server's origin, or "" for the origin of the page. */
export function createHttpLink(
  apiUrl: string,
  session: Pick<SessionStore, 'getHeaders'>,
): ApiLink {
  return httpLink({
    url: `${apiUrl}/api/trpc`,
    headers: session.getHeaders,
    fetch: fetchWithAxios,
  })
}
