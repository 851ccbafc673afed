import { z } from 'zod'
import { CASE_CATEGORIES } from './cases.ts'
import { RESOURCE_TYPES } from './resource.ts'
import { STATUTE_PATHS } from './statutes.ts'
import { TOPICS } from './topics.ts'

/** PostgreSQL has no year 0, which an ISO date allows. */
export const isoDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', 'date must be in 1900 or later')
export const pathSchema = z.string().trim().toLowerCase().min(2).max(300)
export const pageSchema = z.number().int().min(1).max(10_000).default(1)
export const resourceTypeSchema = z.enum(RESOURCE_TYPES)

export const pathInput = z.object({ path: pathSchema })
export const outlineInput = z.object({ path: z.enum(STATUTE_PATHS) })
export const editionInput = pathInput.extend({ editionDate: isoDateSchema })
export const relatedInput = pathInput.extend({
  type: resourceTypeSchema,
  page: pageSchema,
})

export const listInput = z.object({
  type: resourceTypeSchema,
  query: z.string().trim().max(300).optional(),
  year: z.number().int().min(1900).max(2200).optional(),
  series: z.string().max(200).optional(),
  status: z
    .enum(['in_force', 'amended', 'superseded', 'withdrawn', 'unverified'])
    .optional(),
  page: pageSchema,
})

export const caseListInput = listInput
  .pick({ query: true, year: true, page: true })
  .extend({
    category: z.enum(CASE_CATEGORIES).optional(),
    forum: z.string().max(200).optional(),
  })

export const updatesInput = z.object({
  topic: z.enum(TOPICS).optional(),
  page: pageSchema,
})

export const summariesInput = z.object({ ids: z.array(z.guid()).max(100) })
