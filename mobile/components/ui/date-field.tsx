import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { DateInput } from './date-input'
import { FieldFrame } from './field-frame.tsx'
import { IconButton } from './icon-button.tsx'
import type { DateInputProps } from './date-input'
import type { FieldFrameProps } from './field-frame.tsx'

export interface DateFieldProps extends FieldFrameProps, DateInputProps {
  isClearable?: boolean
}

export function DateField({ isClearable, ...props }: DateFieldProps) {
  const { t } = useTranslation()
  return (
    <FieldFrame {...props}>
      <View className="flex-row items-center gap-1">
        <DateInput {...props} />
        {isClearable && props.value !== '' && (
          <IconButton
            icon={X}
            color="muted"
            label={t('actions.clear')}
            onPress={() => props.onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  )
}
