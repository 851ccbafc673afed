import { CatchBoundary, ClientOnly } from '@tanstack/react-router'
import { Suspense, lazy } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '#/components/ui/notice.tsx'
import { loadAllStrings } from '#/platform/website-strings.ts'
import type { ComponentType } from 'react'

function LoadFailureNotice() {
  const { t } = useTranslation('shell')
  return <Notice>{t('overlayFailed')}</Notice>
}

/** Wraps a panel of another feature, whose script and strings are fetched only when the reader shows it. */
function createLazyPanel<TProps extends object>(
  loadPanel: () => Promise<ComponentType<TProps>>,
) {
  const Panel = lazy(async () => {
    const [component] = await Promise.all([loadPanel(), loadAllStrings()])
    return { default: component }
  })

  return function LazyPanel(props: TProps) {
    return (
      <ClientOnly>
        <CatchBoundary getResetKey={() => 0} errorComponent={LoadFailureNotice}>
          <Suspense>
            <Panel {...props} />
          </Suspense>
        </CatchBoundary>
      </ClientOnly>
    )
  }
}

export const ResourceDiscussions = createLazyPanel(
  async () =>
    (await import('#/features/discussions/components/resource-discussions.tsx'))
      .ResourceDiscussions,
)

export const RateTableOnDate = createLazyPanel(
  async () =>
    (await import('#/features/rates/components/rate-table-on-date.tsx'))
      .RateTableOnDate,
)
