import { createFileRoute } from '@tanstack/react-router'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { loadStatute } from '#/features/library/components/browser/load-statute.ts'
import { StatuteBrowserPage } from '#/features/library/components/browser/statute-browser-page.tsx'

export const Route = createFileRoute('/acts/$statute/')({
  // An amending Act, such as /acts/finance-2021, is a resource and falls through to the reader.
  params: {
    parse: (params) =>
      findStatute(`/acts/${params.statute.toLowerCase()}`) ? params : false,
  },
  loader: ({ context, params }) =>
    loadStatute(context, `/acts/${params.statute}`),
  component: ActRoute,
})

function ActRoute() {
  return <StatuteBrowserPage statute={Route.useLoaderData()} />
}
