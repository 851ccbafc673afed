import { useNavigate } from '@tanstack/react-router'
import { ListTree } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCodeBrowser } from '@kardhara/client/codes/use-code-browser.ts'
import {
  MAX_RATE_QUERY_LENGTH,
  buildRateLookupPath,
} from '@kardhara/client/rates/use-rate-lookup.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { CodeList } from './code-list.tsx'

export function CodeBrowserPage() {
  const { t } = useTranslation('rates')
  const navigate = useNavigate()
  const [params, setParams] = useQueryParams()
  const [text, setText] = useState('')
  const { state, kindFilter } = useCodeBrowser(params.kind, (kind) =>
    setParams({ kind }),
  )

  return (
    <Page title={t('codes.title')} description={t('codes.description')}>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <Chips {...kindFilter} />
        <form
          role="search"
          aria-label={t('lookup.title')}
          action="/rates"
          className="flex max-w-md grow gap-2"
          onSubmit={(event) => {
            event.preventDefault()
            void navigate({ href: buildRateLookupPath(text) })
          }}
        >
          <SearchInput
            name="query"
            label={t('lookup.query')}
            className="grow"
            maxLength={MAX_RATE_QUERY_LENGTH}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <Button type="submit">{t('lookup.submit')}</Button>
        </form>
      </div>
      <ScreenStateView
        state={state}
        empty={<EmptyState icon={ListTree} title={t('codes.empty')} />}
      >
        {(sections) => (
          <div className="gap-6 lg:columns-2">
            {sections.map((section) => (
              <CodeList
                key={section.title}
                {...section}
                className="break-inside-avoid px-px pb-6"
              />
            ))}
          </div>
        )}
      </ScreenStateView>
    </Page>
  )
}
