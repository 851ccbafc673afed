import { DocumentListScreen } from '@/features/lists/document-list-screen.tsx'

export default function NewsRoute() {
  return <DocumentListScreen type="news" />
}
