import ipaddr from 'ipaddr.js'
import type { TRPCError } from '@trpc/server'
import type { Request } from 'express'
import type { Backend } from '#/create-backend.ts'

/** The key of per-client limits. One IPv6 subscriber holds a whole /64, so that prefix counts as one client. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  const address = ipaddr.process(ip)
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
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
