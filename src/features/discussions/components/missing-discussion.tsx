import { MessageSquareOff } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'

export function MissingDiscussion() {
  const { t } = useTranslation('discussions')
  return (
    <EmptyState
      icon={MessageSquareOff}
      tone="neutral"
      title={t('missing.title')}
      description={t('missing.body')}
      action={
        <ButtonLink variant="secondary" path="/discussions">
          {t('all')}
        </ButtonLink>
      }
    />
  )
}
