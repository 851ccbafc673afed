import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import type { Assistant } from '@kardhara/client/assistant/use-assistant.ts'

export function Composer({ composer }: Pick<Assistant, 'composer'>) {
  const { t } = useTranslation('assistant')
  return (
    <>
      {composer.limitMessage ? (
        <Notice role="status" tone="warning" message={composer.limitMessage} />
      ) : null}
      <View className="flex-row items-start gap-2">
        <TextField
          isLabelHidden
          multiline
          label={t('question')}
          placeholder={t('placeholder')}
          hint={composer.hint}
          error={composer.error}
          editable={!composer.isDisabled}
          returnKeyType="send"
          submitBehavior="blurAndSubmit"
          value={composer.draft}
          onChangeText={composer.setDraft}
          onSubmitEditing={composer.send}
          className="flex-1"
          inputClassName="max-h-28 min-h-12"
        />
        <IconButton
          icon={ArrowUp}
          label={t('send')}
          color="inverse"
          isDisabled={!composer.canSend}
          onPress={composer.send}
          className="h-12 w-12 bg-accent active:bg-ink"
        />
      </View>
    </>
  )
}
