import { ArrowUp, Scale } from 'lucide-react'
import { useId } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '#/components/ui/button.tsx'
import { Textarea } from '#/components/ui/input.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import type { Assistant } from '@kardhara/client/assistant/use-assistant.ts'
import type { KeyboardEvent } from 'react'

export function Composer({ composer }: Pick<Assistant, 'composer'>) {
  const { t } = useTranslation('assistant')
  const messageId = useId()

  function handleKeyDown(event: KeyboardEvent) {
    if (
      event.key !== 'Enter' ||
      event.shiftKey ||
      event.nativeEvent.isComposing
    )
      return
    event.preventDefault()
    composer.send()
  }

  return (
    <div className="sticky bottom-0 -mx-2 mt-auto flex flex-col gap-2 bg-canvas px-2 pt-3 pb-3 print:hidden">
      {composer.limitMessage && (
        <Notice role="status" tone="warning">
          {composer.limitMessage}
        </Notice>
      )}
      <div className="flex items-end gap-2">
        <Textarea
          rows={1}
          aria-label={t('question')}
          aria-describedby={messageId}
          aria-invalid={Boolean(composer.error)}
          placeholder={t('placeholder')}
          disabled={composer.isDisabled}
          value={composer.draft}
          onChange={(event) => composer.setDraft(event.target.value)}
          onKeyDown={handleKeyDown}
          className="field-sizing-content max-h-40 min-h-11 resize-none rounded-summary px-4 py-2.5"
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('send')}
          disabled={!composer.canSend}
          onClick={composer.send}
          className="size-11 rounded-full"
        />
      </div>
      <div className="flex flex-wrap justify-between gap-x-4 gap-y-1 px-1 text-xs text-muted">
        <p className="flex items-center gap-1.5">
          <Scale className="size-3.5" />
          <strong className="font-semibold text-ink">{t('notAdvice')}</strong>
          <span className="max-sm:hidden">{t('notAdviceDetail')}</span>
        </p>
        <p
          id={messageId}
          className={composer.error ? 'text-danger' : 'tabular-nums'}
        >
          {composer.error ?? composer.hint}
        </p>
      </div>
    </div>
  )
}
