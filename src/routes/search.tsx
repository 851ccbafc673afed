import { createFileRoute } from '@tanstack/react-router'
import { parseSearchInput } from '@kardhara/client/search/use-search.ts'
import { SearchPage } from '#/features/search/components/search-page.tsx'

export const Route = createFileRoute('/search')({
  loaderDeps: ({ search }) => search,
  loader: async ({ context: { queryClient, trpc }, deps }) => {
    const input = parseSearchInput(deps)
    if (input.query)
      await queryClient.prefetchQuery(trpc.search.query.queryOptions(input))
  },
  component: SearchPage,
})
