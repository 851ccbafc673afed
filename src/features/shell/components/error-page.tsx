import { CircleAlert, RotateCw, WifiOff } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '@kardhara/client/state/use-is-online.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { PageFrame } from '#/components/data/page.tsx'
import { Button } from '#/components/ui/button.tsx'

/** Shown when a screen throws or its script cannot be fetched. */
export function ErrorPage() {
  const { t } = useTranslation(['shell', 'common'])
  const isOnline = useIsOnline()
  const title = t(isOnline ? 'crashed.title' : 'common:offline.title')

  return (
    <PageFrame width="column">
      <title>{t('pageTitle', { title })}</title>
      <EmptyState
        isPageHeading
        role="alert"
        tone={isOnline ? 'danger' : 'neutral'}
        icon={isOnline ? CircleAlert : WifiOff}
        title={title}
        description={t('crashed.body')}
        action={
          <Button icon={RotateCw} onClick={() => location.reload()}>
            {t('common:actions.retry')}
          </Button>
        }
      />
    </PageFrame>
  )
}
