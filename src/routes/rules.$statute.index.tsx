import { createFileRoute } from '@tanstack/react-router'
import { loadStatute } from '#/features/library/components/browser/load-statute.ts'
import { StatuteBrowserPage } from '#/features/library/components/browser/statute-browser-page.tsx'

export const Route = createFileRoute('/rules/$statute/')({
  loader: ({ context, params }) =>
    loadStatute(context, `/rules/${params.statute}`),
  component: RulesRoute,
})

function RulesRoute() {
  return <StatuteBrowserPage statute={Route.useLoaderData()} />
}
