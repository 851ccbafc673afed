import pino from 'pino'
import type { DestinationStream, Logger } from 'pino'

/** Keeps only the innermost cause: Drizzle's wrapper quotes statement parameters, which hold users' text. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  if (error.cause instanceof Error) return serializeError(error.cause)
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  }
}

/** Logs go to standard error, which leaves standard output to commands' results. */
export function createLogger(
  level: string,
  destination: DestinationStream = process.stderr,
): Logger {
  return pino(
    { level, serializers: { err: serializeError, error: serializeError } },
    destination,
  )
}
