import { createFileRoute } from '@tanstack/react-router'
import { NotificationSettingsPage } from '#/features/alerts/components/notification-settings-page.tsx'

export const Route = createFileRoute('/settings/notifications')({
  component: NotificationSettingsPage,
})
