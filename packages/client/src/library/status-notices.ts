import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { joinLabels } from './resource-labels.ts'
import { STATUS_TONES } from './status-tones.ts'
import type { TFunction } from 'i18next'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  ResourceDetail,
  StatusCause,
} from '@kardhara/core/library/resource-detail.ts'

export type ReaderTranslator = TFunction<['reader', 'common']>

export type NoticeLink = { label: string; detail?: string } & (
  { path: string } | { url: string }
)

export interface ReaderNotice {
  tone: 'neutral' | 'warning' | 'danger'
  title: string
  body?: string
  links: Array<NoticeLink>
}

const getStartDate = (cause: StatusCause) =>
  cause.effectiveFrom ?? cause.resource.issuedOn ?? ''

function buildCauseLinks(
  causes: Array<StatusCause>,
  t: ReaderTranslator,
): Array<NoticeLink> {
  return causes.map((cause) => {
    const date = getStartDate(cause)
    return {
      label: formatShortCitation(cause.resource),
      path: cause.resource.path,
      detail:
        date &&
        t(cause.effectiveFrom ? 'notices.from' : 'notices.dated', {
          date: formatDate(date),
        }),
    }
  })
}

function buildCauseNotice(
  resource: ResourceDetail,
  relation: StatusCause['relation'],
  today: IsoDate,
  t: ReaderTranslator,
): ReaderNotice | false {
  const causes = resource.statusCauses.filter(
    (cause) => cause.relation === relation,
  )
  const isUpcoming = causes.every((cause) => getStartDate(cause) > today)
  return (
    causes.length > 0 && {
      tone: relation === 'amends' || isUpcoming ? 'warning' : 'danger',
      title: t(
        isUpcoming ? `notices.upcoming.${relation}` : `notices.${relation}`,
      ),
      body: resource.isReferenceOnly
        ? undefined
        : t(`notices.causeBody.${relation}`),
      links: buildCauseLinks(causes, t),
    }
  )
}

/** Warns of changes that the edition on screen does not, or may not, include. */
function buildStaleEditionNotice(
  resource: ResourceDetail,
  editionDate: IsoDate,
  t: ReaderTranslator,
): ReaderNotice | false {
  const causes = resource.statusCauses.filter(
    (cause) => cause.relation === 'amends',
  )
  const possibleCauses = resource.unconsolidatedAmendments
    .filter((amendment) =>
      causes.every((cause) => cause.resource.id !== amendment.id),
    )
    .map<StatusCause>((amendment) => ({
      relation: 'amends',
      effectiveFrom: null,
      resource: amendment,
    }))
  const certainty = causes.length > 0 ? 'known' : 'possible'
  return (
    causes.length + possibleCauses.length > 0 && {
      tone: 'warning',
      title: t(`notices.staleEdition.${certainty}`),
      body: t('notices.staleEditionBody', { date: formatDate(editionDate) }),
      links: buildCauseLinks([...causes, ...possibleCauses], t),
    }
  )
}

function buildAppealNotice(
  { displayStatus, appealTree, path }: ResourceDetail,
  t: ReaderTranslator,
): ReaderNotice | false {
  if (
    displayStatus !== 'reversed' &&
    displayStatus !== 'modified' &&
    displayStatus !== 'remanded'
  )
    return false
  const { nodes = [], edges = [] } = appealTree ?? {}
  const higherPaths = edges
    .filter((edge) => edge.lowerPath === path)
    .map((edge) => edge.higherPath)
  return {
    tone: STATUS_TONES[displayStatus],
    title: t(`common:status.${displayStatus}`),
    links: nodes
      .filter((node) => node.isHeld && higherPaths.includes(node.path))
      .map((node) => ({
        label: joinLabels(node.forum, node.number),
        path: node.path,
        detail: node.decidedOn
          ? t('notices.dated', { date: formatDate(node.decidedOn) })
          : undefined,
      })),
  }
}

/** Covers a resource that has stopped applying without a held document that says so. */
function buildEndedNotice(
  { displayStatus, statusCauses }: ResourceDetail,
  t: ReaderTranslator,
): ReaderNotice | false {
  return (
    ['superseded', 'withdrawn', 'ended'].includes(displayStatus) &&
    statusCauses.every((cause) => cause.relation === 'amends') && {
      tone: 'danger',
      title: t(`common:status.${displayStatus}`),
      body: t('notices.noLongerApplies'),
      links: [],
    }
  )
}

/** Builds the banners that say what other documents have done to `resource`, gravest first. */
export function buildStatusNotices(
  resource: ResourceDetail,
  today: IsoDate,
  t: ReaderTranslator,
): Array<ReaderNotice> {
  return [
    buildCauseNotice(resource, 'rescinds', today, t),
    buildCauseNotice(resource, 'supersedes', today, t),
    buildEndedNotice(resource, t),
    buildAppealNotice(resource, t),
    resource.provision
      ? buildStaleEditionNotice(resource, resource.provision.editionDate, t)
      : buildCauseNotice(resource, 'amends', today, t),
  ].filter((notice) => notice !== false)
}
