import { useId } from 'react'
import { useTranslation } from 'react-i18next'
import { useRelatedResources } from '@kardhara/client/library/use-related-resources.ts'
import { ResourceRow } from '#/components/data/resource-row.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { ResourceDiscussions } from './lazy-panels.tsx'
import type { KeyboardEvent } from 'react'
import type {
  ReaderTab,
  ReaderTabOption,
} from '@kardhara/client/library/use-reader-tabs.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

function RelatedList({ path, type }: { path: string; type: ResourceType }) {
  const { t } = useTranslation('common')
  const { state, ...paging } = useRelatedResources(path, type)

  return (
    <ScreenStateView state={state}>
      {(items) => (
        <>
          <ul className="divide-y overflow-hidden rounded-card border bg-card">
            {items.map((item) => (
              <li key={item.id}>
                <ResourceRow
                  resource={item}
                  badgeLabel={t(`relation.${item.direction}.${item.relation}`)}
                />
              </li>
            ))}
          </ul>
          <ShowMore {...paging} className="mt-3" />
        </>
      )}
    </ScreenStateView>
  )
}

function selectAdjacentTab(event: KeyboardEvent<HTMLElement>) {
  const { previousElementSibling, nextElementSibling } = event.currentTarget
  const tab = {
    ArrowLeft: previousElementSibling,
    ArrowRight: nextElementSibling,
  }[event.key]
  if (!(tab instanceof HTMLElement) || !tab.offsetParent) return
  tab.focus()
  tab.click()
}

interface RelatedPanelProps {
  resource: ResourceDetail
  tabs: Array<ReaderTabOption>
  selectedTab: ReaderTab
  onSelect: (tab: ReaderTab) => void
}

/** Tabs above the text on a narrow window, and a rail beside it on a wide one. */
export function RelatedPanel({
  resource,
  tabs,
  selectedTab,
  onSelect,
}: RelatedPanelProps) {
  const { t } = useTranslation('reader')
  const id = useId()
  const hasRelated = tabs.some((tab) => tab.count)

  return (
    <div className="rail:absolute rail:inset-y-0 rail:left-full rail:ml-4 rail:w-78 print:hidden">
      <div className="flex flex-col gap-4 rail:side-panel rail:gap-2">
        <h2 className="py-1 font-semibold max-rail:hidden">
          {t('tabs.related')}
        </h2>
        {!hasRelated && (
          <p className="mb-1 text-muted max-rail:hidden">{t('tabs.none')}</p>
        )}
        <div
          role="tablist"
          aria-label={t('tabs.label')}
          className="flex shrink-0 max-rail:overflow-x-auto max-rail:border-b max-sm:-mx-4 max-sm:px-1 rail:mb-1 rail:flex-wrap rail:gap-1.5"
        >
          {tabs.map(({ value, label, count }) => (
            <button
              key={value}
              id={`${id}-${value}`}
              type="button"
              role="tab"
              aria-selected={value === selectedTab}
              tabIndex={value === selectedTab || !hasRelated ? 0 : -1}
              onClick={() => onSelect(value)}
              onKeyDown={selectAdjacentTab}
              className={`max-rail:tab ${value === 'text' ? 'rail:hidden' : 'rail:chip'}`}
            >
              {label}{' '}
              <span className="text-xs font-normal tabular-nums empty:hidden">
                {count}
              </span>
            </button>
          ))}
        </div>
        {selectedTab !== 'text' && (
          <div
            key={selectedTab}
            role="tabpanel"
            aria-labelledby={`${id}-${selectedTab}`}
            className="min-h-0 rail:overflow-y-auto rail:rounded-card"
          >
            {selectedTab === 'discussions' ? (
              <ResourceDiscussions resource={resource} />
            ) : (
              <RelatedList path={resource.path} type={selectedTab} />
            )}
          </div>
        )}
      </div>
    </div>
  )
}
