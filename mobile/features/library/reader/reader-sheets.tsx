import { useCitationActions } from '@kardhara/client/library/use-citation-actions.ts'
import { useCitationPreview } from '@kardhara/client/library/use-resource.ts'
import { useAppearanceChoices } from '@kardhara/client/shell/use-appearance-choices.ts'
import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import Copy from 'lucide-react-native/icons/copy'
import Quote from 'lucide-react-native/icons/quote'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { StatusBadge } from '@/components/data/resource-badges.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { SkeletonRows } from '@/components/data/skeleton.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { Sheet } from '@/components/ui/sheet.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { NoteDetails } from './amendment-notes.tsx'
import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'
import type { Clause } from '@kardhara/client/library/use-citation-actions.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { TextSelection } from './text-row.tsx'

interface SheetProps {
  onClose: () => void
}

function CitationSheet({
  path,
  onClose,
  onOpen,
}: SheetProps & { path: string; onOpen: () => void }) {
  const { t } = useTranslation('reader')
  const state = useCitationPreview(path)
  const title =
    state.status === 'ready'
      ? formatResourceHeading(state.data)
      : t('preview.label')

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button role="link" label={t('preview.open')} onPress={onOpen} />}
    >
      <ScreenStateView state={state} loading={<SkeletonRows count={1} />}>
        {(preview) => (
          <View className="items-start gap-2">
            <StatusBadge status={preview.displayStatus} />
            <Text variant="label">{preview.title}</Text>
            <Text className="font-serif">{preview.excerpt}</Text>
          </View>
        )}
      </ScreenStateView>
    </Sheet>
  )
}

function ClauseSheet({
  resource,
  clause,
  onClose,
}: SheetProps & { resource: ResourceDetail; clause: Clause }) {
  const { copyCitation, copyText, shareLink } = useCitationActions(
    resource,
    clause,
  )
  const actions = [
    { ...copyCitation, icon: Quote },
    { ...copyText, icon: Copy },
    { ...shareLink, icon: Share2 },
  ]

  // The sheet closes afterwards, because iOS dismisses a share sheet together with the modal that presented it.
  return (
    <Sheet
      isOpen
      title={formatShortCitation(resource, clause.row.clauseRef)}
      onClose={onClose}
    >
      <RowGroup>
        {actions.map(({ label, icon, run }) => (
          <ListRow
            key={label}
            role="button"
            title={label}
            icon={icon}
            onPress={() => void run().then(onClose)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

/** Returns the handler for taps in the text of `resource`, and the sheet that the last tap opened. */
export function useSelectionSheet(
  resource: ResourceDetail,
  rows: Array<ReaderRow>,
) {
  const { t } = useTranslation('reader')
  const [selection, setSelection] = useState<TextSelection>()
  const closeSheet = () => setSelection(undefined)

  function leaveForPath(path: string) {
    closeSheet()
    openPath(path)
  }

  function renderSheet() {
    if (!selection) return null
    if ('row' in selection)
      return (
        <ClauseSheet
          resource={resource}
          clause={{ ...selection, rows }}
          onClose={closeSheet}
        />
      )
    if ('path' in selection)
      return (
        <CitationSheet
          path={selection.path}
          onClose={closeSheet}
          onOpen={() => leaveForPath(selection.path)}
        />
      )
    return (
      <Sheet
        isOpen
        title={t('notes.marker', { number: selection.note.number })}
        onClose={closeSheet}
      >
        <NoteDetails note={selection.note} onOpenPath={leaveForPath} />
      </Sheet>
    )
  }

  return { onSelect: setSelection, sheet: renderSheet() }
}

export function AppearanceSheet(props: SheetProps & { isOpen: boolean }) {
  const { t } = useTranslation('reader')
  return (
    <Sheet title={t('actions.appearance')} {...props}>
      {useAppearanceChoices().map((setting) => (
        <View key={setting.label} className="gap-1">
          <Text variant="overline">{setting.label}</Text>
          <Chips {...setting} />
        </View>
      ))}
    </Sheet>
  )
}
