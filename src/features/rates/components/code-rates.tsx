import { useCodeRates } from '@kardhara/client/rates/use-code-rates.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { SkeletonRows } from '#/components/ui/skeleton.tsx'
import { RateAnswerView } from './rate-answer.tsx'
import { RateHistory } from './rate-history.tsx'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

export function CodeRates({
  code,
  on,
}: {
  code: string
  on: IsoDate | undefined
}) {
  const { lookupState, historyState } = useCodeRates(code, on)
  return (
    <ScreenStateView
      state={lookupState}
      loading={<SkeletonRows rowCount={3} />}
    >
      {(lookup) => (
        <>
          <RateAnswerView answer={lookup} />
          <ScreenStateView state={historyState}>
            {(events) => <RateHistory events={events} answer={lookup} />}
          </ScreenStateView>
        </>
      )}
    </ScreenStateView>
  )
}
