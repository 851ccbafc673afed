import { createFileRoute } from '@tanstack/react-router'
import { parseUpdatesInput } from '@kardhara/client/lists/use-updates.ts'
import { UpdatesPage } from '#/features/lists/components/updates-page.tsx'

export const Route = createFileRoute('/updates')({
  loaderDeps: ({ search }) => search,
  loader: ({ context: { queryClient, trpc }, deps }) =>
    queryClient.prefetchQuery(
      trpc.library.updates.queryOptions(parseUpdatesInput(deps)),
    ),
  component: UpdatesPage,
})
