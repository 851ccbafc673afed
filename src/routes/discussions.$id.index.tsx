import { createFileRoute } from '@tanstack/react-router'
import { DiscussionPage } from '#/features/discussions/components/discussion-page.tsx'

export const Route = createFileRoute('/discussions/$id/')({
  component: DiscussionPage,
})
