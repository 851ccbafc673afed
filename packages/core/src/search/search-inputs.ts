import { z } from 'zod'
import { pageSchema, resourceTypeSchema } from '../library/library-inputs.ts'
import { STATUTE_PATHS } from '../library/statutes.ts'
import { MAX_QUERY_LENGTH } from './search-limits.ts'

export const suggestInput = z.object({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  /** Absent means all types. */
  type: resourceTypeSchema.optional(),
  /** Limits results to the provisions of one Act or of the Rules. */
  within: z.enum(STATUTE_PATHS).optional(),
})
export type SuggestInput = z.infer<typeof suggestInput>

export const searchInput = suggestInput.extend({
  page: pageSchema,
  /** False searches for `query` exactly as typed. */
  correctSpelling: z.boolean().default(true),
})
export type SearchInput = z.infer<typeof searchInput>
