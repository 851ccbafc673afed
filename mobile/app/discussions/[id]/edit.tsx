export { EditDiscussionScreen as default } from '@/features/discussions/discussion-form-screens.tsx'
