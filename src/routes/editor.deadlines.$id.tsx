import { createFileRoute } from '@tanstack/react-router'
import { DeadlineEditorPage } from '#/features/deadlines/components/deadline-editor-page.tsx'

export const Route = createFileRoute('/editor/deadlines/$id')({
  component: DeadlineEditorPage,
})
