import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { DateField } from '@/components/ui/date-field.tsx'
import type { RateDate } from '@kardhara/client/rates/use-rate-date.ts'

export function RateDateField({ date }: { date: RateDate }) {
  const { t } = useTranslation('rates')
  return (
    <View className="flex-row flex-wrap items-end gap-2">
      <View className="grow basis-40">
        <DateField
          label={t('lookup.date')}
          value={date.text}
          onChange={date.setText}
        />
      </View>
      {date.on ? (
        <Button
          variant="ghost"
          size="compact"
          className="min-h-12"
          label={t('lookup.backToToday')}
          onPress={date.resetToToday}
        />
      ) : null}
    </View>
  )
}
