import { createFileRoute } from '@tanstack/react-router'
import { HomePage } from '#/features/home/components/home-page.tsx'

export const Route = createFileRoute('/')({
  loader: async ({ context: { queryClient, trpc } }) => {
    await Promise.all([
      queryClient.prefetchQuery(trpc.library.home.queryOptions()),
      queryClient.prefetchQuery(trpc.deadlines.list.queryOptions()),
    ])
  },
  component: HomePage,
})
