export { DiscussionsScreen as default } from '@/features/discussions/discussions-screen.tsx'
