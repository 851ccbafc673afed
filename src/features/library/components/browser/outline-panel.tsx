import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  MAX_OUTLINE_QUERY_LENGTH,
  useStatuteOutline,
} from '@kardhara/client/library/use-statute-outline.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { OutlineResults } from './outline-results.tsx'
import type { Statute } from '@kardhara/core/library/statutes.ts'

export interface OutlinePanelProps {
  statute: Statute
  currentPath: string
  onNavigate?: () => void
}

/** The contents of a statute beside one of its provisions. */
export function OutlinePanel({ statute, ...options }: OutlinePanelProps) {
  const { t } = useTranslation('reader')
  const [query, setQuery] = useState('')
  const outline = useStatuteOutline(statute, query, options.currentPath)

  return (
    <nav
      aria-label={t('browser.contents')}
      className="flex min-h-0 flex-col gap-2"
    >
      <PathLink
        path={statute.path}
        onClick={options.onNavigate}
        className="w-fit rounded-control px-2 py-1 font-semibold hover:underline"
      >
        {statute.shortTitle}
      </PathLink>
      <SearchInput
        label={outline.searchLabel}
        maxLength={MAX_OUTLINE_QUERY_LENGTH}
        value={query}
        onChange={(event) => setQuery(event.target.value)}
      />
      <div
        data-outline-scroller
        className="min-h-0 overflow-y-auto overscroll-contain"
      >
        <OutlineResults outline={outline} {...options} />
      </div>
    </nav>
  )
}
