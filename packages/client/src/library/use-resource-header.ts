import { useTranslation } from 'react-i18next'
import { formatDate, getIndianDate } from '@kardhara/core/format/dates.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { useAppClient } from '../app-context.ts'
import { joinLabels } from './resource-labels.ts'
import { buildStatusNotices } from './status-notices.ts'
import { buildTextNotices } from './text-notices.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ReaderTranslator } from './status-notices.ts'

/** A notice shows this many links, and folds the rest. */
export const VISIBLE_LINK_COUNT = 3
/** A longer title, such as the subject of a circular, is set smaller. */
const LONG_TITLE_LENGTH = 90

function listFacts(resource: ResourceDetail, t: ReaderTranslator) {
  const { type, title, caseDetail, issuedOn, effectiveFrom, issuer } = resource
  if (resource.provision) return []
  const date = issuedOn && formatDate(issuedOn)
  const facts = caseDetail
    ? [
        {
          label: t('facts.parties'),
          value: caseDetail.partiesLabel !== title && caseDetail.partiesLabel,
        },
        { label: t('facts.forum'), value: caseDetail.forum },
        { label: t('facts.decidedOn'), value: date },
        {
          label: t('facts.category'),
          value:
            caseDetail.category !== 'supreme_court' &&
            t(`common:caseCategory.${caseDetail.category}`),
        },
      ]
    : [
        {
          label: t(type === 'faq' ? 'facts.asOf' : 'facts.issuedOn'),
          value: date,
        },
        {
          label: t('facts.effectiveFrom'),
          value: effectiveFrom && formatDate(effectiveFrom),
        },
        { label: t('facts.issuer'), value: issuer },
      ]
  return facts.flatMap(({ label, value }) => (value ? { label, value } : []))
}

/** What stands above the text of a resource. */
export function useResourceHeader(resource: ResourceDetail) {
  const { t } = useTranslation(['reader', 'common'])
  const { clock } = useAppClient()
  const { provision } = resource

  return {
    heading: formatResourceHeading(resource),
    isTitleLong: resource.title.length > LONG_TITLE_LENGTH,
    context: provision
      ? joinLabels(provision.chapterLabel, provision.chapterTitle)
      : joinLabels(...resource.contextHeadings),
    editionLabel:
      provision && t('asAmended', { date: formatDate(provision.editionDate) }),
    facts: listFacts(resource, t),
    notices: [
      ...buildStatusNotices(resource, getIndianDate(clock.now()), t),
      ...buildTextNotices(resource, t),
    ],
  }
}
