import { Undo2 } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button } from '#/components/ui/button.tsx'
import { Field } from '#/components/ui/field.tsx'
import { Input } from '#/components/ui/input.tsx'
import type { RateDate } from '@kardhara/client/rates/use-rate-date.ts'

export function RateDateField({ date }: { date: RateDate }) {
  const { t } = useTranslation('rates')
  return (
    <Field label={t('lookup.date')} className="w-40">
      {(controlProps) => (
        <Input
          type="date"
          max="9999-12-31"
          value={date.text}
          onChange={(event) => date.setText(event.target.value)}
          {...controlProps}
        />
      )}
    </Field>
  )
}

export function BackToTodayButton({ date }: { date: RateDate }) {
  const { t } = useTranslation('rates')
  if (!date.on) return null
  return (
    <Button variant="secondary" icon={Undo2} onClick={date.resetToToday}>
      {t('lookup.backToToday')}
    </Button>
  )
}
