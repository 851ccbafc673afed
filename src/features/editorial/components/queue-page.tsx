import { useNavigate } from '@tanstack/react-router'
import { FilePen, Plus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import {
  parseQueueView,
  useBatchPublishing,
  useEditorQueue,
} from '@kardhara/client/editorial/use-editor-queue.ts'
import {
  EDITABLE_TYPES,
  buildNewResourcePath,
} from '@kardhara/client/editorial/editor-paths.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { Button } from '#/components/ui/button.tsx'
import { ConfirmDialog } from '#/components/ui/dialog.tsx'
import { Field } from '#/components/ui/field.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { Menu } from '#/components/ui/menu.tsx'
import { Select } from '#/components/ui/select.tsx'
import { WatcherStatus } from '#/features/watcher/components/watcher-status.tsx'
import { EditorFrame } from './editor-frame.tsx'
import { QueueTable } from './queue-table.tsx'
import type { BatchPublishing } from '@kardhara/client/editorial/use-editor-queue.ts'
import type { QueueView } from '@kardhara/core/editorial/editorial-inputs.ts'

function NewResourceMenu() {
  const { t } = useTranslation(['editorial', 'common'])
  const navigate = useNavigate()
  const items = EDITABLE_TYPES.map((type) => ({
    label: t(`common:type.${type}`),
    onSelect: () => void navigate({ href: buildNewResourcePath(type) }),
  }))
  return (
    <Menu
      label={t('queue.chooseType')}
      items={items}
      trigger={<Button icon={Plus}>{t('queue.new')}</Button>}
    />
  )
}

function BatchPublishButton({ batch }: { batch: BatchPublishing }) {
  const { t } = useTranslation('editorial')
  const { label, ...pushChoice } = batch.pushChoice
  if (batch.selectedCount === 0) return null
  return (
    <>
      <Button onClick={batch.openConfirmation}>
        {t('batch.publish', { count: batch.selectedCount })}
      </Button>
      <ConfirmDialog
        isOpen={batch.isConfirming}
        title={t('batch.question', { count: batch.selectedCount })}
        confirmLabel={t('operations.publish.label')}
        isLoading={batch.isPublishing}
        onConfirm={batch.publish}
        onClose={batch.closeConfirmation}
      >
        <Field label={label}>
          {(controlProps) => <Select {...controlProps} {...pushChoice} />}
        </Field>
      </ConfirmDialog>
    </>
  )
}

function Queue({ view }: { view: QueueView }) {
  const {
    list,
    search,
    typeFilter: { label: typeLabel, ...typeFilter },
    emptyTitle,
  } = useEditorQueue(view)
  const batch = useBatchPublishing()
  return (
    <>
      <div className="flex flex-wrap gap-2">
        <SearchInput
          label={search.label}
          value={search.value}
          onChange={(event) => search.onChange(event.target.value)}
          className="grow basis-60"
        />
        <Select aria-label={typeLabel} {...typeFilter} />
        <BatchPublishButton batch={batch} />
      </div>
      <ScreenStateView
        state={list.state}
        empty={<EmptyState icon={FilePen} title={emptyTitle} />}
      >
        {(items) => (
          <QueueTable
            items={items}
            batch={view === 'drafts' ? batch : undefined}
          />
        )}
      </ScreenStateView>
      <ShowMore {...list} />
    </>
  )
}

export function QueuePage() {
  const [params] = useQueryParams()
  const view = parseQueueView(params.view)
  return (
    <EditorFrame section={view} actions={<NewResourceMenu />}>
      {view === 'drafts' && <WatcherStatus />}
      <Queue key={view} view={view} />
    </EditorFrame>
  )
}
