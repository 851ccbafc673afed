export { NewDiscussionScreen as default } from '@/features/discussions/discussion-form-screens.tsx'
