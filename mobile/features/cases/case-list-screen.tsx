import { useCaseList } from '@kardhara/client/cases/use-case-list.ts'
import { joinLabels } from '@kardhara/client/library/resource-labels.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { StatusBadge } from '@/components/data/resource-badges.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ResourceListScreen } from '@/features/lists/resource-list-screen.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { useListAddress } from '@/navigation/use-list-address.ts'

export function CaseListScreen() {
  const { t } = useTranslation(['lists', 'common'])
  return (
    <ResourceListScreen
      list={useCaseList(useListAddress())}
      renderItem={(decision) => (
        <Card
          className="gap-1.5 px-3.5 py-3"
          onPress={() => openPath(decision.path)}
        >
          <View className="flex-row flex-wrap gap-1.5">
            <Badge label={t(`common:caseCategory.${decision.category}`)} />
            {decision.hasAppeal && (
              <Badge tone="accent" label={t('hasAppeal')} />
            )}
            <StatusBadge status={decision.displayStatus} />
          </View>
          <Text variant="label" numberOfLines={3}>
            {decision.title}
          </Text>
          <Text variant="caption">{decision.forum}</Text>
          <Text variant="caption" numberOfLines={1} className="text-xs">
            {joinLabels(
              decision.issuedOn ? formatDate(decision.issuedOn) : t('undated'),
              decision.number,
            )}
          </Text>
        </Card>
      )}
    />
  )
}
