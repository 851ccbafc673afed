export { SettlementScreen as default } from '@/features/rates/editing/settlement-screen.tsx'
