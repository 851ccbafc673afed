import { useTranslation } from 'react-i18next'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

export type ReaderTab = 'text' | ResourceType | 'discussions'

export interface ReaderTabOption {
  value: ReaderTab
  label: string
  count?: number
}

const PROVISION_TYPES = ['act_section', 'rule'] as const
const DOCUMENT_TYPES = [
  'case_law',
  'notification',
  'circular',
  'order',
  'faq',
  'news',
  'rate_entry',
  'hsn_sac',
] as const

/** Text, then each type that `resource` is linked to, then Discussions. A record without text opens on its links. */
export function useReaderTabs({
  relatedCounts,
  provision,
  isReferenceOnly,
}: ResourceDetail): Array<ReaderTabOption> {
  const { t } = useTranslation(['reader', 'common'])
  // A provision leads with what explains it, and a document with the law it rests on.
  const types = provision
    ? [...DOCUMENT_TYPES, ...PROVISION_TYPES]
    : [...PROVISION_TYPES, ...DOCUMENT_TYPES]
  const relatedTabs = types
    .filter((type) => relatedCounts[type])
    .map((type) => ({
      value: type,
      label: t(`common:typePlural.${type}`),
      count: relatedCounts[type],
    }))
  const tabs: Array<ReaderTabOption> = [
    ...relatedTabs,
    { value: 'discussions', label: t('tabs.discussions') },
  ]
  return isReferenceOnly && relatedTabs.length > 0
    ? tabs
    : [{ value: 'text', label: t('tabs.text') }, ...tabs]
}
