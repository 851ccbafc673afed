export { DeadlineListEditorScreen as default } from '@/features/deadlines/deadline-list-editor-screen.tsx'
