import { Eye, History } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useEditorPanels } from '@kardhara/client/editorial/use-editor-panels.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ExternalLink } from '#/components/data/path-link.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Tabs } from '#/components/ui/tabs.tsx'
import { ResourceBody } from '#/features/library/components/reader/resource-body.tsx'
import { RateChangePreview } from '#/features/rates/components/editing/rate-change-preview.tsx'
import type { EditorPreview } from '@kardhara/client/editorial/use-editor-preview.ts'
import type { ResourceEditor } from '@kardhara/client/editorial/use-resource-editor.ts'
import type { ScreenState } from '@kardhara/client/state/screen-state.ts'

function ChangeHistory({ history }: Pick<ResourceEditor, 'history'>) {
  const { t } = useTranslation('editorial')
  if (history.length === 0)
    return <EmptyState icon={History} title={t('history.empty')} />
  return (
    <Card variant="list">
      {history.map(({ id, title, subtitle, restoreAction }) => (
        <div
          key={id}
          className="flex items-center justify-between gap-3 px-4 py-3"
        >
          <div>
            <p className="font-medium">{title}</p>
            <p className="text-xs text-muted">{subtitle}</p>
          </div>
          {restoreAction && (
            <Button variant="secondary" size="sm" onClick={restoreAction.run}>
              {restoreAction.label}
            </Button>
          )}
        </div>
      ))}
    </Card>
  )
}

export function EditorPanels({
  editor: { view, history },
  preview,
}: {
  editor: ResourceEditor
  preview: ScreenState<EditorPreview>
}) {
  const { t } = useTranslation('editorial')
  const { tabs, originalUrl } = useEditorPanels(view)
  return (
    <Tabs {...tabs}>
      {tabs.value === 'preview' && (
        <ScreenStateView
          state={preview}
          empty={<EmptyState icon={Eye} title={t('previewEmpty')} />}
        >
          {({ detail }) => (
            <Card tabIndex={0} className="overflow-y-auto p-6 xl:max-h-[75vh]">
              <ResourceBody resource={detail} />
            </Card>
          )}
        </ScreenStateView>
      )}
      {tabs.value === 'original' && (
        <>
          <iframe
            title={t('panels.original')}
            src={originalUrl}
            className="h-[70vh] w-full rounded-card border bg-card"
          />
          <ExternalLink href={originalUrl} className="link self-start">
            {t('openOriginal')}
          </ExternalLink>
        </>
      )}
      {tabs.value === 'pendingImport' && (
        <Card className="p-6 font-serif text-base whitespace-pre-wrap">
          {view?.pendingImport?.body}
        </Card>
      )}
      {tabs.value === 'rates' && view && (
        <RateChangePreview path={view.form.path} revision={view.revision} />
      )}
      {tabs.value === 'history' && <ChangeHistory history={history} />}
    </Tabs>
  )
}
