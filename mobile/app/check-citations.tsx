export { CitationCheckScreen as default } from '@/features/assistant/citation-check-screen.tsx'
