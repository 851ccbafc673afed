import type { StatementContent } from '../assistant/answers.ts'
import type { Evidence } from '../assistant/evidence.ts'

export interface SourceReference {
  path: string
  anchor: string | null
  clauseRef: string
}

export interface SourcedStatement extends StatementContent {
  source: SourceReference | null
}

export interface Answerer {
  /** Writes an answer from what the backend retrieved. An empty result declines the question. */
  writeAnswer: (evidence: Evidence) => Promise<Array<SourcedStatement>>
}
