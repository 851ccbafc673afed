import { BellOff, WifiOff } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { buildSignInPath } from '@kardhara/client/account/sign-in-path.ts'
import { useSession } from '@kardhara/client/account/use-session.ts'
import { useNotificationSettings } from '@kardhara/client/alerts/use-notification-settings.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { Page } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Dialog } from '#/components/ui/dialog.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { Switch } from '#/components/ui/switch.tsx'
import type { NotificationSettings } from '@kardhara/client/alerts/use-notification-settings.ts'

function BrowserStepsButton({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('alerts')
  const [isOpen, setIsOpen] = useState(false)

  function closeDialog() {
    setIsOpen(false)
    onClose()
  }

  return (
    <>
      <Button onClick={() => setIsOpen(true)}>{t('openSettings')}</Button>
      <Dialog
        isOpen={isOpen}
        title={t('browserSteps.title')}
        onClose={closeDialog}
      >
        <p className="text-muted">{t('browserSteps.intro')}</p>
        <ol className="flex list-decimal flex-col gap-2 pl-5">
          {t('browserSteps.steps', { returnObjects: true }).map((step) => (
            <li key={step}>{step}</li>
          ))}
        </ol>
      </Dialog>
    </>
  )
}

function ProblemNotice({
  problem,
  requestPermission,
  retryRegistration,
}: NotificationSettings) {
  const { t } = useTranslation(['alerts', 'common'])
  if (!problem) return null

  const action = (
    <>
      {problem === 'denied' && (
        <BrowserStepsButton onClose={retryRegistration} />
      )}
      {problem === 'undetermined' && (
        <Button onClick={requestPermission}>{t('allow')}</Button>
      )}
      {problem === 'failed' && (
        <Button onClick={retryRegistration}>{t('common:actions.retry')}</Button>
      )}
    </>
  )
  return (
    <Notice
      role="status"
      tone="warning"
      icon={BellOff}
      title={t(`problem.${problem}.title`)}
      action={action}
    >
      {t(`problem.${problem}.body`)}
    </Notice>
  )
}

export function NotificationSettingsPage() {
  const { t } = useTranslation('alerts')
  const { member } = useSession()
  const settings = useNotificationSettings()

  return (
    <Page
      title={t('title')}
      description={t('description')}
      width="form"
      isPrivate
    >
      {!settings.isOnline && (
        <Notice role="status" icon={WifiOff}>
          {t('offline')}
        </Notice>
      )}
      <ProblemNotice {...settings} />
      <Card variant="list">
        {settings.switches.map(({ isEnabled, errorMessage, ...row }) => (
          <div key={row.label} className="px-4 py-3">
            <Switch
              isChecked={isEnabled}
              disabled={settings.isReadOnly}
              {...row}
            />
            {errorMessage && (
              <p role="alert" className="pt-1 text-danger">
                {errorMessage}
              </p>
            )}
          </div>
        ))}
      </Card>
      <p className="text-muted">
        {member ? (
          t('synced')
        ) : (
          <PathLink
            className="link"
            path={buildSignInPath(DESTINATION_PATHS.notificationSettings)}
          >
            {t('signInToSync')}
          </PathLink>
        )}
      </p>
    </Page>
  )
}
