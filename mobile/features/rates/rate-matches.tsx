import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { useRateSearch } from '@kardhara/client/rates/use-rate-search.ts'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { MatchingCodes } from './matching-codes.tsx'
import { RateAnswerView } from './rate-answer.tsx'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

export function RateMatches({
  query,
  on,
}: {
  query: string
  on: IsoDate | undefined
}) {
  const { t } = useTranslation('rates')
  const { state, kindFilter } = useRateSearch(query, on)
  return (
    <>
      <Chips {...kindFilter} />
      <StatePlaceholder
        state={state}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('lookup.noMatches')}
            message={t('lookup.noMatchesHint')}
          >
            <Button
              variant="secondary"
              role="link"
              label={t('lookup.browse')}
              onPress={() => openPath('/codes')}
            />
          </EmptyState>
        }
      />
      {state.status === 'ready' && (
        <>
          <MatchingCodes codes={state.data.codes} on={on} />
          <RateAnswerView answer={state.data} />
        </>
      )}
    </>
  )
}
