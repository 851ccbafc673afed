import { usePlatform } from '@kardhara/client/app-context.ts'
import { buildHistoryPath } from '@kardhara/client/library/resource-labels.ts'
import { useCitationActions } from '@kardhara/client/library/use-citation-actions.ts'
import { useResourceHeader } from '@kardhara/client/library/use-resource-header.ts'
import FileDown from 'lucide-react-native/icons/file-down'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Quote from 'lucide-react-native/icons/quote'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { StatusBadge } from '@/components/data/resource-badges.tsx'
import { Chip } from '@/components/ui/chips.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { ReaderNotices } from './reader-notices.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

function HeaderActions({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation('reader')
  const { openUrl, publicUrl } = usePlatform()
  const { copyCitation } = useCitationActions(resource)
  const { provision, officialCopyUrl, path } = resource

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {provision && (
        <Chip
          role="link"
          label={t('history.heading')}
          trailingIcon={History}
          onPress={() => openPath(buildHistoryPath(path))}
        />
      )}
      {!provision && officialCopyUrl !== null && (
        <Chip
          role="link"
          label={t('source.officialCopy')}
          trailingIcon={FileDown}
          onPress={() => void openUrl(publicUrl + officialCopyUrl)}
        />
      )}
      <Chip
        label={copyCitation.label}
        trailingIcon={Quote}
        onPress={copyCitation.run}
      />
    </View>
  )
}

export function ResourceHeader({ resource }: { resource: ResourceDetail }) {
  const { heading, context, isTitleLong, editionLabel, facts, notices } =
    useResourceHeader(resource)

  return (
    <View className="gap-3">
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <Text variant="overline" className="shrink">
            {heading}
          </Text>
          <StatusBadge status={resource.displayStatus} />
        </View>
        <Text
          selectable
          variant={isTitleLong ? 'heading' : 'title'}
          className="font-serif-semibold"
        >
          {resource.title}
        </Text>
        {context ? <Text variant="caption">{context}</Text> : null}
        {editionLabel ? (
          <Text className="font-medium text-sm">{editionLabel}</Text>
        ) : null}
      </View>
      {facts.length > 0 && (
        <View className="flex-row flex-wrap gap-x-6 gap-y-2">
          {facts.map(({ label, value }) => (
            <View key={label} accessible className="shrink">
              <Text className="text-xs text-muted">{label}</Text>
              <Text className="font-medium text-sm">{value}</Text>
            </View>
          ))}
        </View>
      )}
      <ReaderNotices notices={notices} />
      <HeaderActions resource={resource} />
    </View>
  )
}
