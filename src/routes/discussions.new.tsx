import { createFileRoute } from '@tanstack/react-router'
import { NewDiscussionPage } from '#/features/discussions/components/discussion-form-pages.tsx'

export const Route = createFileRoute('/discussions/new')({
  component: NewDiscussionPage,
})
