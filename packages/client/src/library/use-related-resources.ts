import { useAppClient } from '../app-context.ts'
import { usePagedQuery } from '../state/use-paged-query.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

/** The resources of one `type` that are linked to `path`, from either end. Nothing is fetched unless `enabled`. */
export function useRelatedResources(
  path: string,
  type: ResourceType,
  enabled = true,
) {
  const { trpc, trpcClient } = useAppClient()
  return usePagedQuery({
    queryKey: trpc.library.related.queryKey({ path, type }),
    fetchPage: (page) => trpcClient.library.related.query({ path, type, page }),
    enabled,
  })
}
