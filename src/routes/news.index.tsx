import { createFileRoute } from '@tanstack/react-router'
import {
  DocumentListPage,
  prefetchDocumentList,
} from '#/features/lists/components/document-list-page.tsx'

export const Route = createFileRoute('/news/')({
  loaderDeps: ({ search }) => search,
  loader: ({ context, deps }) => prefetchDocumentList(context, 'news', deps),
  component: () => <DocumentListPage type="news" />,
})
