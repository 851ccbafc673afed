import { z } from 'zod'
import {
  isoDateSchema,
  pageSchema,
  pathSchema,
} from '../library/library-inputs.ts'

/** Returns the digits of a typed code ("HSN 0406 10.00"), or undefined if `text` is not a code. */
export function parseTypedCode(text: string): string | undefined {
  const compact = text.normalize('NFKC').replace(/[\s.:\p{Pd}\p{Cf}]/gu, '')
  return /^(?:hsn|sac|chapter|heading)?(?:code)?(\d{2,8})$/i.exec(compact)?.[1]
}

export const codeSchema = z
  .string()
  .max(40)
  .transform((text) => parseTypedCode(text) ?? '')
  .pipe(z.string().min(2, 'code must have from 2 to 8 digits'))

export const rateHistoryInput = z.object({ code: codeSchema })

export const rateLookupInput = rateHistoryInput.extend({
  on: isoDateSchema.optional(),
})

export const rateSearchInput = z.object({
  query: z.string().trim().min(1).max(300),
  on: isoDateSchema.optional(),
})

/** `on` defaults to today, or to the nearest day on which the table was in force. */
export const rateTableInput = z.object({
  path: pathSchema,
  on: isoDateSchema.optional(),
  /** A code, a serial or words. */
  query: z.string().trim().max(300).optional(),
  page: pageSchema,
})
