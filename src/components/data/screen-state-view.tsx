import { CircleAlert, RotateCw, WifiOff } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/button.tsx'
import { SkeletonRows } from '../ui/skeleton.tsx'
import { EmptyState } from './empty-state.tsx'
import type { ReactNode } from 'react'
import type { ScreenState } from '@kardhara/client/state/screen-state.ts'

interface ScreenStateViewProps<TData> {
  state: ScreenState<TData>
  /** A skeleton shaped like the content; rows by default. */
  loading?: ReactNode
  empty?: ReactNode
  children: (data: TData) => ReactNode
}

export function ScreenStateView<TData>({
  state,
  loading = <SkeletonRows />,
  empty,
  children,
}: ScreenStateViewProps<TData>) {
  const { t } = useTranslation('common')

  if (state.status === 'ready') return children(state.data)
  if (state.status === 'empty') return empty
  if (state.status === 'loading') {
    return (
      <div role="status" aria-label={t('loading')}>
        {loading}
      </div>
    )
  }

  const retryButton = (
    <Button variant="secondary" icon={RotateCw} onClick={state.retry}>
      {t('actions.retry')}
    </Button>
  )
  return state.status === 'offline' ? (
    <EmptyState
      role="status"
      tone="neutral"
      icon={WifiOff}
      title={t('offline.title')}
      description={t('offline.body')}
      action={retryButton}
    />
  ) : (
    <EmptyState
      role="alert"
      tone="danger"
      icon={CircleAlert}
      title={t('failed.title')}
      description={state.message}
      action={retryButton}
    />
  )
}
