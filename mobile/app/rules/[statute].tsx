export { RuleBrowserScreen as default } from '@/features/library/browser/statute-browser-screen.tsx'
