import { createFileRoute } from '@tanstack/react-router'
import { DeadlinesPage } from '#/features/deadlines/components/deadlines-page.tsx'

export const Route = createFileRoute('/deadlines')({
  loader: ({ context: { queryClient, trpc } }) =>
    queryClient.prefetchQuery(trpc.deadlines.list.queryOptions()),
  component: DeadlinesPage,
})
