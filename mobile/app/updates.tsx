export { UpdatesScreen as default } from '@/features/lists/updates-screen.tsx'
