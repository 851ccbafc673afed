import { DocumentListScreen } from '@/features/lists/document-list-screen.tsx'

export default function NotificationsRoute() {
  return <DocumentListScreen type="notification" />
}
