import { createFileRoute } from '@tanstack/react-router'
import { ResourceEditorPage } from '#/features/editorial/components/resource-editor-page.tsx'

export const Route = createFileRoute('/editor/resources/$id')({
  component: ResourceEditorPage,
})
