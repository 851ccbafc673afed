export { NotificationSettingsScreen as default } from '@/features/alerts/notification-settings-screen.tsx'
