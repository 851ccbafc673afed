import { z } from 'zod'
import {
  createLineSchema,
  createParagraphsSchema,
} from '../account/member-text.ts'
import { pageSchema } from '../library/library-inputs.ts'
import { REPORT_REASONS } from './discussion.ts'

export const TITLE_LENGTH = { min: 5, max: 120 }
export const BODY_LENGTH = { min: 1, max: 5000 }
export const POLL_QUESTION_LENGTH = { min: 1, max: 200 }
export const POLL_OPTION_LENGTH = { min: 1, max: 100 }
export const POLL_OPTION_COUNT = { min: 2, max: 6 }

const bodySchema = createParagraphsSchema(
  BODY_LENGTH,
  'discussions:validation.body',
)

const pollSchema = z.object({
  question: createLineSchema(
    POLL_QUESTION_LENGTH,
    'discussions:validation.pollQuestion',
  ),
  options: z
    .array(
      createLineSchema(POLL_OPTION_LENGTH, 'discussions:validation.pollOption'),
    )
    .min(POLL_OPTION_COUNT.min, 'discussions:validation.pollOptionCount')
    .max(POLL_OPTION_COUNT.max, 'discussions:validation.pollOptionCount')
    .superRefine((labels, context) => {
      const seenLabels = new Set<string>()
      for (const [index, label] of labels.entries()) {
        if (label && seenLabels.has(label.toLowerCase())) {
          context.addIssue({
            code: 'custom',
            path: [index],
            message: 'discussions:validation.duplicateOption',
          })
        }
        seenLabels.add(label.toLowerCase())
      }
    }),
})
export type PollInput = z.infer<typeof pollSchema>

/** The client generates `id`, so a repeated request saves the same post once. */
const postInput = z.object({
  id: z.uuid(),
  body: bodySchema,
  acceptsTerms: z.boolean(),
})

export const discussionInput = postInput.extend({
  title: createLineSchema(TITLE_LENGTH, 'discussions:validation.title'),
  resourceId: z.uuid().nullable(),
  poll: pollSchema.nullable(),
})
export type DiscussionInput = z.infer<typeof discussionInput>

export const replyInput = postInput.extend({ discussionId: z.uuid() })
export type ReplyInput = z.infer<typeof replyInput>

export const pageInput = z.object({ page: pageSchema })
export const discussionIdInput = z.object({ discussionId: z.uuid() })
export const discussionListInput = pageInput.extend({
  resourceId: z.uuid().optional(),
})
export const replyListInput = pageInput.extend(discussionIdInput.shape)
export const voteInput = discussionIdInput.extend({ optionId: z.uuid() })

/** Names a reply, or with a null `replyId` the discussion's opening post. */
export const postReferenceInput = discussionIdInput.extend({
  replyId: z.uuid().nullable(),
})
export type PostReference = z.infer<typeof postReferenceInput>

export const reportInput = postReferenceInput.extend({
  reason: z.enum(REPORT_REASONS),
})
export type ReportInput = z.infer<typeof reportInput>

export const blockInput = z.object({
  memberId: z.uuid(),
  isBlocked: z.boolean(),
})
export const suspensionInput = z.object({
  memberId: z.uuid(),
  isSuspended: z.boolean(),
})
