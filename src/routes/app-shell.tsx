import { createFileRoute } from '@tanstack/react-router'
import { useEffect } from 'react'
import { parseReturnPath } from '@kardhara/client/account/sign-in-path.ts'
import { useOpenPath } from '#/components/data/use-open-path.ts'

/** The one page that the service worker stores. Offline, it starts the app and then opens the address in `to`. */
export const Route = createFileRoute('/app-shell')({ component: AppShellRoute })

function AppShellRoute() {
  const path = parseReturnPath(Route.useSearch().to)
  const openPath = useOpenPath({ replace: true })
  useEffect(() => openPath(path), [openPath, path])
  return <meta name="robots" content="noindex" />
}
