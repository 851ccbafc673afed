import { Navigate, createFileRoute } from '@tanstack/react-router'

/** A page with no server-rendered content. Offline, the service worker answers every address with it. */
export const Route = createFileRoute('/app-shell')({
  ssr: false,
  component: () => <Navigate to="/" replace />,
})
