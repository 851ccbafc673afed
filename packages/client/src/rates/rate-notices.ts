import { formatDate } from '@kardhara/core/format/dates.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateReliability } from '@kardhara/core/rates/rate-replies.ts'
import type { RatesTranslator } from './rate-labels.ts'

export interface RateNotice {
  tone: 'warning' | 'accent' | 'neutral'
  message: string
  /** `path` is null for a notification that has no page yet. */
  links: Array<{ label: string; path: string | null }>
}

const SECTION_14_PATH = '/acts/cgst/14'

function formatDoubt(
  t: RatesTranslator,
  { on, checkedUpTo, unapplied }: RateReliability,
): string {
  const date = formatDate(on)
  if (unapplied.length > 0)
    return t('answer.unapplied', { count: unapplied.length, date })
  return checkedUpTo
    ? t('answer.unchecked', { date, checkedDate: formatDate(checkedUpTo) })
    : t('answer.neverChecked', { date })
}

/** Lists what a reader must know before relying on an answer, gravest first. */
export function listRateNotices(
  t: RatesTranslator,
  answer: RateReliability & { nearbyChangeOn?: IsoDate | null },
): Array<RateNotice> {
  const notices: Array<RateNotice> = []
  if (answer.isLastRecorded) {
    notices.push({
      tone: 'warning',
      message: formatDoubt(t, answer),
      links: answer.unappliedNotifications.map(
        ({ label, path, isPublished }) => ({
          label,
          path: isPublished ? path : null,
        }),
      ),
    })
  }
  if (answer.nearbyChangeOn) {
    notices.push({
      tone: 'accent',
      message: t('answer.nearbyChange', {
        date: formatDate(answer.nearbyChangeOn),
      }),
      links: [{ label: t('answer.section14'), path: SECTION_14_PATH }],
    })
  }
  if (answer.listedCorrigenda.length > 0) {
    notices.push({
      tone: 'neutral',
      message: t('answer.listedCorrigenda'),
      links: answer.listedCorrigenda,
    })
  }
  return notices
}
