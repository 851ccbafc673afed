import { DocumentListScreen } from '@/features/lists/document-list-screen.tsx'

export default function FaqsRoute() {
  return <DocumentListScreen type="faq" />
}
