export { CodeBrowserScreen as default } from '@/features/codes/code-browser-screen.tsx'
