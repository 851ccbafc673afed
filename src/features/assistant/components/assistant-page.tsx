import { MessageSquareQuote, Trash2, WifiOff } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAssistant } from '@kardhara/client/assistant/use-assistant.ts'
import { useClearHistory } from '@kardhara/client/assistant/use-clear-history.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { PageHead } from '#/components/data/page-head.tsx'
import { PageHeader } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Button } from '#/components/ui/button.tsx'
import { ConfirmDialog } from '#/components/ui/dialog.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { useMediaQuery } from '#/components/ui/use-media-query.ts'
import { SourcePanel } from './source-panel.tsx'
import { ExchangeView, UnansweredQuestion } from './exchange-view.tsx'
import { Composer } from './composer.tsx'
import type { AnswerSource } from '@kardhara/client/assistant/use-answer.ts'

function ClearButton() {
  const { t } = useTranslation('assistant')
  const clearing = useClearHistory()
  return (
    <>
      <Button
        variant="secondary"
        size="sm"
        icon={Trash2}
        onClick={clearing.open}
      >
        {t('clear.action')}
      </Button>
      <ConfirmDialog
        isDestructive
        isOpen={clearing.isOpen}
        isLoading={clearing.isPending}
        title={t('clear.title')}
        confirmLabel={t('clear.confirm')}
        onConfirm={clearing.confirm}
        onClose={clearing.close}
      >
        <p className="text-muted">{t('clear.body')}</p>
        {clearing.error && (
          <Notice role="alert" tone="danger">
            {clearing.error}
          </Notice>
        )}
      </ConfirmDialog>
    </>
  )
}

export function AssistantPage() {
  const { t } = useTranslation(['assistant', 'common'])
  const [params] = useQueryParams()
  const assistant = useAssistant(params.q)
  const { state, unanswered } = assistant
  const hasRoomForPanel = useMediaQuery('(min-width: 1200px)')
  const [previewedSource, setPreviewedSource] = useState<AnswerSource>()

  const introduction = (
    <EmptyState
      icon={MessageSquareQuote}
      title={t('empty.title')}
      description={t('empty.body')}
      action={assistant.examples.map((example) => (
        <Button
          key={example}
          variant="secondary"
          className="shrink py-1.5"
          onClick={() => assistant.askQuestion(example)}
        >
          {example}
        </Button>
      ))}
    />
  )

  return (
    <div className="flex grow justify-center gap-6 px-4 md:px-8">
      <PageHead title={t('title')} description={t('description')} />
      <div className="flex max-w-180 min-w-0 flex-1 flex-col gap-5 pt-5 md:pt-7">
        <PageHeader
          title={t('title')}
          description={t('description')}
          actions={state.status === 'ready' && <ClearButton />}
        />
        <div
          role="log"
          aria-label={t('conversation')}
          className="flex flex-col gap-8"
        >
          <ScreenStateView state={state} empty={!unanswered && introduction}>
            {(exchanges) =>
              exchanges.map((exchange) => (
                <ExchangeView
                  key={exchange.id}
                  exchange={exchange}
                  isLatest={exchange === exchanges.at(-1)}
                  onPreview={hasRoomForPanel ? setPreviewedSource : undefined}
                />
              ))
            }
          </ScreenStateView>
          {unanswered && <UnansweredQuestion {...unanswered} />}
        </div>
        {assistant.isOffline && state.status !== 'offline' && !unanswered && (
          <Notice
            role="status"
            icon={WifiOff}
            title={t('common:offline.title')}
            action={
              <Button
                variant="secondary"
                size="sm"
                onClick={assistant.reconnect}
              >
                {t('common:actions.retry')}
              </Button>
            }
          >
            {t('offlineBody')}
          </Notice>
        )}
        <Composer composer={assistant.composer} />
      </div>
      {hasRoomForPanel && previewedSource && (
        <SourcePanel
          source={previewedSource}
          onClose={() => setPreviewedSource(undefined)}
        />
      )}
    </div>
  )
}
