import { usePostingAccess } from '@kardhara/client/discussions/use-posting-access.ts'
import { useFieldError } from '@kardhara/client/forms/use-field-error.ts'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { AnyFieldApi } from '@tanstack/react-form'

const CONTROL_CLASSES =
  'min-h-11 shrink flex-row items-center gap-2 active:opacity-60'

/** Drawn only until the member has accepted the terms. */
export function TermsField({ field }: { field: AnyFieldApi }) {
  const { t } = useTranslation('discussions')
  const { needsTerms } = usePostingAccess()
  const error = useFieldError(field)
  if (!needsTerms) return null

  const isAccepted: boolean = field.state.value
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Pressable
        role="checkbox"
        aria-checked={isAccepted}
        className={CONTROL_CLASSES}
        onPress={() => field.handleChange(!isAccepted)}
      >
        <Icon
          icon={isAccepted ? SquareCheck : Square}
          color={isAccepted ? 'accent' : 'muted'}
          size={24}
        />
        <Text className="shrink font-medium text-sm">
          {t('form.acceptTerms')}
        </Text>
      </Pressable>
      <Pressable
        role="link"
        className={CONTROL_CLASSES}
        onPress={() => openPath('/terms')}
      >
        <Text className="text-sm text-accent underline">
          {t('form.readTerms')}
        </Text>
      </Pressable>
      {error ? (
        <Text role="alert" className="w-full text-sm text-danger">
          {error}
        </Text>
      ) : null}
    </View>
  )
}
