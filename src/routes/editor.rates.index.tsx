import { createFileRoute } from '@tanstack/react-router'
import { RateListEditorPage } from '#/features/rates/components/editing/rate-list-editor-page.tsx'

export const Route = createFileRoute('/editor/rates/')({
  component: RateListEditorPage,
})
