import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import {
  appendAnchor,
  buildClauseAnchor,
} from '@kardhara/core/citations/paths.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { isStaleBlock } from '@kardhara/core/library/blocks.ts'
import { buildHistoryPath } from './resource-labels.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type {
  NoticeLink,
  ReaderNotice,
  ReaderTranslator,
} from './status-notices.ts'

type NoticeBuilder = (
  resource: ResourceDetail,
  t: ReaderTranslator,
) => ReaderNotice | false

function buildOfficialLinks(
  { officialUrl }: ResourceDetail,
  t: ReaderTranslator,
): Array<NoticeLink> {
  return officialUrl
    ? [{ label: t('source.officialSource'), url: officialUrl }]
    : []
}

const buildLostTextNotice: NoticeBuilder = (resource, t) => {
  const { provision, editionDates, path } = resource
  if (!provision || provision.textLoss === 'none') return false
  const editionLinks = editionDates
    .filter((date) => date < provision.editionDate)
    .map((date) => ({
      label: t('notices.earlierEdition', { date: formatDate(date) }),
      detail: t('notices.earlierEditionDetail'),
      path: buildHistoryPath(path, date),
    }))
  return {
    tone: 'danger',
    title: t(`notices.lostText.${provision.textLoss}`),
    body: t('notices.lostTextBody', {
      date: formatDate(provision.editionDate),
    }),
    links: [...buildOfficialLinks(resource, t), ...editionLinks],
  }
}

const buildStaleWordingNotice: NoticeBuilder = (resource, t) =>
  resource.blocks.some(isStaleBlock) && {
    tone: 'warning',
    title: t('notices.staleWording'),
    body: t('notices.staleWordingBody'),
    links: [],
  }

const buildNewerEditionNotice: NoticeBuilder = (resource, t) => {
  const [newestDate = ''] = resource.editionDates
  return (
    resource.provision !== null &&
    newestDate > resource.provision.editionDate && {
      tone: 'warning',
      title: t('notices.newerEdition'),
      body: t('notices.newerEditionBody', { date: formatDate(newestDate) }),
      links: buildOfficialLinks(resource, t),
    }
  )
}

const buildOmittedNotice: NoticeBuilder = ({ displayStatus }, t) =>
  displayStatus === 'omitted' && {
    tone: 'danger',
    title: t('common:status.omitted'),
    body: t('notices.omitted'),
    links: [],
  }

const buildNotInForceNotice: NoticeBuilder = (
  { displayStatus, blocks, amendmentNotes },
  t,
) => {
  if (displayStatus === 'not_in_force') {
    return {
      tone: 'warning',
      title: t('common:status.not_in_force'),
      body: t('notices.notInForce'),
      links: [],
    }
  }
  const hasPendingText =
    amendmentNotes.some((note) => note.isNotInForce) ||
    blocks.some((block) => block.kind !== 'table' && block.isNotInForce)
  return (
    hasPendingText && {
      tone: 'warning',
      title: t('notices.partlyNotInForce'),
      body: t('notices.partlyNotInForceBody'),
      links: [],
    }
  )
}

const buildLaterAmendmentNotice: NoticeBuilder = ({ laterAmendments }, t) =>
  laterAmendments.length > 0 && {
    tone: 'warning',
    title: t('notices.amendedAfterwards'),
    body: t('notices.amendedAfterwardsBody'),
    links: laterAmendments.map(({ provision, clauseRefs, changedOn }) => ({
      label: formatShortCitation(
        provision,
        clauseRefs.filter(Boolean).join(', '),
      ),
      detail: t('notices.amendedOn', { date: formatDate(changedOn) }),
      path: appendAnchor(
        provision.path,
        buildClauseAnchor(clauseRefs[0] ?? ''),
      ),
    })),
  }

const buildReferenceOnlyNotice: NoticeBuilder = (resource, t) =>
  resource.isReferenceOnly && {
    tone: 'neutral',
    title: t('notices.referenceOnly'),
    body: t('notices.referenceOnlyBody'),
    links: buildOfficialLinks(resource, t),
  }

const buildMachineReadNotice: NoticeBuilder = ({ isMachineRead }, t) =>
  isMachineRead && {
    tone: 'neutral',
    title: t('notices.machineRead'),
    body: t('notices.machineReadBody'),
    links: [],
  }

/** Builds the notices that say how far the text of `resource` can be relied on. */
export function buildTextNotices(
  resource: ResourceDetail,
  t: ReaderTranslator,
): Array<ReaderNotice> {
  return [
    buildOmittedNotice,
    buildLostTextNotice,
    buildStaleWordingNotice,
    buildNewerEditionNotice,
    buildNotInForceNotice,
    buildLaterAmendmentNotice,
    buildReferenceOnlyNotice,
    buildMachineReadNotice,
  ].flatMap((buildNotice) => buildNotice(resource, t) || [])
}
