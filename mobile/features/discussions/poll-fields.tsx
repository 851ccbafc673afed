import ChartBar from 'lucide-react-native/icons/chart-bar'
import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { FormTextField } from '@/components/ui/form-fields.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import type { DiscussionFormModel } from '@kardhara/client/discussions/use-discussion-form.ts'

export function PollFields({ model }: { model: DiscussionFormModel }) {
  const { t } = useTranslation('discussions')
  const { form, poll, isPollLocked } = model
  if (!poll)
    return (
      <Button
        variant="secondary"
        icon={ChartBar}
        label={t('form.addPoll')}
        onPress={model.addPoll}
      />
    )

  return (
    <Card className="gap-3">
      {isPollLocked && <Notice icon={Lock} message={t('errors.pollLocked')} />}
      <form.Field name="poll.question">
        {(field) => (
          <FormTextField
            field={field}
            label={t('form.pollQuestion')}
            editable={!isPollLocked}
            autoFocus={poll.question === ''}
          />
        )}
      </form.Field>
      {poll.options.map((_label, index) => (
        <View key={index} className="flex-row items-start gap-1">
          <form.Field name={`poll.options[${index}]`}>
            {(field) => (
              <FormTextField
                field={field}
                label={t('form.option', { number: index + 1 })}
                editable={!isPollLocked}
                className="flex-1"
              />
            )}
          </form.Field>
          {model.canRemoveOption && (
            <IconButton
              icon={X}
              color="muted"
              label={t('form.removeOption', { number: index + 1 })}
              className="mt-7 -mr-2"
              onPress={() => model.removeOption(index)}
            />
          )}
        </View>
      ))}
      {!isPollLocked && (
        <View className="-mx-3 -mb-2 flex-row flex-wrap justify-between">
          <Button
            variant="ghost"
            size="compact"
            icon={Plus}
            label={t('form.addOption')}
            isDisabled={!model.canAddOption}
            onPress={model.addOption}
          />
          <Button
            variant="ghost"
            size="compact"
            label={t('form.removePoll')}
            onPress={model.removePoll}
          />
        </View>
      )}
    </Card>
  )
}
