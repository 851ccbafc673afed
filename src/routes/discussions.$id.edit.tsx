import { createFileRoute } from '@tanstack/react-router'
import { EditDiscussionPage } from '#/features/discussions/components/discussion-form-pages.tsx'

export const Route = createFileRoute('/discussions/$id/edit')({
  component: EditDiscussionPage,
})
