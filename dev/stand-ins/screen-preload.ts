// Stands in for the service worker's precache, which needs a build: loads the screens' code so that they open offline.
import { loadAllStrings } from '#/platform/website-strings.ts'
import { routeTree } from '#/routeTree.gen.ts'
import type { AnyRoute } from '@tanstack/react-router'

await loadAllStrings()
for (const route of Object.values<AnyRoute>({ ...routeTree.children })) {
  await route.options.component?.preload?.()
}
