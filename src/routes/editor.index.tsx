import { createFileRoute } from '@tanstack/react-router'
import { QueuePage } from '#/features/editorial/components/queue-page.tsx'

export const Route = createFileRoute('/editor/')({ component: QueuePage })
