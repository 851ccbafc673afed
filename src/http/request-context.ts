import type { TRPCError } from '@trpc/server'
import type { Request } from 'express'
import type { Backend } from '#/create-backend.ts'

export function getClientAddress(request: Request): string {
  return request.ip ?? 'unknown'
}

export function createRequestContext(backend: Backend, request: Request) {
  return backend.createContext({
    deviceId: request.get('x-device-id'),
    token: request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1],
    clientAddress: getClientAddress(request),
  })
}

/** Logs a procedure's unexpected failures, without its input. */
export function createProcedureErrorLogger({
  dependencies: { logger },
}: Backend) {
  return ({ error, path }: { error: TRPCError; path: string | undefined }) => {
    if (error.code === 'INTERNAL_SERVER_ERROR')
      logger.error({ err: error, procedure: path }, 'Procedure failed')
  }
}
