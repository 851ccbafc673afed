import { z } from 'zod'
import {
  MAX_CHECKED_TEXT_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_REPORT_COMMENT_LENGTH,
} from './assistant-limits.ts'

export const askInput = z.object({
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  /** Sent again on Retry, so that a question whose reply was lost counts once. */
  requestId: z.uuid().optional(),
})
export type AskInput = z.infer<typeof askInput>

export const answerReportInput = z.object({
  exchangeId: z.uuid(),
  comment: z.string().trim().max(MAX_REPORT_COMMENT_LENGTH).default(''),
})

export const citationCheckInput = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'assistant:check.validation.empty')
    .max(MAX_CHECKED_TEXT_LENGTH, 'assistant:check.validation.tooLong'),
})
