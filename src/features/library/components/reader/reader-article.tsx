import { useMemo } from 'react'
import { buildReaderText } from '@kardhara/client/library/reader-rows.ts'
import { useFind } from '@kardhara/client/library/use-find.ts'
import { useReaderTabs } from '@kardhara/client/library/use-reader-tabs.ts'
import { useQueryParams } from '#/components/data/query-params.ts'
import { cn } from '#/components/ui/class-names.ts'
import { SavedCopyNotice } from '#/features/offline/components/saved-copy-notice.tsx'
import { AppealTreeView } from './appeal-tree-view.tsx'
import { RateTableOnDate } from './lazy-panels.tsx'
import { ReaderToolbar } from './reader-toolbar.tsx'
import { RelatedPanel } from './related-panel.tsx'
import { NeighbourLinks, ResourceSource } from './resource-footer.tsx'
import { ResourceHeader } from './resource-header.tsx'
import { ResourceText } from './resource-text.tsx'
import { useReaderLayout } from './use-reader-layout.ts'
import { useArrivalHighlight } from './use-reading-position.ts'
import type { ReaderTab } from '@kardhara/client/library/use-reader-tabs.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

/** The tab lives in the address, so that Back returns to it. The rail starts on the first related type. */
function useSelectedTab(resource: ResourceDetail) {
  const [params, setParams] = useQueryParams()
  const { hasRail } = useReaderLayout()
  const tabs = useReaderTabs(resource)
  const defaultTab = hasRail ? tabs.find((tab) => tab.count) : tabs[0]
  const selectedTab =
    (tabs.find((tab) => tab.value === params.tab) ?? defaultTab)?.value ??
    'text'
  const selectTab = (tab: ReaderTab) =>
    setParams({ tab: tab === 'text' ? undefined : tab })
  return {
    tabs,
    selectedTab,
    selectTab,
    isTextHidden: !hasRail && selectedTab !== 'text',
  }
}

export function ReaderArticle({
  resource,
  onOpenOutline,
}: {
  resource: ResourceDetail
  onOpenOutline?: () => void
}) {
  const text = useMemo(() => buildReaderText(resource), [resource])
  const find = useFind(text.rows)
  const { tabs, selectedTab, selectTab, isTextHidden } =
    useSelectedTab(resource)
  useArrivalHighlight(text.rows)

  function openFind() {
    if (isTextHidden) selectTab('text')
    find.setIsOpen(true)
  }

  return (
    <article className="relative max-w-195 min-w-0 grow basis-0 bg-card sm:rounded-card sm:shadow-card rail:mr-82 print:m-0 print:max-w-none print:shadow-none">
      <ReaderToolbar
        resource={resource}
        rows={text.rows}
        find={find}
        onOpenFind={openFind}
        onOpenOutline={onOpenOutline}
      />
      <div
        className={cn(
          'flex flex-col gap-6 px-4 py-6 sm:px-10 sm:py-8 print:py-0 print:pr-0 print:pl-4',
          find.isOpen && 'mt-12',
        )}
      >
        <SavedCopyNotice
          procedure="library.read"
          input={{ path: resource.path }}
        />
        <ResourceHeader resource={resource} />
        <RelatedPanel
          resource={resource}
          tabs={tabs}
          selectedTab={selectedTab}
          onSelect={selectTab}
        />
        <div
          className={cn(
            'flex flex-col gap-6',
            isTextHidden && 'not-print:max-rail:hidden',
            text.rows.length > 0 && 'rail:border-t rail:pt-5',
          )}
        >
          {resource.appealTree && (
            <AppealTreeView
              tree={resource.appealTree}
              currentPath={resource.path}
            />
          )}
          {resource.type === 'notification' && (
            <RateTableOnDate path={resource.path} />
          )}
          <ResourceText resource={resource} text={text} find={find} />
          <ResourceSource resource={resource} />
          <NeighbourLinks resource={resource} />
        </div>
      </div>
    </article>
  )
}
