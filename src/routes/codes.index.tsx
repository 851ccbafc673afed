import { createFileRoute } from '@tanstack/react-router'
import { CodeBrowserPage } from '#/features/codes/components/code-browser-page.tsx'

export const Route = createFileRoute('/codes/')({
  loader: ({ context: { queryClient, trpc } }) =>
    queryClient.prefetchQuery(trpc.codes.top.queryOptions()),
  component: CodeBrowserPage,
})
