import { formatDate } from '@kardhara/core/format/dates.ts'
import type {
  InstructionKey,
  InstructionReview,
} from '@kardhara/core/rates/rate-review.ts'
import type { TFunction } from 'i18next'

export const RATE_EDITOR_PATH = '/editor/rates'

export type InstructionCard = ReturnType<typeof buildInstructionCard>

export function buildInstructionCard(
  t: TFunction<'rateEditor'>,
  {
    key,
    source,
    target,
    effectiveFrom,
    reason,
    cause,
    text,
  }: InstructionReview,
) {
  const { clause } = key
  const date = formatDate(effectiveFrom)
  return {
    editorPath: `${RATE_EDITOR_PATH}/instruction?${new URLSearchParams({ ...key })}`,
    title: clause
      ? t('instructions.heading', { source: source.label, clause })
      : source.label,
    subtitle:
      source.path === target.path
        ? t('instructions.subtitleWithoutTarget', { date })
        : t('instructions.subtitle', { target: target.label, date }),
    badge: {
      label: t(`instructions.reasons.${reason ?? 'settled'}`),
      tone: reason ? ('warning' as const) : ('success' as const),
    },
    text,
    remark: cause ?? (reason && !text ? t('instructions.uploadAdvice') : null),
  }
}

/** Reads the key from the query parameters of an `editorPath`. */
export function parseInstructionKey({
  sourcePath = '',
  targetPath = '',
  clause = '',
}: Partial<InstructionKey>): InstructionKey {
  return { sourcePath, targetPath, clause }
}
