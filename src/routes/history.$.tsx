import { createFileRoute } from '@tanstack/react-router'
import { buildResourcePath } from '@kardhara/client/library/use-resource.ts'
import { HistoryPage } from '#/features/library/components/history/history-page.tsx'
import {
  ResourceRoute,
  loadResource,
} from '#/features/library/components/reader/resource-route.tsx'

export const Route = createFileRoute('/history/$')({
  loader: ({ context, params }) =>
    loadResource(context, buildResourcePath(params._splat)),
  component: HistoryRoute,
})

function HistoryRoute() {
  return <ResourceRoute {...Route.useLoaderData()} page={HistoryPage} />
}
