import { useTimeline } from '@kardhara/client/library/use-history.ts'
import { FlashList } from '@shopify/flash-list'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { RowGroup } from '@/components/data/list-row.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { NoteDetails } from '../reader/amendment-notes.tsx'
import { TextLink } from '../reader/text-link.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

const CONTENT_STYLE = { padding: 16 }

export function AmendmentTimeline({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation('reader')
  const stops = useTimeline(resource)

  return (
    <FlashList
      data={stops}
      keyExtractor={(stop) => stop.label}
      contentContainerStyle={CONTENT_STYLE}
      ListEmptyComponent={
        <EmptyState icon={History} title={t('history.noAmendments')} />
      }
      renderItem={({ item: { label, entries }, index }) => (
        <View className="flex-row gap-3">
          <View className="items-center">
            <View className="mt-1.5 h-3 w-3 rounded-sheet border-2 border-warning bg-warning-tint" />
            {index < stops.length - 1 && (
              <View className="mt-1.5 w-px flex-1 bg-line-strong" />
            )}
          </View>
          <View className="flex-1 gap-2 pb-6">
            <Text variant="heading">{label}</Text>
            <RowGroup>
              {entries.map(({ note, clauseLabel, clausePath }, entryIndex) => (
                <View key={entryIndex} className="px-3.5 pb-3">
                  <TextLink
                    label={clauseLabel}
                    onPress={() => openPath(clausePath)}
                  />
                  <NoteDetails note={note} onOpenPath={openPath} />
                </View>
              ))}
            </RowGroup>
          </View>
        </View>
      )}
    />
  )
}
