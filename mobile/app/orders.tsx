import { DocumentListScreen } from '@/features/lists/document-list-screen.tsx'

export default function OrdersRoute() {
  return <DocumentListScreen type="order" />
}
