import { useTranslation } from 'react-i18next'
import { APPEARANCE_CHOICES } from '@kardhara/core/shell/appearance.ts'
import { useAppearance } from './use-appearance.ts'

const SETTING_NAMES = ['textSize', 'typeface', 'theme'] as const

/** Returns the props of one chip group for each appearance setting. */
export function useAppearanceChoices() {
  const { t } = useTranslation('shell')
  const { appearance, updateAppearance } = useAppearance()

  return SETTING_NAMES.map((name) => ({
    label: t(`appearance.${name}`),
    options: APPEARANCE_CHOICES[name].map((value) => ({
      value,
      label: t(`appearance.choice.${value}`),
    })),
    value: appearance[name],
    onChange: (value: string) => updateAppearance({ [name]: value }),
  }))
}
