import { createFileRoute } from '@tanstack/react-router'
import { DeadlineListEditorPage } from '#/features/deadlines/components/deadline-list-editor-page.tsx'

export const Route = createFileRoute('/editor/deadlines/')({
  component: DeadlineListEditorPage,
})
