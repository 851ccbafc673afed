export { VersionEditorScreen as default } from '@/features/rates/editing/version-editor-screen.tsx'
