import type { Answerer } from '@kardhara/core/ports/answerer.ts'

export const CANNED_QUOTATION = 'A buyer may take credit of the tax charged.'

/** Gives the same answer to every question, citing the resource at `path`. */
export function createCannedAnswerer(path: string): Answerer {
  return {
    writeAnswer: () =>
      Promise.resolve([
        {
          kind: 'quotation',
          lead: null,
          text: CANNED_QUOTATION,
          highlights: [],
          source: { path, anchor: '1', clauseRef: '(1)' },
        },
      ]),
  }
}
