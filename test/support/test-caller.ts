import { randomUUID } from 'node:crypto'
import type { Backend, RequestCredentials } from '#/create-backend.ts'

export function createCallerFactory(backend: Backend) {
  /** Returns an in-process API client: a guest on a new device unless `credentials` says otherwise. */
  return function createCaller(credentials: Partial<RequestCredentials> = {}) {
    const allCredentials = {
      deviceId: randomUUID(),
      clientAddress: '127.0.0.1',
      ...credentials,
    }
    return backend.router.createCaller(() =>
      backend.createContext(allCredentials),
    )
  }
}
