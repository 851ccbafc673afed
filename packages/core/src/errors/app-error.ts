export type ErrorKind =
  | 'invalid'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'too_large'
  | 'rate_limited'
  | 'unavailable'

export type ErrorParams = Record<string, string | number>

/**
 * An expected failure. `message` is for logs and API callers. Clients translate
 * `code` ("rates.overlap") with the string "rates:errors.overlap" and `params`.
 */
export class AppError extends Error {
  constructor(
    readonly kind: ErrorKind,
    readonly code: string,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message)
    this.name = 'AppError'
  }
}

/** Returns a typed factory for the error codes of one feature. */
export function defineErrors<TName extends string>(
  feature: string,
  kindsByName: Record<TName, ErrorKind>,
) {
  return (name: TName, message: string, params?: ErrorParams) =>
    new AppError(kindsByName[name], `${feature}.${name}`, message, params)
}
