import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { appendAnchor } from '@kardhara/core/citations/paths.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { useTRPC } from '../api/trpc.ts'
import { useScreenState } from '../state/screen-state.ts'
import { buildTimeline } from './amendment-timeline.ts'
import { compareEditions } from './edition-comparison.ts'
import { buildReaderText } from './reader-rows.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ApiOutputs } from '../api/trpc.ts'
import type {
  ComparedParagraph,
  EditionComparison,
} from './edition-comparison.ts'
import type { ReaderNotice, ReaderTranslator } from './status-notices.ts'

type Edition = ApiOutputs['library']['edition']

export type HistoryParams = Partial<
  Record<'view' | 'edition' | 'from' | 'to' | 'scope', string>
>

const VIEWS = ['timeline', 'editions', 'compare'] as const
const SCOPES = ['changes', 'all'] as const

/** Reads the History screen's choices from its address. A value that is not on offer gives the default. */
export function useHistory(resource: ResourceDetail, params: HistoryParams) {
  const { t } = useTranslation(['reader', 'common'])
  const { editionDates } = resource
  const [latestDate = '', previousDate = latestDate] = editionDates
  const findDate = (text?: string) => editionDates.find((date) => date === text)

  return {
    title: t('history.title', { citation: formatShortCitation(resource) }),
    view: VIEWS.find((view) => view === params.view) ?? 'timeline',
    viewOptions: VIEWS.map((value) => ({
      value,
      label: t(`history.views.${value}`),
    })),
    editionOptions: editionDates.map((value) => ({
      value,
      label: formatDate(value),
    })),
    scope: SCOPES.find((scope) => scope === params.scope) ?? 'changes',
    scopeOptions: SCOPES.map((value) => ({
      value,
      label: t(`history.scopes.${value}`),
    })),
    editionDate: findDate(params.edition) ?? previousDate,
    fromDate: findDate(params.from) ?? editionDates.at(-1) ?? latestDate,
    toDate: findDate(params.to) ?? latestDate,
  }
}

export type ProvisionHistory = ReturnType<typeof useHistory>

export function useTimeline({ amendmentNotes, path, number }: ResourceDetail) {
  const { t } = useTranslation(['reader', 'common'])
  return buildTimeline(amendmentNotes).map(({ kind, date, notes }) => ({
    label: t(`history.stop.${kind}`, { date: date ? formatDate(date) : '' }),
    entries: notes.map((note) => ({
      note,
      clauseLabel: `${number ?? ''}${note.clauseRef}`,
      clausePath: appendAnchor(path, note.anchors[0]),
    })),
  }))
}

function useEditionQuery(path: string, editionDate: IsoDate) {
  return useQuery(useTRPC().library.edition.queryOptions({ path, editionDate }))
}

function listLostTextNotices(
  { provision, editionDate }: Edition,
  bodyKey: 'notices.lostTextBody' | 'history.lostTextWarning',
  t: ReaderTranslator,
): Array<ReaderNotice> {
  if (provision.textLoss === 'none') return []
  return [
    {
      tone: 'danger',
      title: t(`notices.lostText.${provision.textLoss}`),
      body: t(bodyKey, { date: formatDate(editionDate) }),
      links: [],
    },
  ]
}

/** One held edition of `resource`, ready for the reader's components. */
export function useEdition(resource: ResourceDetail, editionDate: IsoDate) {
  const { t } = useTranslation(['reader', 'common'])
  const query = useEditionQuery(resource.path, editionDate)
  const edition = query.data

  const data = useMemo(() => {
    if (!edition) return undefined
    const notices = listLostTextNotices(edition, 'notices.lostTextBody', t)
    if (edition.editionDate !== resource.editionDates[0]) {
      notices.unshift({
        tone: 'warning',
        title: t('history.oldEdition'),
        body: t('history.oldEditionBody', {
          date: formatDate(edition.editionDate),
        }),
        links: [{ label: t('history.currentText'), path: resource.path }],
      })
    }
    return {
      resource: { ...resource, ...edition },
      text: buildReaderText(edition),
      notices,
    }
  }, [edition, resource, t])

  return useScreenState({ ...query, data })
}

export type CaptionedParagraph = ComparedParagraph & { caption?: string }

/** Out of their context, changed paragraphs are captioned with their clause instead of being indented. */
function listChangedParagraphs(
  paragraphs: Array<ComparedParagraph>,
  number: string,
): Array<CaptionedParagraph> {
  return paragraphs
    .filter(({ spans }) => spans.some((span) => span.kind !== 'same'))
    .map((paragraph, index, changed) => ({
      ...paragraph,
      depth: 0,
      caption:
        paragraph.clauseRef === changed[index - 1]?.clauseRef
          ? undefined
          : number + paragraph.clauseRef,
    }))
}

function listChangeBadges(
  { removedCount, addedCount }: Omit<EditionComparison, 'paragraphs'>,
  t: ReaderTranslator,
) {
  if (removedCount + addedCount === 0)
    return [{ tone: 'neutral', label: t('history.identical') }] as const
  return [
    {
      tone: 'danger',
      label: t('history.wordsRemoved', { count: removedCount }),
    },
    { tone: 'success', label: t('history.wordsAdded', { count: addedCount }) },
  ] as const
}

/** Compares two editions, always from the earlier to the later. */
export function useEditionComparison(
  { path, number }: ResourceDetail,
  { fromDate, toDate, scope }: ProvisionHistory,
) {
  const { t } = useTranslation(['reader', 'common'])
  const earlierQuery = useEditionQuery(
    path,
    fromDate < toDate ? fromDate : toDate,
  )
  const laterQuery = useEditionQuery(
    path,
    fromDate < toDate ? toDate : fromDate,
  )
  const earlier = earlierQuery.data
  const later = laterQuery.data

  const data = useMemo(() => {
    if (!earlier || !later) return undefined
    const { paragraphs, ...counts } = compareEditions(
      earlier.blocks,
      later.blocks,
    )
    return {
      paragraphs:
        scope === 'all'
          ? paragraphs
          : listChangedParagraphs(paragraphs, number ?? ''),
      badges: listChangeBadges(counts, t),
      method: t('history.method', {
        from: formatDate(earlier.editionDate),
        to: formatDate(later.editionDate),
      }),
      notices: [...new Set([earlier, later])].flatMap((edition) =>
        listLostTextNotices(edition, 'history.lostTextWarning', t),
      ),
    }
  }, [earlier, later, scope, number, t])

  return useScreenState({
    data,
    error: earlierQuery.error ?? laterQuery.error,
    isFetching: earlierQuery.isFetching || laterQuery.isFetching,
    refetch: () => Promise.all([earlierQuery.refetch(), laterQuery.refetch()]),
  })
}
