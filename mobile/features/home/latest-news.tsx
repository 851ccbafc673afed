import { formatResourceByline } from '@kardhara/client/library/resource-labels.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Section } from '@/components/layout/section.tsx'
import { LinkButton } from '@/components/ui/link-button.tsx'
import { DESTINATION_ICONS } from '@/features/shell/destination-icons.ts'
import { openPath } from '@/navigation/open-path.ts'
import type { HomeModel } from '@kardhara/client/home/use-home.ts'

export function LatestNews({ state }: Pick<HomeModel, 'state'>) {
  const { t } = useTranslation('home')
  return (
    <Section
      title={t('news.title')}
      action={
        <LinkButton
          variant="ghost"
          size="compact"
          className="-mr-3"
          label={t('news.all')}
          path={DESTINATION_PATHS.news}
        />
      }
    >
      <ScreenStateView state={state}>
        {({ news }) =>
          news.length === 0 ? (
            <EmptyState icon={DESTINATION_ICONS.news} title={t('news.empty')} />
          ) : (
            <RowGroup>
              {news.map((item) => (
                <ListRow
                  key={item.id}
                  title={item.title}
                  subtitle={formatResourceByline(item)}
                  onPress={() => openPath(item.path)}
                />
              ))}
            </RowGroup>
          )
        }
      </ScreenStateView>
    </Section>
  )
}
