export { HistoryScreen as default } from '@/features/library/history/history-screen.tsx'
