import { useTranslation } from 'react-i18next'
import { STATUS_TONES } from '@kardhara/client/library/status-tones.ts'
import { Badge } from '../ui/badge.tsx'
import type {
  DisplayStatus,
  ResourceType,
} from '@kardhara/core/library/resource.ts'

export function TypeBadge({ type }: { type: ResourceType }) {
  const { t } = useTranslation('common')
  return <Badge>{t(`type.${type}`)}</Badge>
}

/** Renders nothing for `dated`: such an item has no status beyond its date. */
export function StatusBadge({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation('common')
  if (status === 'dated') return null
  return <Badge tone={STATUS_TONES[status]}>{t(`status.${status}`)}</Badge>
}
