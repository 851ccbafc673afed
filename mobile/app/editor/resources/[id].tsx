export { ResourceEditorScreen as default } from '@/features/editorial/resource-editor-screen.tsx'
