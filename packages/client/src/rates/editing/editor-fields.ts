import {
  EDITABLE_TREATMENTS,
  RESTATEMENT_ACTIONS,
} from '@kardhara/core/rates/rate-editor-inputs.ts'
import { useTranslation } from 'react-i18next'
import type {
  RestatementFields,
  VersionFields,
} from '@kardhara/core/rates/rate-editor-inputs.ts'

export type RateFieldName = keyof VersionFields | keyof RestatementFields

const CONTROLS: Partial<
  Record<RateFieldName, 'multiline' | 'decimal' | 'date' | 'select'>
> = {
  description: 'multiline',
  condition: 'multiline',
  ratePct: 'decimal',
  cessPct: 'decimal',
  effectiveFrom: 'date',
  effectiveTo: 'date',
  treatment: 'select',
  action: 'select',
}

/** Describes the control that both platforms draw for a field. */
export function useRateField(name: RateFieldName) {
  const { t } = useTranslation('rateEditor')
  const hints: Partial<Record<RateFieldName, string>> = t('hints', {
    returnObjects: true,
  })
  const values = name === 'action' ? RESTATEMENT_ACTIONS : EDITABLE_TREATMENTS
  return {
    control: CONTROLS[name] ?? ('text' as const),
    label: t(`fields.${name}`),
    hint: hints[name],
    options: values.map((value) => ({ value, label: t(`options.${value}`) })),
  }
}
