import { formatResourceByline } from '@kardhara/client/library/resource-labels.ts'
import { UPDATE_TONES, useUpdates } from '@kardhara/client/lists/use-updates.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { StatusBadge } from '@/components/data/resource-badges.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { DESTINATION_ICONS } from '@/features/shell/destination-icons.ts'
import { openPath } from '@/navigation/open-path.ts'
import { useListAddress } from '@/navigation/use-list-address.ts'
import { GroupHeading } from './group-heading.tsx'

export function UpdatesScreen() {
  const { t } = useTranslation('lists', { keyPrefix: 'updates' })
  const updates = useUpdates(useListAddress())
  return (
    <Screen
      isScrollable={false}
      title={t('title')}
      headerActions={
        <IconButton
          icon={DESTINATION_ICONS.notificationSettings}
          label={t('subscribe')}
          onPress={() => openPath(DESTINATION_PATHS.notificationSettings)}
        />
      }
    >
      <PagedList
        {...updates}
        header={<Chips {...updates.topicFilter} />}
        empty={
          <EmptyState
            icon={DESTINATION_ICONS.updates}
            title={t('empty.title')}
            message={t('empty.body')}
          />
        }
        getKey={(update) => String(update.id)}
        renderItem={(update, index) => (
          <>
            <GroupHeading label={updates.getGroupHeading(index)} />
            <Card
              className="gap-1.5 px-3.5 py-3"
              onPress={() => openPath(update.path)}
            >
              <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <Badge
                  tone={UPDATE_TONES[update.kind]}
                  label={t(`kind.${update.kind}`)}
                />
                <Text variant="caption" className="shrink font-medium">
                  {update.heading}
                </Text>
                {update.resource && (
                  <StatusBadge status={update.resource.displayStatus} />
                )}
              </View>
              <Text variant="label" numberOfLines={3}>
                {update.title}
              </Text>
              {update.resource && (
                <Text variant="caption" numberOfLines={1} className="text-xs">
                  {formatResourceByline(update.resource)}
                </Text>
              )}
            </Card>
          </>
        )}
      />
    </Screen>
  )
}
