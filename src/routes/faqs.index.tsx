import { createFileRoute } from '@tanstack/react-router'
import {
  DocumentListPage,
  prefetchDocumentList,
} from '#/features/lists/components/document-list-page.tsx'

export const Route = createFileRoute('/faqs/')({
  loaderDeps: ({ search }) => search,
  loader: ({ context, deps }) => prefetchDocumentList(context, 'faq', deps),
  component: () => <DocumentListPage type="faq" />,
})
