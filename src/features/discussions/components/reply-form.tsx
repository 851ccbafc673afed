import { useTranslation } from 'react-i18next'
import { useReplyForm } from '@kardhara/client/discussions/use-reply-form.ts'
import { buildCounter } from '@kardhara/core/account/member-text.ts'
import { BODY_LENGTH } from '@kardhara/core/discussions/discussion-inputs.ts'
import { LeaveGuard } from '#/components/data/leave-guard.tsx'
import { Button } from '#/components/ui/button.tsx'
import { TextareaField } from '#/components/ui/field.tsx'
import { Form } from '#/components/ui/form.tsx'
import { TermsField } from './terms-field.tsx'
import { PostingGate } from './posting-gate.tsx'
import type { ReplyFormOptions } from '@kardhara/client/discussions/use-reply-form.ts'

export function ReplyForm(options: ReplyFormOptions) {
  const { t } = useTranslation('discussions')
  const { form, submit, isPending, errorMessage, hasUnsentText } =
    useReplyForm(options)

  return (
    <>
      <LeaveGuard isActive={hasUnsentText} />
      <PostingGate>
        <Form onSubmit={submit} className="gap-3 print:hidden">
          <form.Field name="body">
            {(field) => (
              <TextareaField
                field={field}
                label={t('form.reply')}
                error={errorMessage}
                counter={buildCounter(field.state.value, BODY_LENGTH)}
                readOnly={isPending}
                rows={4}
              />
            )}
          </form.Field>
          <div className="flex flex-wrap items-start gap-3">
            <form.Field name="acceptsTerms">
              {(field) => <TermsField field={field} />}
            </form.Field>
            <Button
              type="submit"
              isLoading={isPending}
              className="ml-auto min-w-24"
            >
              {t(options.reply ? 'form.save' : 'form.sendReply')}
            </Button>
          </div>
        </Form>
      </PostingGate>
    </>
  )
}
