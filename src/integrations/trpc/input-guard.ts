import { createCommonError } from '@kardhara/core/errors/common-errors.ts'

const MAX_INPUT_DEPTH = 12

// PostgreSQL cannot store NUL in text, nor an unpaired surrogate in JSON.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u

/** Refuses input that no procedure could store, before its own schema runs. */
export function assertStorableInput(value: unknown, depth = 0): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw createCommonError(
      'invalidCharacter',
      'Input contains a NUL character or an unpaired surrogate.',
    )
  }
  if (typeof value !== 'object' || value === null) return
  if (depth >= MAX_INPUT_DEPTH) {
    throw createCommonError(
      'invalidInput',
      `Input is nested more than ${MAX_INPUT_DEPTH} levels deep.`,
    )
  }
  for (const child of Object.values(value))
    assertStorableInput(child, depth + 1)
}
