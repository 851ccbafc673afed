import { notFound } from '@tanstack/react-router'
import { getErrorCode } from '@kardhara/client/api/api-errors.ts'
import {
  MISSING_RESOURCE_CODES,
  isResourceMissing,
  useResource,
} from '@kardhara/client/library/use-resource.ts'
import { PageHead } from '#/components/data/page-head.tsx'
import { PageFrame } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { SkeletonLines } from '#/components/ui/skeleton.tsx'
import { NotFoundPage } from '#/features/shell/components/not-found-page.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { AppClient } from '@kardhara/client/app-client.ts'
import type { ComponentType } from 'react'

/** The loader of a route that shows the resource at `path`. */
export async function loadResource(
  { queryClient, trpc }: AppClient,
  path: string,
) {
  try {
    await queryClient.ensureQueryData(trpc.library.read.queryOptions({ path }))
  } catch (error) {
    if (MISSING_RESOURCE_CODES.includes(getErrorCode(error))) throw notFound()
    // The server answers with an error status; a browser shows the failure with Retry.
    if (import.meta.env.SSR) throw error
  }
  return { path }
}

interface ResourceRouteProps {
  path: string
  page: ComponentType<{ resource: ResourceDetail }>
}

export function ResourceRoute({
  path,
  page: ResourcePage,
}: ResourceRouteProps) {
  const state = useResource(path)
  if (state.status === 'ready') return <ResourcePage resource={state.data} />
  if (isResourceMissing(state)) return <NotFoundPage />

  return (
    <PageFrame width="column">
      <PageHead />
      <ScreenStateView
        state={state}
        loading={<SkeletonLines />}
        children={() => null}
      />
    </PageFrame>
  )
}
