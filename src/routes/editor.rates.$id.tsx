import { createFileRoute } from '@tanstack/react-router'
import { VersionEditorPage } from '#/features/rates/components/editing/version-editor-page.tsx'

export const Route = createFileRoute('/editor/rates/$id')({
  component: VersionEditorPage,
})
