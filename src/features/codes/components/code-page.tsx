import { Percent } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useCode } from '@kardhara/client/codes/use-code.ts'
import { useRateDate } from '@kardhara/client/rates/use-rate-date.ts'
import { buildRateLookupPath } from '@kardhara/client/rates/use-rate-lookup.ts'
import { PageHead } from '#/components/data/page-head.tsx'
import { PageFrame } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ButtonLink } from '#/components/ui/button.tsx'
import {
  BackToTodayButton,
  RateDateField,
} from '#/features/rates/components/rate-date-field.tsx'
import { CodeHeader } from './code-header.tsx'
import { CodeOverview } from './code-overview.tsx'

export function CodePage({ code }: { code: string }) {
  const { t } = useTranslation('rates')
  const [params, setParams] = useQueryParams()
  const date = useRateDate(params.on, (on) => setParams({ on }))
  const { label, detail, isChapter, isUnlisted } = useCode(code, date.on)
  const naming = detail && { label, title: detail.resource.title }

  return (
    <PageFrame className="gap-6">
      <PageHead
        title={naming ? t('codes.pageTitle', naming) : label}
        description={naming ? t('codes.pageDescription', naming) : undefined}
        isPrivate={isUnlisted}
      />
      <div className="flex flex-col gap-x-8 gap-y-4 border-b pb-6 lg:flex-row lg:items-end">
        <CodeHeader code={code} on={date.on} isPageHeading />
        <div className="flex shrink-0 flex-wrap items-end gap-3 print:hidden">
          {isChapter ? (
            <ButtonLink
              path={buildRateLookupPath(code)}
              variant="secondary"
              icon={Percent}
            >
              {t('codes.chapterRates')}
            </ButtonLink>
          ) : (
            <>
              <RateDateField date={date} />
              <BackToTodayButton date={date} />
            </>
          )}
        </div>
      </div>
      <CodeOverview
        key={code}
        code={code}
        on={date.on}
        areRatesHidden={isChapter}
      />
    </PageFrame>
  )
}
