import { useNavigate, useParams } from '@tanstack/react-router'
import { Bell } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useEditorPreview } from '@kardhara/client/editorial/use-editor-preview.ts'
import { useEditorSource } from '@kardhara/client/editorial/use-editor-source.ts'
import { useResourceEditor } from '@kardhara/client/editorial/use-resource-editor.ts'
import { LeaveGuard } from '#/components/data/leave-guard.tsx'
import { Page } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { ConfirmDialog } from '#/components/ui/dialog.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { SkeletonLines } from '#/components/ui/skeleton.tsx'
import { Tabs } from '#/components/ui/tabs.tsx'
import { EditorFields, EditorListSection } from './editor-fields.tsx'
import { EditorGate } from './editor-frame.tsx'
import { EditorPanels } from './editor-panels.tsx'
import type { EditorPreview } from '@kardhara/client/editorial/use-editor-preview.ts'
import type { EditorSource } from '@kardhara/client/editorial/use-editor-source.ts'
import type { ResourceEditor } from '@kardhara/client/editorial/use-resource-editor.ts'

function PushPreview({ push }: Pick<EditorPreview, 'push'>) {
  const { t } = useTranslation('editorial')
  if (!push) return <p className="text-muted">{t('push.none')}</p>
  return (
    <>
      <p className="text-muted">{t('push.sent')}</p>
      <Notice icon={Bell} title={push.title}>
        {push.body}
      </Notice>
    </>
  )
}

function ActionBar({
  view,
  isDirty,
  isBusy,
  isDisabled,
  mainAction,
  secondAction,
  deleteAction,
}: ResourceEditor) {
  const { t } = useTranslation(['editorial', 'common'])
  return (
    <div className="sticky top-header z-10 flex flex-wrap items-center gap-2 rounded-card bg-card px-4 py-2.5 shadow-card">
      {view?.isPublished ? (
        <Badge tone="success">{t('sections.published')}</Badge>
      ) : (
        <Badge>{t('common:status.draft')}</Badge>
      )}
      <p role="status" className="grow text-muted">
        {isDirty && t('unsaved')}
      </p>
      {view?.isPublished && (
        <ButtonLink variant="ghost" path={view.form.path}>
          {t('openPublished')}
        </ButtonLink>
      )}
      {deleteAction && (
        <Button
          variant="ghost"
          disabled={isDisabled}
          onClick={deleteAction.run}
        >
          {deleteAction.label}
        </Button>
      )}
      <Button
        variant="secondary"
        disabled={isDisabled}
        onClick={secondAction.run}
      >
        {secondAction.label}
      </Button>
      <Button
        isLoading={isBusy}
        disabled={isDisabled || !mainAction.isAvailable}
        onClick={mainAction.run}
      >
        {mainAction.label}
      </Button>
    </div>
  )
}

function Editor({ source }: { source: EditorSource }) {
  const { t } = useTranslation('editorial')
  const navigate = useNavigate()
  const editor = useResourceEditor(
    source,
    (href) => void navigate({ href, replace: true }),
  )
  const preview = useEditorPreview(editor.view, editor.validForm)
  const { confirmation } = editor
  // The review step's content is always in view beside the form.
  const stepOptions = editor.stepOptions.filter(
    (option) => option.value !== 'review',
  )

  return (
    <Page title={editor.title} width="full" isPrivate>
      <ActionBar {...editor} />
      {editor.notices.map(({ tone, title, message, actions }) => (
        <Notice
          key={title}
          role={tone === 'danger' ? 'alert' : 'note'}
          tone={tone}
          title={title}
          action={actions.map(({ label, run }) => (
            <Button key={label} variant="secondary" size="sm" onClick={run}>
              {label}
            </Button>
          ))}
        >
          {message}
        </Notice>
      ))}
      <div className="grid items-start gap-8 xl:grid-cols-2">
        <Tabs
          label={t('stepsLabel')}
          options={stepOptions}
          value={editor.step}
          onChange={(step) => editor.setStep(step)}
        >
          <EditorFields fields={editor.fields} />
          {editor.lists.map((list) => (
            <EditorListSection key={list.name} list={list} />
          ))}
        </Tabs>
        <EditorPanels editor={editor} preview={preview} />
      </div>
      {confirmation && (
        <ConfirmDialog
          isOpen
          title={confirmation.title}
          confirmLabel={confirmation.confirmLabel}
          isDestructive={confirmation.isDestructive}
          isLoading={editor.isBusy}
          onConfirm={confirmation.confirm}
          onClose={confirmation.cancel}
        >
          <p>{confirmation.message}</p>
          {confirmation.showsPush && (
            <ScreenStateView
              state={preview}
              loading={<SkeletonLines lineCount={2} />}
            >
              {({ push }) => <PushPreview push={push} />}
            </ScreenStateView>
          )}
        </ConfirmDialog>
      )}
      <LeaveGuard
        isActive={editor.isDirty}
        onDiscard={editor.clearStoredChanges}
      />
    </Page>
  )
}

function EditorLoader() {
  const { t } = useTranslation('editorial')
  const { id } = useParams({ from: '/editor/resources/$id' })
  const [{ type }] = useQueryParams()
  const state = useEditorSource(id, type)
  if (state.status === 'ready')
    return <Editor key={state.data.storageKey} source={state.data} />
  return (
    <Page title={t('title')} isPrivate>
      <ScreenStateView state={state}>{() => null}</ScreenStateView>
    </Page>
  )
}

export function ResourceEditorPage() {
  return (
    <EditorGate>
      <EditorLoader />
    </EditorGate>
  )
}
