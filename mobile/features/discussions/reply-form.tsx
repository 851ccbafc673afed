import { useReplyForm } from '@kardhara/client/discussions/use-reply-form.ts'
import { buildCounter } from '@kardhara/core/account/member-text.ts'
import { BODY_LENGTH } from '@kardhara/core/discussions/discussion-inputs.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { LeaveGuard } from '@/components/data/leave-guard.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FormTextField } from '@/components/ui/form-fields.tsx'
import { PostingGate } from './posting-gate.tsx'
import { TermsField } from './terms-field.tsx'
import type { ReplyFormOptions } from '@kardhara/client/discussions/use-reply-form.ts'

// The pinned composer has no room for a counter until the limit is near.
const COUNTER_THRESHOLD = 0.9 * BODY_LENGTH.max

const COMPOSER_PROPS = {
  className: 'flex-1',
  inputClassName: 'max-h-32 min-h-12 py-3 web:field-sizing-content',
}

export function ReplyForm(options: ReplyFormOptions) {
  const { t } = useTranslation('discussions')
  const { form, submit, isPending, errorMessage, hasUnsentText } =
    useReplyForm(options)
  const isComposer = !options.reply

  return (
    <>
      <LeaveGuard isActive={hasUnsentText} />
      <PostingGate>
        {hasUnsentText && (
          <form.Field name="acceptsTerms">
            {(field) => <TermsField field={field} />}
          </form.Field>
        )}
        <View className={isComposer ? 'flex-row items-start gap-2' : 'gap-3'}>
          <form.Field name="body">
            {(field) => (
              <FormTextField
                multiline
                isLabelHidden
                field={field}
                label={t('form.reply')}
                placeholder={t('form.replyPlaceholder')}
                error={errorMessage}
                editable={!isPending}
                counter={
                  field.state.value.length > COUNTER_THRESHOLD
                    ? buildCounter(field.state.value, BODY_LENGTH)
                    : undefined
                }
                {...(isComposer && COMPOSER_PROPS)}
              />
            )}
          </form.Field>
          <Button
            label={t(isComposer ? 'form.sendReply' : 'form.save')}
            isPending={isPending}
            onPress={submit}
          />
        </View>
      </PostingGate>
    </>
  )
}
