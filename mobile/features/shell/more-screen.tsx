import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/layout/screen.tsx'

export function MoreScreen() {
  const { t } = useTranslation('shell')
  return (
    <Screen isTab title={t('nav.more')}>
      {null}
    </Screen>
  )
}
