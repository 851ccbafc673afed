import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { EmptyState } from './empty-state.tsx'
import { SkeletonRows } from './skeleton.tsx'
import type { ScreenState } from '@kardhara/client/state/screen-state.ts'
import type { ReactNode } from 'react'

interface PlaceholderProps {
  state: ScreenState<unknown>
  empty?: ReactNode
  loading?: ReactNode
}

/** Draws every state but `ready`. */
export function StatePlaceholder({
  state,
  empty,
  loading = <SkeletonRows />,
}: PlaceholderProps) {
  const { t } = useTranslation()
  if (state.status === 'ready') return null
  if (state.status === 'loading') return loading
  if (state.status === 'empty') return empty

  const retryButton = (
    <Button
      variant="secondary"
      label={t('actions.retry')}
      onPress={state.retry}
    />
  )
  return state.status === 'offline' ? (
    <EmptyState
      icon={WifiOff}
      title={t('offline.title')}
      message={t('offline.body')}
    >
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState
      role="alert"
      icon={CircleAlert}
      title={t('failed.title')}
      message={state.message}
    >
      {retryButton}
    </EmptyState>
  )
}

interface ScreenStateViewProps<TData> extends PlaceholderProps {
  state: ScreenState<TData>
  /** Applies to every state but `ready`, such as gutters in a screen that has none. */
  placeholderClassName?: string
  children: (data: TData) => ReactNode
}

export function ScreenStateView<TData>({
  children,
  placeholderClassName,
  ...props
}: ScreenStateViewProps<TData>) {
  if (props.state.status === 'ready') return children(props.state.data)
  return (
    <View className={placeholderClassName}>
      <StatePlaceholder {...props} />
    </View>
  )
}
