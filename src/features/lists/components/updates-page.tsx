import { Bell, History } from 'lucide-react'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { formatResourceByline } from '@kardhara/client/library/resource-labels.ts'
import { UPDATE_TONES, useUpdates } from '@kardhara/client/lists/use-updates.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { ListPagination } from './list-pagination.tsx'
import { useListAddress } from './use-list-address.ts'

export function UpdatesPage() {
  const { t } = useTranslation('lists', { keyPrefix: 'updates' })
  const updates = useUpdates(useListAddress())
  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={
        <ButtonLink
          variant="secondary"
          icon={Bell}
          path={DESTINATION_PATHS.notificationSettings}
        >
          {t('subscribe')}
        </ButtonLink>
      }
    >
      <Chips {...updates.topicFilter} />
      <ScreenStateView
        state={updates.state}
        empty={
          <EmptyState
            icon={History}
            title={t('empty.title')}
            description={t('empty.body')}
          />
        }
      >
        {(items) => (
          <>
            <Card variant="list">
              {items.map(
                ({ id, path, kind, heading, title, resource }, index) => (
                  <Fragment key={id}>
                    {updates.getGroupHeading(index) && (
                      <h2 className="eyebrow bg-shell/50 px-4 py-2">
                        {updates.getGroupHeading(index)}
                      </h2>
                    )}
                    <PathLink
                      path={path}
                      className="flex flex-col gap-1.5 px-4 py-3 -outline-offset-2 transition-colors hover:bg-ink/3"
                    >
                      <span className="flex flex-wrap items-center gap-x-2 gap-y-1 text-xs font-medium text-muted">
                        <Badge tone={UPDATE_TONES[kind]}>
                          {t(`kind.${kind}`)}
                        </Badge>
                        {heading}
                        {resource && (
                          <StatusBadge status={resource.displayStatus} />
                        )}
                      </span>
                      <span className="line-clamp-2 font-medium">{title}</span>
                      {resource && (
                        <span className="text-xs text-muted">
                          {formatResourceByline(resource)}
                        </span>
                      )}
                    </PathLink>
                  </Fragment>
                ),
              )}
            </Card>
            <ListPagination list={updates} />
          </>
        )}
      </ScreenStateView>
    </Page>
  )
}
