import { z } from 'zod'
import { authenticateToken } from '#/features/account/session-service.ts'
import { createAppJobs } from './app-jobs.ts'
import { createAppRouter } from './app-router.ts'
import type { RequestContext } from '#/integrations/trpc/context.ts'
import type { Dependencies } from './dependencies.ts'

export interface RequestCredentials {
  deviceId?: string
  token?: string
  clientAddress: string
}

const deviceIdSchema = z.guid().toLowerCase()

export function createBackend(dependencies: Dependencies) {
  function createContext({
    deviceId,
    token,
    clientAddress,
  }: RequestCredentials): RequestContext {
    let user: ReturnType<RequestContext['getUser']> | undefined
    return {
      deviceId: deviceIdSchema.safeParse(deviceId).data ?? null,
      clientAddress,
      getUser: () =>
        (user ??= token
          ? authenticateToken(dependencies, token)
          : Promise.resolve(null)),
    }
  }

  return {
    dependencies,
    router: createAppRouter(dependencies),
    jobs: createAppJobs(dependencies),
    createContext,
  }
}

export type Backend = ReturnType<typeof createBackend>
