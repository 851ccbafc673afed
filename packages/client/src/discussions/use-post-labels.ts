import { formatDate, getIndianDate } from '@kardhara/core/format/dates.ts'
import { useTranslation } from 'react-i18next'
import { useAppClient } from '../app-context.ts'
import { joinLabels } from '../library/resource-labels.ts'
import type {
  DiscussionSummary,
  Post,
} from '@kardhara/core/discussions/discussion.ts'

const MINUTES_PER_DAY = 24 * 60

export function usePostLabels() {
  const { t } = useTranslation('discussions')
  const { clock } = useAppClient()

  function formatAge(timestamp: string): string {
    const minutes = Math.floor(
      (clock.now().getTime() - Date.parse(timestamp)) / 60_000,
    )
    if (minutes < 1) return t('age.now')
    if (minutes < 60) return t('age.minutes', { count: minutes })
    if (minutes < MINUTES_PER_DAY)
      return t('age.hours', { count: Math.floor(minutes / 60) })
    if (minutes < 7 * MINUTES_PER_DAY)
      return t('age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) })
    return formatDate(getIndianDate(new Date(timestamp)))
  }

  return {
    formatAge,
    formatTitle: ({ title, isRemoved }: DiscussionSummary) =>
      isRemoved ? t('removed') : title,
    formatByline: ({ author, createdAt }: DiscussionSummary) =>
      joinLabels(author?.displayName, formatAge(createdAt)),
    formatPostTime: ({ createdAt, editedAt }: Post) =>
      joinLabels(formatAge(createdAt), editedAt && t('edited')),
  }
}
