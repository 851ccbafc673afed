import type { Deadline } from '../deadlines/deadline.ts'
import type { IsoDate } from '../format/dates.ts'
import type { ResourceDetail } from '../library/resource-detail.ts'
import type { RateSearch } from '../rates/rate-replies.ts'

/** A word of the question, with the stem and the glossary concepts that may stand for it. */
export interface QuestionWord {
  text: string
  terms: Array<string>
  idf: number
  /** False when the library never uses the word. */
  isKnown: boolean
}

export interface EvidenceSource {
  resource: ResourceDetail
  /** The search score as a share of the best one. */
  relevance: number
  /** The cosine between the question and the resource's nearest passage. */
  similarity: number
  /** The blocks that search matched, best first. `blockEnd` is exclusive. */
  passages: Array<{ blockStart: number; blockEnd: number }>
  /** Everyday descriptions of the resource, or of the clause at `anchor`. */
  topics: Array<{ anchor: string | null; phrases: Array<string> }>
  /** Set when the question cites this resource by number. */
  citation: { anchor: string | null } | null
  /** The provisions that a notification was issued under. */
  enablingPaths: Array<string>
  /** The held notifications that later amended this one or its principal, newest first. */
  laterNotifications: Array<ResourceDetail>
}

export interface RateEvidence extends RateSearch {
  /** The words that name the goods or service. Empty when a code names them. */
  subjectWords: Array<QuestionWord>
  /** The everyday names of the codes in `codes` and `entries`. */
  namesByCode: Record<string, Array<string>>
  asksWhoPays: boolean
}

/** What the backend retrieved for one question. */
export interface Evidence {
  question: string
  today: IsoDate
  words: Array<QuestionWord>
  sources: Array<EvidenceSource>
  /** True when the question cites a provision or document that the library lacks. */
  citesMissingResource: boolean
  /** Set when the question asks for the rate on some goods or service. */
  rates: RateEvidence | null
  /** The rates of each product alone, when the question joins two with "and". */
  productRates: Array<RateEvidence>
  /** The occurrences that the question asks about, earliest first. */
  deadlines: Array<Deadline>
}
