export { UploadsScreen as default } from '@/features/editorial/uploads-screen.tsx'
