export { ReportsScreen as default } from '@/features/discussions/reports-screen.tsx'
