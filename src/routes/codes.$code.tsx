import { createFileRoute, notFound } from '@tanstack/react-router'
import { isChapterCode, isCode } from '@kardhara/core/codes/code-tree.ts'
import { CodePage } from '#/features/codes/components/code-page.tsx'

export const Route = createFileRoute('/codes/$code')({
  async loader({ context: { queryClient, trpc }, params: { code }, location }) {
    if (!isCode(code)) throw notFound()
    const showsRatesForToday = !isChapterCode(code) && location.searchStr === ''
    await Promise.all([
      queryClient.prefetchQuery(trpc.codes.read.queryOptions({ code })),
      showsRatesForToday &&
        queryClient.prefetchQuery(trpc.rates.lookup.queryOptions({ code })),
    ])
  },
  component: CodeRoute,
})

function CodeRoute() {
  return <CodePage code={Route.useParams().code} />
}
