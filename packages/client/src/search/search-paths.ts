import { DESTINATION_PATHS } from '../shell/destinations.ts'

export function buildSearchPath(query: string): string {
  return `${DESTINATION_PATHS.search}?${new URLSearchParams({ q: query })}`
}
