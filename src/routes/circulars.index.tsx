import { createFileRoute } from '@tanstack/react-router'
import {
  DocumentListPage,
  prefetchDocumentList,
} from '#/features/lists/components/document-list-page.tsx'

export const Route = createFileRoute('/circulars/')({
  loaderDeps: ({ search }) => search,
  loader: ({ context, deps }) =>
    prefetchDocumentList(context, 'circular', deps),
  component: () => <DocumentListPage type="circular" />,
})
