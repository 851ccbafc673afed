import { useTranslation } from 'react-i18next'

export function Wordmark() {
  const { t } = useTranslation('common')
  return (
    <span className="flex items-center gap-2.5 font-serif text-lg font-semibold tracking-tight">
      <img src="/favicon.svg" alt="" className="size-7 shrink-0" />
      <span className="collapsed:sr-only">{t('appName')}</span>
    </span>
  )
}
