import { createFileRoute } from '@tanstack/react-router'
import { ReportsPage } from '#/features/discussions/components/reports-page.tsx'

export const Route = createFileRoute('/editor/reports')({
  component: ReportsPage,
})
