import { usePostingAccess } from '@kardhara/client/discussions/use-posting-access.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { ReactNode } from 'react'

/** Shows `children` to members who may post. Keep form state outside it, so that it survives an expired session. */
export function PostingGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['discussions', 'common'])
  const { status } = usePostingAccess()
  if (status === 'suspended')
    return <Notice tone="warning" message={t('errors.suspended')} />
  if (status !== 'guest') return status === 'allowed' && children

  return (
    <View className="flex-row items-center gap-3">
      <Text className="flex-1 text-muted">{t('signInPrompt')}</Text>
      <Button
        label={t('common:actions.signIn')}
        onPress={() => openPath(DESTINATION_PATHS.signIn)}
      />
    </View>
  )
}
