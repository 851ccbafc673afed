import { createFileRoute } from '@tanstack/react-router'
import { LegalPage } from '#/features/account/components/legal-page.tsx'

export const Route = createFileRoute('/contact')({
  component: () => <LegalPage name="contact" />,
})
