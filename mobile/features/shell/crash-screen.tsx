import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { Button } from '@/components/ui/button.tsx'
import { ThemeProvider } from '@/theme/theme-provider.tsx'
import type { ErrorBoundaryProps } from 'expo-router'

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['shell', 'common'])
  return (
    <ThemeProvider>
      <View className="flex-1 justify-center bg-canvas p-4">
        <EmptyState
          role="alert"
          icon={CircleAlert}
          title={t('crashed.title')}
          message={t('common:errors.unexpected')}
        >
          <Button
            label={t('common:actions.retry')}
            onPress={() => void retry()}
          />
        </EmptyState>
      </View>
    </ThemeProvider>
  )
}
