import { createFileRoute } from '@tanstack/react-router'
import { loadStatute } from '#/features/library/components/browser/load-statute.ts'
import { StatuteBrowserPage } from '#/features/library/components/browser/statute-browser-page.tsx'

export const Route = createFileRoute('/acts/$statute/')({
  loader: ({ context, params }) =>
    loadStatute(context, `/acts/${params.statute}`),
  component: ActRoute,
})

function ActRoute() {
  return <StatuteBrowserPage statute={Route.useLoaderData()} />
}
