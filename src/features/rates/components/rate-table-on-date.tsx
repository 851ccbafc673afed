import { Suspense, lazy, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useHasRateTable } from '@kardhara/client/rates/use-has-rate-table.ts'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { SkeletonRows } from '#/components/ui/skeleton.tsx'

const RateTable = lazy(async () => ({
  default: (await import('./rate-table.tsx')).RateTable,
}))

/** Offers a notification's rate table with its amendments applied. Draws nothing for any other resource. */
export function RateTableOnDate({ path }: { path: string }) {
  const { t } = useTranslation('rates')
  const [isOpen, setIsOpen] = useState(false)
  if (!useHasRateTable(path)) return null

  return (
    <Disclosure
      summary={t('table.title')}
      className="rounded-card border font-sans text-sm"
      summaryClassName="min-h-11 rounded-card bg-rate-tint px-3.5 text-rate"
      onToggle={(event) => setIsOpen(event.currentTarget.open)}
    >
      <div className="flex flex-col gap-3 p-3.5">
        <Suspense fallback={<SkeletonRows />}>
          {isOpen && <RateTable key={path} path={path} />}
        </Suspense>
      </div>
    </Disclosure>
  )
}
