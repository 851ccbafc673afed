import { createFileRoute } from '@tanstack/react-router'
import { UploadsPage } from '#/features/editorial/components/uploads-page.tsx'

export const Route = createFileRoute('/editor/uploads')({
  component: UploadsPage,
})
