import { createFileRoute } from '@tanstack/react-router'
import { buildResourcePath } from '@kardhara/client/library/use-resource.ts'
import { ReaderPage } from '#/features/library/components/reader/reader-page.tsx'
import {
  ResourceRoute,
  loadResource,
} from '#/features/library/components/reader/resource-route.tsx'

export const Route = createFileRoute('/$')({
  // Nearly every visit reaches the reader, and in the entry chunk it costs no further requests.
  codeSplitGroupings: [],
  loader: ({ context, params }) =>
    loadResource(context, buildResourcePath(params._splat)),
  component: ReaderRoute,
})

function ReaderRoute() {
  return <ResourceRoute {...Route.useLoaderData()} page={ReaderPage} />
}
