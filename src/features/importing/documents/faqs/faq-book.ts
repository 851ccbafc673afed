import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'

export interface FaqEntry {
  /** The question's number, which restarts in each chapter. */
  number: number
  question: string
  answer: Array<Block>
  /** The chapter and sub-chapter, with their numbers. */
  headings: Array<string>
}

export interface FaqBook {
  title: string
  /** The book's segment of each question's path. */
  slug: string
  issuedOn: IsoDate | undefined
  issuer: string | undefined
  entries: Array<FaqEntry>
}
