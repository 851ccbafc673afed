import { createFileRoute } from '@tanstack/react-router'
import {
  DocumentListPage,
  prefetchDocumentList,
} from '#/features/lists/components/document-list-page.tsx'

export const Route = createFileRoute('/notifications/')({
  loaderDeps: ({ search }) => search,
  loader: ({ context, deps }) =>
    prefetchDocumentList(context, 'notification', deps),
  component: () => <DocumentListPage type="notification" />,
})
