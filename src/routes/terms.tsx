import { createFileRoute } from '@tanstack/react-router'
import { LegalPage } from '#/features/account/components/legal-page.tsx'

export const Route = createFileRoute('/terms')({
  component: () => <LegalPage name="terms" />,
})
