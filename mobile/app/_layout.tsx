export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen.tsx'
export { RootLayout as default } from '@/features/shell/root-layout.tsx'

/** A screen opened by a link or a push has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' }
