import {
  INDIA_TIME_ZONE,
  formatDate,
  getIndianDate,
  getIndianMidnight,
} from '@kardhara/core/format/dates.ts'
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Button } from './button.tsx'
import { PickerButton } from './field-frame.tsx'
import { Sheet } from './sheet.tsx'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

export interface DateInputProps {
  label: string
  /** An empty string while no day is chosen. */
  value: IsoDate
  onChange: (value: IsoDate) => void
  error?: string
}

export function DateInput({ label, value, onChange, error }: DateInputProps) {
  const { t } = useTranslation()
  // The iOS picker is inline, so its selection is held until the sheet confirms it.
  const [selection, setSelection] = useState<Date | null>(null)

  function confirmDate(date: Date) {
    setSelection(null)
    onChange(getIndianDate(date))
  }

  function openPicker() {
    const initialDate = value ? getIndianMidnight(value) : new Date()
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: initialDate,
        timeZoneName: INDIA_TIME_ZONE,
        onValueChange: (_event, date) => confirmDate(date),
      })
    } else {
      setSelection(initialDate)
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value ? formatDate(value) : t('actions.choose')}
        isPlaceholder={!value}
        icon={Calendar}
        error={error}
        onPress={openPicker}
      />
      {selection && (
        <Sheet
          isOpen
          title={label}
          onClose={() => setSelection(null)}
          footer={
            <Button
              label={t('actions.done')}
              onPress={() => confirmDate(selection)}
            />
          }
        >
          <DateTimePicker
            display="inline"
            value={selection}
            timeZoneName={INDIA_TIME_ZONE}
            onValueChange={(_event, date) => setSelection(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  )
}
