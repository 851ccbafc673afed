import { useQuery } from '@tanstack/react-query'
import { useTRPC } from '../api/trpc.ts'
import { useScreenState } from '../state/screen-state.ts'
import type { ScreenState } from '../state/screen-state.ts'

/** An address that is too long or malformed names no resource either. */
export const MISSING_RESOURCE_CODES = [
  'common.notFound',
  'common.invalidInput',
  'common.invalidCharacter',
]

export function isResourceMissing(state: ScreenState<unknown>): boolean {
  return (
    state.status === 'failed' && MISSING_RESOURCE_CODES.includes(state.code)
  )
}

/** Builds a resource's path from the segments of a catch-all route, however they were capitalised. */
export function buildResourcePath(
  segments: string | Array<string> = [],
): string {
  const parts = [segments].flat().flatMap((segment) => segment.split('/'))
  return `/${parts.filter(Boolean).join('/')}`.toLowerCase()
}

export function useResource(path: string) {
  const query = useQuery(useTRPC().library.read.queryOptions({ path }))
  return useScreenState(query)
}

/** `address` may end in a clause anchor. */
export function useCitationPreview(address: string) {
  const query = useQuery(
    useTRPC().library.preview.queryOptions({ path: address }),
  )
  return useScreenState(query)
}
