import { getCodeKind } from '@kardhara/core/rates/code-coverage.ts'
import { CODE_KINDS } from '@kardhara/core/rates/rate-version.ts'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useRateState } from './use-rate-state.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateSearch } from '@kardhara/core/rates/rate-replies.ts'
import type {
  CodeKind,
  RateVersion,
} from '@kardhara/core/rates/rate-version.ts'

function filterByKind(search: RateSearch, kind: CodeKind): RateSearch {
  const hasKind = (version: RateVersion) => version.kind === kind
  return {
    ...search,
    codes: search.codes.filter(({ code }) => getCodeKind(code) === kind),
    entries: search.entries.filter(hasKind),
    cess: search.cess.filter(hasKind),
    reverseCharge: search.reverseCharge.filter(hasKind),
  }
}

/** Loads the codes and entries that match plain words. */
export function useRateSearch(query: string, on: IsoDate | undefined) {
  const { t } = useTranslation(['rates', 'common'])
  const [kind, setKind] = useState<CodeKind>()
  const searchQuery = useQuery({
    ...useTRPC().rates.search.queryOptions({ query, on }),
    select: (search) => (kind ? filterByKind(search, kind) : search),
  })
  return {
    state: useRateState(
      searchQuery,
      ({ codes, entries }) => codes.length + entries.length === 0,
    ),
    kindFilter: {
      label: t('lookup.kind'),
      value: kind,
      onChange: setKind,
      options: [undefined, ...CODE_KINDS].map((value) => ({
        value,
        label: value ? t(`kind.${value}`) : t('common:all'),
      })),
    },
  }
}
