import pg from 'pg'

/** Finds PostgreSQL's own error under the wrapper that Drizzle adds. */
export function findPostgresError(
  error: unknown,
): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error
  return error instanceof Error ? findPostgresError(error.cause) : undefined
}

// SQLSTATE classes 08, 53 and 57 are connection, resource and shutdown failures.
// 55000 is a database closed to connections, and 55P03 a lock timeout.
const UNAVAILABLE_CODE =
  /^(08|53|57)...$|^(55000|55P03|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/
// node-postgres gives these failures no code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  const code = 'code' in error ? String(error.code) : ''
  return (
    UNAVAILABLE_CODE.test(code) ||
    UNAVAILABLE_MESSAGE.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  )
}
