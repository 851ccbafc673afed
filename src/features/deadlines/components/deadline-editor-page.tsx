import { useParams } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { useDeadlineEditor } from '@kardhara/client/deadlines/use-deadline-editor.ts'
import { Page } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { EditorGate } from '#/features/editorial/components/editor-frame.tsx'
import { DeadlineActions } from './deadline-actions.tsx'
import { DeadlineForm } from './deadline-form.tsx'

function SavedDeadlineEditor({ id }: { id: string }) {
  const { state, formKey, reload } = useDeadlineEditor(id)
  return (
    <ScreenStateView state={state}>
      {(detail) => (
        <div className="grid items-start gap-6 lg:grid-cols-[3fr_2fr]">
          <DeadlineForm key={formKey} saved={detail.deadline} reload={reload} />
          <DeadlineActions detail={detail} reload={reload} />
        </div>
      )}
    </ScreenStateView>
  )
}

export function DeadlineEditorPage() {
  const { t } = useTranslation('deadlines')
  const { id } = useParams({ from: '/editor/deadlines/$id' })
  const isNew = id === 'new'
  const listLink = (
    <ButtonLink variant="secondary" path="/editor/deadlines">
      {t('all')}
    </ButtonLink>
  )
  return (
    <EditorGate>
      <Page
        title={t(isNew ? 'editor.new' : 'editor.edit')}
        width={isNew ? 'form' : 'wide'}
        actions={listLink}
        isPrivate
      >
        {isNew ? <DeadlineForm /> : <SavedDeadlineEditor key={id} id={id} />}
      </Page>
    </EditorGate>
  )
}
