import { notFound } from '@tanstack/react-router'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import type { AppClient } from '@kardhara/client/app-client.ts'

export async function loadStatute(
  { queryClient, trpc }: AppClient,
  path: string,
) {
  const statute = findStatute(path.toLowerCase())
  if (!statute) throw notFound()
  await queryClient.prefetchQuery(
    trpc.library.outline.queryOptions({ path: statute.path }),
  )
  return statute
}
