import { createFileRoute } from '@tanstack/react-router'
import { CitationCheckPage } from '#/features/assistant/components/citation-check-page.tsx'

export const Route = createFileRoute('/check-citations')({
  component: CitationCheckPage,
})
