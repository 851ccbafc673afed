import {
  searchInput,
  suggestInput,
} from '@kardhara/core/search/search-inputs.ts'
import {
  createRouter,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { searchLibrary, suggestResults } from './search-service.ts'
import type { SearchDependencies } from './retrieval-service.ts'

export function createSearchRouter(dependencies: SearchDependencies) {
  return createRouter({
    query: publicProcedure
      .input(searchInput)
      .query(({ input }) => searchLibrary(dependencies, input)),
    suggest: publicProcedure
      .input(suggestInput)
      .query(({ input }) => suggestResults(dependencies, input)),
  })
}
