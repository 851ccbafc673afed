import { createFileRoute } from '@tanstack/react-router'
import { SettlementPage } from '#/features/rates/components/editing/settlement-page.tsx'

export const Route = createFileRoute('/editor/rates/instruction')({
  component: SettlementPage,
})
