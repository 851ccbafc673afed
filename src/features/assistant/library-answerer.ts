import type { Answerer } from '@kardhara/core/ports/answerer.ts'

export function createLibraryAnswerer(): Answerer {
  return { writeAnswer: () => Promise.resolve([]) }
}
