import { z } from 'zod'
import { codeSchema } from '@kardhara/core/rates/rate-inputs.ts'
import {
  createRouter,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { createLibraryCache } from '../library/library-cache-service.ts'
import { readCodeDetail } from './code-service.ts'
import { findTopCodes } from './code-store.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createCodeRouter({ database }: Dependencies) {
  const readCached = createLibraryCache(database)

  return createRouter({
    top: publicProcedure.query(() =>
      readCached(['top'], () => findTopCodes(database)),
    ),
    read: publicProcedure
      .input(z.object({ code: codeSchema }))
      .query(({ input }) => readCodeDetail(database, input.code)),
  })
}
