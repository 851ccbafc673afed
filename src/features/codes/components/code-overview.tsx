import { useTranslation } from 'react-i18next'
import { formatCode } from '@kardhara/client/codes/code-labels.ts'
import { useCode } from '@kardhara/client/codes/use-code.ts'
import { appendRateDate } from '@kardhara/client/rates/use-rate-date.ts'
import { Section } from '#/components/data/page.tsx'
import { ResourceRow } from '#/components/data/resource-row.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Card } from '#/components/ui/card.tsx'
import { CodeRates } from '#/features/rates/components/code-rates.tsx'
import { RateColumns } from '#/features/rates/components/rate-columns.tsx'
import { CodeList } from './code-list.tsx'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

interface CodeOverviewProps {
  code: string
  on: IsoDate | undefined
  /** A chapter's page lists its headings at full width and leaves rates to them. */
  areRatesHidden?: boolean
}

/** The codes below a code and the rulings that mention it, beside its rates. */
export function CodeOverview({ code, on, areRatesHidden }: CodeOverviewProps) {
  const { t } = useTranslation('rates')
  const { state, detail } = useCode(code, on)
  const relatives = detail && (
    <>
      <CodeList
        title={t('codes.descendants', { code: formatCode(code) })}
        codes={detail.descendants}
        maxCount={areRatesHidden ? undefined : 8}
        getPath={({ path }) => appendRateDate(path, on)}
      />
      {detail.rulings.length > 0 && (
        <Section title={t('codes.rulings')}>
          <Card variant="list">
            {detail.rulings.map((ruling) => (
              <ResourceRow key={ruling.id} resource={ruling} />
            ))}
          </Card>
        </Section>
      )}
    </>
  )
  if (areRatesHidden)
    return <ScreenStateView state={state}>{() => relatives}</ScreenStateView>

  return (
    <RateColumns aside={relatives}>
      <CodeRates code={code} on={on} />
    </RateColumns>
  )
}
