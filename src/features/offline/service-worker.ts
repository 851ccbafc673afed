/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core'
import { precacheAndRoute } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { NetworkFirst, NetworkOnly } from 'workbox-strategies'
import { addPushHandlers } from '#/platform/push-handlers.ts'
import type { PrecacheEntry } from 'workbox-precaching'

declare const self: ServiceWorkerGlobalScope
/** The app shell and the built files, supplied by service-worker-plugin.ts. */
declare const PRECACHE_ENTRIES: Array<PrecacheEntry>

const ASSET_DESTINATIONS: Array<RequestDestination> = [
  'script',
  'style',
  'font',
  'image',
]

precacheAndRoute(PRECACHE_ENTRIES, { ignoreURLParametersMatching: [/^to$/] })

async function redirectToAppShell({ request }: { request: Request }) {
  const { pathname, search, hash } = new URL(request.url)
  return Response.redirect(
    `/app-shell?${new URLSearchParams({ to: pathname + search + hash })}`,
  )
}

// Pages are never cached, so that old law cannot appear without its saved date. The shell reads the app's own cache.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: 10,
  plugins: [{ handlerDidError: redirectToAppShell }],
})
registerRoute(new NavigationRoute(pageStrategy, { denylist: [/^\/api\//] }))

// Files that are not precached, such as the fonts of other scripts, are kept once used.
registerRoute(
  ({ request, sameOrigin }) =>
    sameOrigin && ASSET_DESTINATIONS.includes(request.destination),
  new NetworkFirst({ cacheName: 'assets' }),
)

addPushHandlers(self)
void self.skipWaiting()
clientsClaim()
