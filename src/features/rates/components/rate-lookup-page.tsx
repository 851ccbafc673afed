import { ListTree } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import {
  MAX_RATE_QUERY_LENGTH,
  useRateLookup,
} from '@kardhara/client/rates/use-rate-lookup.ts'
import { Page, Section } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Chip } from '#/components/ui/chips.tsx'
import { Field } from '#/components/ui/field.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { CodeHeader } from '#/features/codes/components/code-header.tsx'
import { CodeOverview } from '#/features/codes/components/code-overview.tsx'
import { BackToTodayButton, RateDateField } from './rate-date-field.tsx'
import { RateMatches } from './rate-matches.tsx'

export function RateLookupPage() {
  const { t } = useTranslation('rates')
  const [params, setParams] = useQueryParams()
  const lookup = useRateLookup(params, (changes) =>
    setParams(changes, { replace: !('query' in changes) }),
  )
  const { query, typedCode, date } = lookup

  return (
    <Page
      title={t('lookup.title')}
      description={t('lookup.description')}
      actions={
        <ButtonLink path="/codes" variant="secondary" icon={ListTree}>
          {t('lookup.browse')}
        </ButtonLink>
      }
    >
      <form
        role="search"
        aria-label={t('lookup.title')}
        className="flex flex-wrap items-end gap-3 rounded-summary bg-card p-5 shadow-card print:hidden"
        onSubmit={(event) => {
          event.preventDefault()
          lookup.submit()
        }}
      >
        <Field label={t('lookup.query')} className="grow basis-64">
          {(controlProps) => (
            <SearchInput
              name="query"
              label={t('lookup.query')}
              placeholder={t('lookup.placeholder')}
              maxLength={MAX_RATE_QUERY_LENGTH}
              value={lookup.text}
              onChange={(event) => lookup.setText(event.target.value)}
              {...controlProps}
            />
          )}
        </Field>
        <RateDateField date={date} />
        <Button type="submit">{t('lookup.submit')}</Button>
        <BackToTodayButton date={date} />
      </form>

      {query === '' && (
        <Section title={t('lookup.examplesTitle')}>
          <div className="flex flex-wrap gap-2">
            {t('lookup.examples', { returnObjects: true }).map((example) => (
              <Chip key={example} onClick={() => lookup.search(example)}>
                {example}
              </Chip>
            ))}
          </div>
        </Section>
      )}
      {typedCode && (
        <>
          <CodeHeader code={typedCode} on={date.on} />
          <CodeOverview key={typedCode} code={typedCode} on={date.on} />
        </>
      )}
      {query !== '' && !typedCode && (
        <RateMatches
          key={query}
          query={query}
          on={date.on}
          chosenCode={lookup.chosenCode}
        />
      )}
    </Page>
  )
}
