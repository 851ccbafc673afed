import { Suspense, lazy, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from './notice.tsx'
import type { ComponentType } from 'react'

const FAILURE_NOTICE_DURATION_MS = 4_000

interface OverlayProps {
  onClose: () => void
}

function LoadFailureNotice({ onClose }: OverlayProps) {
  const { t } = useTranslation('shell')

  useEffect(() => {
    const timer = setTimeout(onClose, FAILURE_NOTICE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [onClose])

  return (
    <Notice
      role="alert"
      tone="danger"
      className="fixed inset-x-4 bottom-6 z-50 mx-auto max-w-sm shadow-raised"
    >
      {t('overlayFailed')}
    </Notice>
  )
}

/** Returns an overlay whose script is fetched when it first opens. A failed fetch leaves the page usable. */
export function createLazyOverlay<TProps extends OverlayProps>(
  loadOverlay: () => Promise<ComponentType<TProps>>,
) {
  const Overlay = lazy<ComponentType<TProps>>(async () => ({
    default: await loadOverlay().catch(() => LoadFailureNotice),
  }))

  return function LazyOverlay(props: TProps) {
    return (
      <Suspense>
        <Overlay {...props} />
      </Suspense>
    )
  }
}
