import { ArrowLeft, SearchX } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useRateSearch } from '@kardhara/client/rates/use-rate-search.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { formatQueryString } from '#/components/data/query-params.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { CodeHeader } from '#/features/codes/components/code-header.tsx'
import { CodeList } from '#/features/codes/components/code-list.tsx'
import { CodeRates } from './code-rates.tsx'
import { RateAnswerView } from './rate-answer.tsx'
import { RateColumns } from './rate-columns.tsx'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

interface RateMatchesProps {
  query: string
  on: IsoDate | undefined
  chosenCode: string | undefined
}

/** The results for plain words: matching codes, beside the matching entries or the rates of the chosen code. */
export function RateMatches({ query, on, chosenCode }: RateMatchesProps) {
  const { t } = useTranslation('rates')
  const { state, kindFilter } = useRateSearch(query, on)
  const buildPath = (code?: string) =>
    `/rates${formatQueryString({ query, on, code })}`
  const browseLink = (
    <ButtonLink path="/codes" variant="secondary">
      {t('lookup.browse')}
    </ButtonLink>
  )

  return (
    <>
      <Chips {...kindFilter} />
      <ScreenStateView
        state={state}
        empty={
          <EmptyState
            role="status"
            icon={SearchX}
            title={t('lookup.noMatches')}
            description={t('lookup.noMatchesHint')}
            action={browseLink}
          />
        }
      >
        {(search) => (
          <RateColumns
            aside={
              <CodeList
                title={t('lookup.matchingCodes')}
                codes={search.codes}
                maxCount={6}
                selectedCode={chosenCode}
                getPath={({ code }) => buildPath(code)}
              />
            }
          >
            {chosenCode ? (
              <>
                <ButtonLink
                  path={buildPath()}
                  variant="ghost"
                  size="sm"
                  icon={ArrowLeft}
                  className="-mb-3 -ml-2.5 w-fit max-w-full"
                >
                  {t('lookup.allMatches')}
                </ButtonLink>
                <CodeHeader code={chosenCode} on={on} />
                <CodeRates code={chosenCode} on={on} />
              </>
            ) : (
              <RateAnswerView answer={search} />
            )}
          </RateColumns>
        )}
      </ScreenStateView>
    </>
  )
}
