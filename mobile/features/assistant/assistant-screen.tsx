import { useAssistant } from '@kardhara/client/assistant/use-assistant.ts'
import { useClearHistory } from '@kardhara/client/assistant/use-clear-history.ts'
import { useLocalSearchParams } from 'expo-router'
import Scale from 'lucide-react-native/icons/scale'
import Trash from 'lucide-react-native/icons/trash'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { Conversation } from './conversation.tsx'
import { Composer } from './composer.tsx'

function ClearButton() {
  const { t } = useTranslation('assistant')
  const clearing = useClearHistory()
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('clear.action')}
        color="muted"
        onPress={clearing.open}
      />
      <ConfirmSheet
        isDestructive
        isOpen={clearing.isOpen}
        isPending={clearing.isPending}
        title={t('clear.title')}
        message={t('clear.body')}
        confirmLabel={t('clear.confirm')}
        onConfirm={clearing.confirm}
        onCancel={clearing.close}
      >
        {clearing.error ? (
          <Notice role="alert" tone="danger" message={clearing.error} />
        ) : null}
      </ConfirmSheet>
    </>
  )
}

export function AssistantScreen() {
  const { t } = useTranslation(['assistant', 'common'])
  const { q } = useLocalSearchParams<{ q?: string }>()
  const assistant = useAssistant(q)
  const { status } = assistant.state

  const footer = (
    <>
      {assistant.isOffline && status !== 'offline' && !assistant.unanswered && (
        <Notice
          role="status"
          icon={WifiOff}
          title={t('common:offline.title')}
          message={t('offlineBody')}
          action={
            <Button
              variant="ghost"
              size="compact"
              label={t('common:actions.retry')}
              onPress={assistant.reconnect}
            />
          }
        />
      )}
      <Composer composer={assistant.composer} />
    </>
  )

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('title')}
      headerActions={status === 'ready' && <ClearButton />}
      footer={footer}
    >
      <View
        role="note"
        className="flex-row flex-wrap items-center gap-x-1.5 border-b border-line px-4 pb-2"
      >
        <Icon icon={Scale} size={14} />
        <Text className="font-semibold text-xs">{t('notAdvice')}</Text>
        <Text variant="caption" className="text-xs">
          {t('notAdviceDetail')}
        </Text>
      </View>
      <Conversation assistant={assistant} />
    </Screen>
  )
}
