import { createFileRoute } from '@tanstack/react-router'
import { parseCaseListInput } from '@kardhara/client/cases/use-case-list.ts'
import { CaseListPage } from '#/features/cases/components/case-list-page.tsx'

export const Route = createFileRoute('/cases/')({
  loaderDeps: ({ search }) => search,
  loader: async ({ context: { queryClient, trpc }, deps }) => {
    await Promise.all([
      queryClient.prefetchQuery(
        trpc.cases.list.queryOptions(parseCaseListInput(deps)),
      ),
      queryClient.prefetchQuery(trpc.cases.filters.queryOptions()),
    ])
  },
  component: CaseListPage,
})
