export { QueueScreen as default } from '@/features/editorial/queue-screen.tsx'
