import { AppError } from '@kardhara/core/errors/app-error.ts'

/** Resolves to "ok" or to the error code of an API call. Unexpected failures are rethrown. */
export async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call
    return 'ok'
  } catch (error) {
    if (error instanceof Error && error.cause instanceof AppError)
      return error.cause.code
    throw error
  }
}

export async function getErrorCodes(
  calls: Array<Promise<unknown>>,
): Promise<Array<string>> {
  const outcomes = await Promise.all(calls.map(getOutcome))
  return outcomes.filter((outcome) => outcome !== 'ok')
}
