import { parseTypedCode } from '@kardhara/core/rates/rate-inputs.ts'
import { useState } from 'react'
import { useRateDate } from './use-rate-date.ts'

export const MAX_RATE_QUERY_LENGTH = 300

/** `code` is the match chosen among those for a `query` in words. */
export type RateLookupParams = Partial<Record<'query' | 'on' | 'code', string>>

export function buildRateLookupPath(query: string): string {
  return `/rates?query=${encodeURIComponent(query.trim())}`
}

/** Holds the Rate Lookup form. Its submitted values live in the address, so that a result can be shared. */
export function useRateLookup(
  params: RateLookupParams,
  setParams: (changes: RateLookupParams) => void,
) {
  const query = (params.query ?? '').trim().slice(0, MAX_RATE_QUERY_LENGTH)
  const [draft, setDraft] = useState({ query, text: query })
  // Going back or following a link changes the query from outside the field.
  if (draft.query !== query) setDraft({ query, text: query })

  const search = (text: string) =>
    setParams({ query: text.trim(), code: undefined })
  return {
    text: draft.text,
    setText: (text: string) => setDraft({ query, text }),
    submit: () => search(draft.text),
    search,
    query,
    typedCode: parseTypedCode(query),
    chosenCode: parseTypedCode(params.code ?? ''),
    date: useRateDate(params.on, (on) => setParams({ on })),
  }
}
