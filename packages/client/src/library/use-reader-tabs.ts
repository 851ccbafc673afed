import { useTranslation } from 'react-i18next'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

export type ReaderTab = 'text' | ResourceType | 'discussions'

export interface ReaderTabOption {
  value: ReaderTab
  label: string
  count?: number
}

const RELATED_TYPE_ORDER: ReadonlyArray<ResourceType> = [
  'act_section',
  'rule',
  'case_law',
  'notification',
  'circular',
  'order',
  'faq',
  'news',
  'rate_entry',
  'hsn_sac',
]

/** Text, then each type that `resource` is linked to, then Discussions. */
export function useReaderTabs({
  relatedCounts,
}: ResourceDetail): Array<ReaderTabOption> {
  const { t } = useTranslation(['reader', 'common'])
  const relatedTabs = RELATED_TYPE_ORDER.filter(
    (type) => relatedCounts[type],
  ).map((type) => ({
    value: type,
    label:
      type === 'act_section'
        ? t('tabs.sections')
        : t(`common:typePlural.${type}`),
    count: relatedCounts[type],
  }))
  return [
    { value: 'text', label: t('tabs.text') },
    ...relatedTabs,
    { value: 'discussions', label: t('tabs.discussions') },
  ]
}
