export { RateListEditorScreen as default } from '@/features/rates/editing/rate-list-editor-screen.tsx'
