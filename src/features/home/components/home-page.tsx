import { useTranslation } from 'react-i18next'
import { useHome } from '@kardhara/client/home/use-home.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { PageHead } from '#/components/data/page-head.tsx'
import { PageFrame, Section } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { TONE_CLASSES, cn } from '#/components/ui/class-names.ts'
import { NextDeadlines } from '#/features/deadlines/components/next-deadlines.tsx'
import { NewsList } from '#/features/lists/components/news-list.tsx'
import { SavedCopyNotice } from '#/features/offline/components/saved-copy-notice.tsx'
import { DESTINATION_ICONS } from '#/features/shell/components/destinations.ts'
import { HomeSearch } from './home-search.tsx'
import type { HomeModel } from '@kardhara/client/home/use-home.ts'

function HomeTile({
  name,
  path,
  label,
  caption,
  tone,
}: HomeModel['tiles'][number]) {
  const Icon = DESTINATION_ICONS[name]
  return (
    <PathLink
      path={path}
      className="flex flex-col items-center rounded-card bg-card px-1 py-3 shadow-card transition-shadow hover:shadow-raised @xl:items-start @xl:px-3.5"
    >
      <span
        className={cn(
          'mb-2 grid size-9 place-items-center rounded-xl',
          TONE_CLASSES[tone],
        )}
      >
        <Icon className="size-5" strokeWidth={1.75} />
      </span>
      <span className="font-medium">{label}</span>
      <span className="text-xs text-muted @max-xl:hidden">{caption}</span>
    </PathLink>
  )
}

export function HomePage() {
  const { t } = useTranslation(['home', 'common'])
  const { state, today, tiles } = useHome()
  return (
    <PageFrame className="@container gap-6">
      <PageHead />
      <HomeSearch today={today} />
      <nav
        aria-label={t('browse')}
        className="grid grid-cols-2 gap-2 @xs:grid-cols-3 @xl:grid-cols-4 @xl:gap-3 @4xl:grid-cols-6"
      >
        {tiles.map((tile) => (
          <HomeTile key={tile.name} {...tile} />
        ))}
      </nav>
      <SavedCopyNotice procedure="library.home" />
      {state.status === 'empty' ? (
        <EmptyState
          icon={DESTINATION_ICONS.acts}
          title={t('empty.title')}
          description={t('empty.body')}
        />
      ) : (
        <div className="grid items-start gap-6 @4xl:grid-cols-3">
          <NextDeadlines />
          <Section
            title={t('news.title')}
            action={
              <PathLink path={DESTINATION_PATHS.news} className="link">
                {t('news.all')}
              </PathLink>
            }
            className="@4xl:order-first @4xl:col-span-2"
          >
            <ScreenStateView state={state}>
              {({ news }) =>
                news.length > 0 ? (
                  <NewsList items={news} />
                ) : (
                  <EmptyState
                    icon={DESTINATION_ICONS.news}
                    title={t('news.empty')}
                  />
                )
              }
            </ScreenStateView>
          </Section>
        </div>
      )}
      <p className="pt-2 text-center text-xs text-muted">
        {t('common:notGovernment')}{' '}
        <PathLink
          path={DESTINATION_PATHS.about}
          className="link whitespace-nowrap"
        >
          {t('sources')}
        </PathLink>
      </p>
    </PageFrame>
  )
}
