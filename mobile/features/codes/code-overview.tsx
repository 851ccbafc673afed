import { useTranslation } from 'react-i18next'
import { formatCode } from '@kardhara/client/codes/code-labels.ts'
import { useCode } from '@kardhara/client/codes/use-code.ts'
import { useCodeRates } from '@kardhara/client/rates/use-code-rates.ts'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Section } from '@/components/layout/section.tsx'
import { RateAnswerView } from '@/features/rates/rate-answer.tsx'
import { RateHistory } from '@/features/rates/rate-history.tsx'
import { CodeList } from './code-list.tsx'
import type { CodeDetail } from '@kardhara/core/codes/code-tree.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

interface CodeRelativesProps {
  detail: CodeDetail
  on: IsoDate | undefined
  maxDescendantCount?: number
}

/** The codes below and above a code, and the rulings that mention it. */
export function CodeRelatives({
  detail,
  on,
  maxDescendantCount,
}: CodeRelativesProps) {
  const { t } = useTranslation('rates')
  const { code, descendants, parents, rulings } = detail
  return (
    <>
      <CodeList
        title={t('codes.descendants', { code: formatCode(code) })}
        codes={descendants}
        on={on}
        maxCount={maxDescendantCount}
      />
      <CodeList title={t('codes.parents')} codes={parents} on={on} />
      {rulings.length > 0 && (
        <Section title={t('codes.rulings')}>
          {rulings.map((ruling) => (
            <ResourceRow key={ruling.id} resource={ruling} isTypeHidden />
          ))}
        </Section>
      )}
    </>
  )
}

/** A code's rates first, then its relatives, then the history. */
export function CodeOverview({
  code,
  on,
}: {
  code: string
  on: IsoDate | undefined
}) {
  const { detail } = useCode(code, on)
  const { lookupState, historyState } = useCodeRates(code, on)
  return (
    <ScreenStateView state={lookupState}>
      {(lookup) => (
        <>
          <RateAnswerView answer={lookup} />
          {detail && (
            <CodeRelatives detail={detail} on={on} maxDescendantCount={5} />
          )}
          <ScreenStateView state={historyState}>
            {(events) => <RateHistory events={events} answer={lookup} />}
          </ScreenStateView>
        </>
      )}
    </ScreenStateView>
  )
}
