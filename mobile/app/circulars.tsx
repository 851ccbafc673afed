import { DocumentListScreen } from '@/features/lists/document-list-screen.tsx'

export default function CircularsRoute() {
  return <DocumentListScreen type="circular" />
}
