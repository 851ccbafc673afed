import type { ResourceSummary } from '../library/resource.ts'

export const REPORT_REASONS = [
  'spam',
  'abuse',
  'personal_data',
  'misleading',
  'other',
] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

/** All that one member ever learns about another. */
export interface Author {
  id: string
  displayName: string
}

/** A run of a post's plain text. `href` is set where it cites a published resource. */
export interface TextSegment {
  text: string
  href: string | null
}

export interface Post {
  discussionId: string
  /** Null for the discussion's opening post. */
  replyId: string | null
  author: Author
  body: string
  segments: Array<TextSegment>
  createdAt: string
  editedAt: string | null
}

export interface DiscussionSummary {
  id: string
  /** Empty when `isRemoved`. */
  title: string
  /** Null when `isRemoved`. */
  author: Author | null
  isRemoved: boolean
  createdAt: string
  replyCount: number
  hasPoll: boolean
}

export interface PollOption {
  id: string
  label: string
  voteCount: number
}

export interface Poll {
  question: string
  options: Array<PollOption>
  /** The viewer's vote. */
  selectedOptionId: string | null
}

export interface DiscussionDetail extends DiscussionSummary {
  /** Null when `isRemoved`. */
  post: Post | null
  resource: ResourceSummary | null
  poll: Poll | null
}
