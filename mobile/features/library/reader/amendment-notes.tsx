import { joinLabels } from '@kardhara/client/library/resource-labels.ts'
import { useNoteLabels } from '@kardhara/client/library/use-note-labels.ts'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { Badge } from '@/components/ui/badge.tsx'
import { Text } from '@/components/ui/text.tsx'
import { TextLink } from './text-link.tsx'
import type { NumberedNote } from '@kardhara/client/library/reader-rows.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'

export function NoteDetails({
  note,
  onOpenPath,
}: {
  note: AmendmentNote
  onOpenPath: (path: string) => void
}) {
  const { t } = useTranslation('reader')
  const labels = useNoteLabels(note)
  const { sourcePath, sourceLabel, formerWording } = note
  const sourceLine = joinLabels(sourceLabel, labels.madeOn)

  return (
    <View className="gap-2">
      <Text>
        <Text className="font-semibold">{labels.action}</Text>{' '}
        {labels.effectiveFrom}
      </Text>
      {labels.warnings.map((warning) => (
        <Badge
          key={warning}
          tone="warning"
          label={warning}
          className="self-start"
        />
      ))}
      <Text selectable variant="caption">
        {note.text}
      </Text>
      {formerWording ? (
        <View className="gap-0.5 border-l-2 border-line pl-3">
          <Text variant="overline">{t('notes.formerWording')}</Text>
          <Text selectable className="font-serif">
            {formerWording}
          </Text>
        </View>
      ) : null}
      {sourcePath ? (
        <TextLink
          label={sourceLabel ?? t('source.heading')}
          detail={labels.madeOn}
          onPress={() => onOpenPath(sourcePath)}
        />
      ) : (
        sourceLine !== '' && <Text className="text-sm">{sourceLine}</Text>
      )}
    </View>
  )
}

export function NoteMarkers({
  notes,
  onOpen,
}: {
  notes: Array<NumberedNote>
  onOpen: (note: NumberedNote) => void
}) {
  const { t } = useTranslation('reader')
  if (notes.length === 0) return null

  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      {notes.map((note) => (
        <Pressable
          key={note.number}
          role="button"
          aria-label={t('notes.marker', { number: note.number })}
          onPress={() => onOpen(note)}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Badge
            tone="warning"
            label={joinLabels(
              String(note.number),
              t(`notes.action.${note.action}`),
            )}
          />
        </Pressable>
      ))}
    </View>
  )
}
