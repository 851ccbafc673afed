import {
  rateHistoryInput,
  rateLookupInput,
  rateSearchInput,
  rateTableInput,
} from '@kardhara/core/rates/rate-inputs.ts'
import {
  createRouter,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { createRateEditorRouter } from './editing/rate-editor-router.ts'
import { getRateHistory, lookupRates } from './rate-lookup-service.ts'
import { searchRates } from './rate-search-service.ts'
import { getRateTable } from './rate-table-service.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createRateRouter(dependencies: Dependencies) {
  return createRouter({
    editor: createRateEditorRouter(dependencies),
    lookup: publicProcedure
      .input(rateLookupInput)
      .query(({ input }) => lookupRates(dependencies, input)),
    search: publicProcedure
      .input(rateSearchInput)
      .query(({ input }) => searchRates(dependencies, input)),
    history: publicProcedure
      .input(rateHistoryInput)
      .query(({ input }) => getRateHistory(dependencies, input.code)),
    table: publicProcedure
      .input(rateTableInput)
      .query(({ input }) => getRateTable(dependencies, input)),
  })
}
