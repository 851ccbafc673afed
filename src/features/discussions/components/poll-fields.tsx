import { ChartBar, Lock, Plus, X } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button, IconButton } from '#/components/ui/button.tsx'
import { TextField } from '#/components/ui/field.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import type { DiscussionFormModel } from '@kardhara/client/discussions/use-discussion-form.ts'

export function PollFields({ model }: { model: DiscussionFormModel }) {
  const { t } = useTranslation('discussions')
  const { form, poll, isPollLocked } = model

  if (!poll) {
    return (
      <Button
        variant="secondary"
        icon={ChartBar}
        className="self-start"
        onClick={model.addPoll}
      >
        {t('form.addPoll')}
      </Button>
    )
  }

  return (
    <fieldset
      aria-label={t('poll.label')}
      disabled={isPollLocked}
      className="flex min-w-0 flex-col gap-3 rounded-card border bg-canvas p-4"
    >
      {isPollLocked && <Notice icon={Lock}>{t('errors.pollLocked')}</Notice>}
      <form.Field name="poll.question">
        {(field) => (
          <TextField
            field={field}
            label={t('form.pollQuestion')}
            autoComplete="off"
            autoFocus={poll.question === ''}
          />
        )}
      </form.Field>
      {poll.options.map((_label, index) => (
        <div key={index} className="flex items-start gap-1">
          <form.Field name={`poll.options[${index}]`}>
            {(field) => (
              <TextField
                field={field}
                label={t('form.option', { number: index + 1 })}
                autoComplete="off"
                className="grow"
              />
            )}
          </form.Field>
          {model.canRemoveOption && (
            <IconButton
              icon={X}
              label={t('form.removeOption', { number: index + 1 })}
              className="mt-6.5"
              onClick={() => model.removeOption(index)}
            />
          )}
        </div>
      ))}
      {!isPollLocked && (
        <div className="flex justify-between gap-2">
          <Button
            variant="secondary"
            icon={Plus}
            disabled={!model.canAddOption}
            onClick={model.addOption}
          >
            {t('form.addOption')}
          </Button>
          <Button variant="ghost" onClick={model.removePoll}>
            {t('form.removePoll')}
          </Button>
        </div>
      )}
    </fieldset>
  )
}
