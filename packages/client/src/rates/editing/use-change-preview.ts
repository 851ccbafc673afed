import { formatDate } from '@kardhara/core/format/dates.ts'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../../api/trpc.ts'
import { usePagedQuery } from '../../state/use-paged-query.ts'
import { describeChange } from '../history-timeline.ts'
import { buildInstructionCard } from './instruction-cards.ts'
import type { TimelineChange } from '../history-timeline.ts'

export interface ChangePreviewProps {
  path: string
  /** The draft's saved revision. A new one loads the preview again. */
  revision?: number
}

/** Each entry before and after the draft notification at `path`. */
export function useChangePreview({ path, revision }: ChangePreviewProps) {
  const { t } = useTranslation('rateEditor')
  const { t: translateRate } = useTranslation('rates')
  const api = useTRPCClient().rates.editor
  // Each item is a whole reply, so that `unapplied` arrives with the changes.
  const { state, totalCount, ...paging } = usePagedQuery({
    queryKey: [
      ...useTRPC().rates.editor.previewChanges.queryKey({ path }),
      revision,
    ],
    async fetchPage(page) {
      const reply = await api.previewChanges.query({ path, page })
      return { ...reply, items: [reply] }
    },
  })
  const replies = state.status === 'ready' ? state.data : []

  const changesByTitle = new Map<string, Array<TimelineChange>>()
  for (const change of replies.flatMap(({ items }) => items)) {
    const title = t('preview.group', {
      principal: change.principal.label,
      date: formatDate(change.effectiveFrom),
    })
    changesByTitle.set(title, [
      ...(changesByTitle.get(title) ?? []),
      describeChange(translateRate, change),
    ])
  }
  return {
    state,
    paging,
    summary:
      totalCount > 0
        ? t('preview.summary', { count: totalCount })
        : t('preview.empty'),
    groups: [...changesByTitle].map(([title, changes]) => ({ title, changes })),
    unappliedCards:
      replies[0]?.unapplied.map((review) => buildInstructionCard(t, review)) ??
      [],
  }
}
