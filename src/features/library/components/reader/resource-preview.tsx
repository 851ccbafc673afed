import { useCallback } from 'react'
import { useResource } from '@kardhara/client/library/use-resource.ts'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { SkeletonLines } from '#/components/ui/skeleton.tsx'
import { ResourceBody } from './resource-body.tsx'

/** Loads the resource at `path` into a scrolling pane, opened at the path's anchor if it has one. */
export function ResourcePreview({
  path: address,
  className,
}: {
  path: string
  className?: string
}) {
  const { path, anchor } = splitAnchor(address)
  const state = useResource(path)
  const isReady = state.status === 'ready'

  const revealAnchor = useCallback(
    (pane: HTMLElement | null) => {
      const row =
        isReady && anchor && pane?.querySelector(`#${CSS.escape(anchor)}`)
      if (!pane || !row) return
      pane.scrollTop +=
        row.getBoundingClientRect().top -
        pane.getBoundingClientRect().top -
        pane.clientHeight / 3
      row.toggleAttribute('data-arrived', true)
      return () => row.removeAttribute('data-arrived')
    },
    [anchor, isReady],
  )

  return (
    <div
      key={path}
      ref={revealAnchor}
      tabIndex={0}
      className={cn('overflow-y-auto', className)}
    >
      <ScreenStateView state={state} loading={<SkeletonLines />}>
        {(resource) => <ResourceBody resource={resource} />}
      </ScreenStateView>
    </div>
  )
}
