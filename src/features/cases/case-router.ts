import { caseListInput } from '@kardhara/core/library/library-inputs.ts'
import { createLibraryCache } from '#/features/library/library-cache-service.ts'
import {
  createRouter,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { listCases } from './case-service.ts'
import { listCaseFilterValues } from './case-store.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createCaseRouter(dependencies: Dependencies) {
  const readCached = createLibraryCache(dependencies.database)
  return createRouter({
    list: publicProcedure
      .input(caseListInput)
      .query(({ input }) =>
        input.query
          ? listCases(dependencies, input)
          : readCached(['list', input], () => listCases(dependencies, input)),
      ),
    filters: publicProcedure.query(() =>
      readCached(['filters'], () =>
        listCaseFilterValues(dependencies.database),
      ),
    ),
  })
}
