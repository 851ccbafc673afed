import { STATUS_TONES } from '@kardhara/client/library/status-tones.ts'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge.tsx'
import type {
  DisplayStatus,
  ResourceType,
} from '@kardhara/core/library/resource.ts'

export function TypeBadge({ type }: { type: ResourceType }) {
  const { t } = useTranslation()
  return <Badge label={t(`type.${type}`)} />
}

/** An FAQ, case or news item has a date in place of a status, so it gets no badge. */
export function StatusBadge({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation()
  if (status === 'dated') return null
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
}
