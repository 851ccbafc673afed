export { DeadlineEditorScreen as default } from '@/features/deadlines/deadline-editor-screen.tsx'
