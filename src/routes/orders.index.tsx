import { createFileRoute } from '@tanstack/react-router'
import {
  DocumentListPage,
  prefetchDocumentList,
} from '#/features/lists/components/document-list-page.tsx'

export const Route = createFileRoute('/orders/')({
  loaderDeps: ({ search }) => search,
  loader: ({ context, deps }) => prefetchDocumentList(context, 'order', deps),
  component: () => <DocumentListPage type="order" />,
})
