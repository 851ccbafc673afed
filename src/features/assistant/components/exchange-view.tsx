import { Copy, Flag, LoaderCircle, RotateCw, Search } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useAnswerReport } from '@kardhara/client/assistant/use-answer-report.ts'
import { useAnswer } from '@kardhara/client/assistant/use-answer.ts'
import { buildSearchPath } from '@kardhara/client/search/search-paths.ts'
import { MAX_REPORT_COMMENT_LENGTH } from '@kardhara/core/assistant/assistant-limits.ts'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { ConfirmDialog } from '#/components/ui/dialog.tsx'
import { Field } from '#/components/ui/field.tsx'
import { Textarea } from '#/components/ui/input.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { AnswerBody } from './answer-body.tsx'
import type { Assistant } from '@kardhara/client/assistant/use-assistant.ts'
import type { Exchange } from '@kardhara/core/assistant/answers.ts'
import type { ReactNode } from 'react'
import type { PreviewHandler } from './answer-body.tsx'

const scrollToElement = (element: HTMLElement | null) =>
  element?.scrollIntoView()

function QuestionFrame({
  question,
  isLatest,
  children,
}: {
  question: string
  isLatest: boolean
  children: ReactNode
}) {
  return (
    <article
      ref={isLatest ? scrollToElement : undefined}
      aria-label={question}
      className="flex scroll-mt-8 flex-col gap-3"
    >
      <p className="max-w-[85%] self-end rounded-summary rounded-br-sm bg-accent-tint px-4 py-2.5 wrap-anywhere whitespace-pre-line">
        {question}
      </p>
      {children}
    </article>
  )
}

function ReportButton({ exchangeId }: { exchangeId: string }) {
  const { t } = useTranslation('assistant')
  const report = useAnswerReport(exchangeId)
  return (
    <>
      <Button variant="ghost" size="sm" icon={Flag} onClick={report.open}>
        {t('report.action')}
      </Button>
      <ConfirmDialog
        isOpen={report.isOpen}
        isLoading={report.isPending}
        title={t('report.title')}
        confirmLabel={t('report.confirm')}
        onConfirm={report.send}
        onClose={report.close}
      >
        <p className="text-muted">{t('report.body')}</p>
        <Field label={t('report.comment')} error={report.error}>
          {(controlProps) => (
            <Textarea
              rows={3}
              maxLength={MAX_REPORT_COMMENT_LENGTH}
              value={report.comment}
              onChange={(event) => report.setComment(event.target.value)}
              {...controlProps}
            />
          )}
        </Field>
      </ConfirmDialog>
    </>
  )
}

export function ExchangeView({
  exchange,
  isLatest,
  onPreview,
}: {
  exchange: Exchange
  isLatest: boolean
  onPreview: PreviewHandler
}) {
  const { t } = useTranslation('assistant')
  const answer = useAnswer(exchange)
  return (
    <QuestionFrame question={exchange.question} isLatest={isLatest}>
      <Card className="flex flex-col gap-4 pb-2 md:px-5 md:pt-5">
        {answer.ageNotice && (
          <p className="text-xs text-muted">{answer.ageNotice}</p>
        )}
        <AnswerBody answer={answer} onPreview={onPreview} />
        <div className="-mx-2.5 -mt-2 flex flex-wrap gap-1 print:hidden">
          {answer.sources.length > 0 ? (
            <Button variant="ghost" size="sm" icon={Copy} onClick={answer.copy}>
              {t('copy')}
            </Button>
          ) : (
            <ButtonLink
              variant="ghost"
              size="sm"
              icon={Search}
              path={buildSearchPath(exchange.question)}
            >
              {t('notFoundAction')}
            </ButtonLink>
          )}
          <ReportButton exchangeId={exchange.id} />
        </div>
      </Card>
    </QuestionFrame>
  )
}

export function UnansweredQuestion({
  question,
  error,
  retry,
  edit,
}: NonNullable<Assistant['unanswered']>) {
  const { t } = useTranslation(['assistant', 'common'])
  const actions = (
    <div className="flex gap-2">
      <Button variant="ghost" size="sm" onClick={edit}>
        {t('edit')}
      </Button>
      <Button variant="secondary" size="sm" icon={RotateCw} onClick={retry}>
        {t('common:actions.retry')}
      </Button>
    </div>
  )
  return (
    <QuestionFrame question={question} isLatest>
      {error ? (
        <Notice role="alert" tone="danger" action={actions}>
          {error}
        </Notice>
      ) : (
        <p role="status" className="flex items-center gap-2 text-muted">
          <LoaderCircle className="animate-spin" />
          {t('searching')}
        </p>
      )}
    </QuestionFrame>
  )
}
