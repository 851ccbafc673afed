import { buildSignInPath } from '@kardhara/client/account/sign-in-path.ts'
import { useSession } from '@kardhara/client/account/use-session.ts'
import { useNotificationSettings } from '@kardhara/client/alerts/use-notification-settings.ts'
import { usePlatform } from '@kardhara/client/app-context.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import BellOff from 'lucide-react-native/icons/bell-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { RowGroup } from '@/components/data/list-row.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { SwitchRow } from '@/components/ui/switch-row.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { NotificationSettings } from '@kardhara/client/alerts/use-notification-settings.ts'

function ProblemNotice({
  problem,
  requestPermission,
  retryRegistration,
}: NotificationSettings) {
  const { t } = useTranslation(['alerts', 'common'])
  const { push } = usePlatform()
  if (!problem) return null

  const buttonProps = {
    size: 'compact',
    className: 'mt-1.5 self-start',
  } as const
  return (
    <Notice
      role="status"
      tone="warning"
      icon={BellOff}
      title={t(`problem.${problem}.title`)}
      message={t(`problem.${problem}.body`)}
    >
      {problem === 'failed' && (
        <Button
          label={t('common:actions.retry')}
          onPress={retryRegistration}
          {...buttonProps}
        />
      )}
      {problem === 'undetermined' && (
        <Button
          label={t('allow')}
          onPress={requestPermission}
          {...buttonProps}
        />
      )}
      {/* Android reports a first refusal as undetermined, because it may ask once more. */}
      {(problem === 'denied' || problem === 'undetermined') && (
        <Button
          variant={problem === 'denied' ? 'primary' : 'secondary'}
          label={t('openSettings')}
          onPress={() => void push.openSystemSettings?.()}
          {...buttonProps}
        />
      )}
    </Notice>
  )
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('alerts')
  const { member } = useSession()
  const settings = useNotificationSettings()

  return (
    <Screen title={t('title')}>
      {!settings.isOnline && (
        <Notice role="status" icon={WifiOff} message={t('offline')} />
      )}
      <ProblemNotice {...settings} />
      <Text className="text-muted">{t('description')}</Text>
      <RowGroup>
        {settings.switches.map(({ isEnabled, errorMessage, ...row }) => (
          <View key={row.label} className="px-4">
            <SwitchRow
              value={isEnabled}
              isDisabled={settings.isReadOnly}
              {...row}
            />
            {errorMessage ? (
              <Text role="alert" className="pb-3 text-sm text-danger">
                {errorMessage}
              </Text>
            ) : null}
          </View>
        ))}
      </RowGroup>
      {member ? (
        <Text variant="caption">{t('synced')}</Text>
      ) : (
        <Button
          role="link"
          variant="ghost"
          label={t('signInToSync')}
          onPress={() =>
            openPath(buildSignInPath(DESTINATION_PATHS.notificationSettings))
          }
        />
      )}
    </Screen>
  )
}
