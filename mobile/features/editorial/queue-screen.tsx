import {
  EDITABLE_TYPES,
  buildEditorPath,
  buildNewResourcePath,
} from '@kardhara/client/editorial/editor-paths.ts'
import {
  parseQueueView,
  useBatchPublishing,
  useEditorQueue,
} from '@kardhara/client/editorial/use-editor-queue.ts'
import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import { useLocalSearchParams } from 'expo-router'
import FilePen from 'lucide-react-native/icons/file-pen'
import Plus from 'lucide-react-native/icons/plus'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { FloatingButton } from '@/components/ui/floating-button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { SelectChip } from '@/components/ui/select.tsx'
import { Sheet } from '@/components/ui/sheet.tsx'
import { Text } from '@/components/ui/text.tsx'
import { WatcherStatus } from '@/features/watcher/watcher-status.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { EditorFrame, EditorGate } from './editor-frame.tsx'
import type {
  BatchPublishing,
  QueueItem,
} from '@kardhara/client/editorial/use-editor-queue.ts'
import type { QueueView } from '@kardhara/core/editorial/editorial-inputs.ts'

function NewResourceButton() {
  const { t } = useTranslation(['editorial', 'common'])
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <FloatingButton
        icon={Plus}
        label={t('queue.new')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('queue.chooseType')}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {EDITABLE_TYPES.map((type) => (
            <ListRow
              key={type}
              title={t(`common:type.${type}`)}
              onPress={() => {
                setIsOpen(false)
                openPath(buildNewResourcePath(type))
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  )
}

function BatchPublishButton({ batch }: { batch: BatchPublishing }) {
  const { t } = useTranslation('editorial')
  return (
    <>
      <Button
        label={t('batch.publish', { count: batch.selectedCount })}
        onPress={batch.openConfirmation}
      />
      <ConfirmSheet
        isOpen={batch.isConfirming}
        title={t('batch.question', { count: batch.selectedCount })}
        message={batch.pushChoice.label}
        confirmLabel={t('operations.publish.label')}
        isPending={batch.isPublishing}
        onConfirm={batch.publish}
        onCancel={batch.closeConfirmation}
      >
        <Chips {...batch.pushChoice} />
      </ConfirmSheet>
    </>
  )
}

/** The row can be selected when `batch` is given. */
function QueueRow({
  item,
  batch,
}: {
  item: QueueItem
  batch?: BatchPublishing
}) {
  const { t } = useTranslation('editorial')
  const isSelected = batch?.isSelected(item)
  const checkbox = batch && (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('queue.select', { title: item.title })}
      onPress={() => batch.toggleItem(item)}
      className="size-11 items-center justify-center rounded-control active:bg-shell"
    >
      <Icon
        icon={isSelected ? SquareCheck : Square}
        color={isSelected ? 'accent' : 'muted'}
      />
    </Pressable>
  )
  const warning =
    item.reviewReason ??
    (item.hasPendingImport ? t('queue.pendingImport') : null)
  return (
    <ResourceRow
      resource={item}
      path={buildEditorPath(item)}
      actions={checkbox}
    >
      {warning ? (
        <Text variant="caption" className="text-warning">
          {warning}
        </Text>
      ) : null}
      <Text variant="caption">
        {t('queue.editedAt', { time: formatTimestamp(item.updatedAt) })}
      </Text>
    </ResourceRow>
  )
}

function Queue({ view }: { view: QueueView }) {
  const { list, search, typeFilter, emptyTitle } = useEditorQueue(view)
  const batch = useBatchPublishing()
  const hasSelection = batch.selectedCount > 0
  return (
    <EditorFrame
      section={view}
      isScrollable={false}
      footer={hasSelection && <BatchPublishButton batch={batch} />}
      floatingButton={!hasSelection && <NewResourceButton />}
    >
      <PagedList
        {...list}
        header={
          <View className="gap-3">
            {view === 'drafts' && <WatcherStatus />}
            <SearchField
              label={search.label}
              value={search.value}
              onChangeText={search.onChange}
            />
            <View className="flex-row">
              <SelectChip {...typeFilter} />
            </View>
          </View>
        }
        empty={<EmptyState icon={FilePen} title={emptyTitle} />}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <QueueRow item={item} batch={view === 'drafts' ? batch : undefined} />
        )}
      />
    </EditorFrame>
  )
}

export function QueueScreen() {
  const view = parseQueueView(useLocalSearchParams<{ view?: string }>().view)
  return (
    <EditorGate>
      <Queue key={view} view={view} />
    </EditorGate>
  )
}
