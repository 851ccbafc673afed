import { usePlatform } from '@kardhara/client/app-context.ts'
import { joinLabels } from '@kardhara/client/library/resource-labels.ts'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Card } from '@/components/ui/card.tsx'
import { Text } from '@/components/ui/text.tsx'
import { NoteMarkers } from './amendment-notes.tsx'
import { AppealTreeView } from './appeal-tree-view.tsx'
import { TextLink } from './text-link.tsx'
import type { NumberedNote } from '@kardhara/client/library/reader-rows.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { TextSelection } from './text-row.tsx'

interface TextLeadProps {
  resource: ResourceDetail
  headingNotes: Array<NumberedNote>
  onSelect: (selection: TextSelection) => void
}

/** What precedes the wording: a case's appeal tree, or the notes on a whole provision. */
export function TextLead({ resource, headingNotes, onSelect }: TextLeadProps) {
  return (
    <>
      {resource.appealTree && (
        <AppealTreeView
          tree={resource.appealTree}
          currentPath={resource.path}
        />
      )}
      <NoteMarkers notes={headingNotes} onOpen={(note) => onSelect({ note })} />
    </>
  )
}

export function ResourceSource({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation(['reader', 'common'])
  const { openUrl, publicUrl } = usePlatform()
  const { officialUrl, officialCopyUrl, provision } = resource
  if (resource.isReferenceOnly) return null

  return (
    <View className="border-b border-line bg-card px-4 pt-3 pb-4">
      <View className="flex-row flex-wrap gap-x-5">
        {officialUrl !== null && (
          <TextLink
            label={t('source.officialSource')}
            onPress={() => void openUrl(officialUrl)}
          />
        )}
        {provision && officialCopyUrl !== null && (
          <TextLink
            label={t('source.officialCopy')}
            onPress={() => void openUrl(publicUrl + officialCopyUrl)}
          />
        )}
      </View>
      <Text className="text-xs text-muted">
        {t('source.disclaimer')} {t('common:notGovernment')}
      </Text>
    </View>
  )
}

/** Stepping through a statute replaces the screen, so that Back leaves it in one tap. */
export function NeighbourLinks({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row gap-2 p-4">
      {(['previous', 'next'] as const).map((direction) => {
        const neighbour = resource[direction]
        return (
          neighbour && (
            <Card
              key={direction}
              className="flex-1 gap-0.5 p-3"
              onPress={() => router.replace(neighbour.path)}
            >
              <Text className="text-xs text-accent">
                {joinLabels(t(`actions.${direction}`), neighbour.number)}
              </Text>
              <Text numberOfLines={3} className="font-medium text-sm">
                {neighbour.title}
              </Text>
            </Card>
          )
        )
      })}
    </View>
  )
}
