import { TRPCError } from '@trpc/server'
import { z } from 'zod'
import { AppError } from '@kardhara/core/errors/app-error.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { isDatabaseUnavailable } from '#/db/database-errors.ts'
import type { ErrorKind } from '@kardhara/core/errors/app-error.ts'
import type { TRPC_ERROR_CODE_KEY } from '@trpc/server'

const TRANSPORT_CODES: Record<ErrorKind, TRPC_ERROR_CODE_KEY> = {
  invalid: 'BAD_REQUEST',
  unauthenticated: 'UNAUTHORIZED',
  forbidden: 'FORBIDDEN',
  not_found: 'NOT_FOUND',
  conflict: 'CONFLICT',
  too_large: 'PAYLOAD_TOO_LARGE',
  rate_limited: 'TOO_MANY_REQUESTS',
  unavailable: 'SERVICE_UNAVAILABLE',
}

function findAppError(cause: unknown): AppError | undefined {
  if (cause instanceof AppError) return cause
  if (cause instanceof z.ZodError)
    return createCommonError('invalidInput', z.prettifyError(cause))
  if (isDatabaseUnavailable(cause)) {
    return createCommonError(
      'unavailable',
      'The database is unavailable. Retry shortly.',
    )
  }
  return undefined
}

export function mapTransportError(error: TRPCError): TRPCError {
  const appError = findAppError(error.cause)
  if (!appError) return error
  return new TRPCError({
    code: TRANSPORT_CODES[appError.kind],
    message: appError.message,
    cause: appError,
  })
}
