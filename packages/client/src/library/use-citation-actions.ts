import { useTranslation } from 'react-i18next'
import { formatCitation } from '@kardhara/core/citations/format-citation.ts'
import { appendAnchor } from '@kardhara/core/citations/paths.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { usePlatform } from '../app-context.ts'
import { getClauseBlocks } from './reader-rows.ts'
import { buildHistoryPath } from './resource-labels.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ReaderRow } from './reader-rows.ts'

export interface Clause {
  row: ReaderRow
  rows: ReadonlyArray<ReaderRow>
}

/** Copy citation, Copy text and Share link, for `clause` or else for the whole resource. */
export function useCitationActions(resource: ResourceDetail, clause?: Clause) {
  const { t } = useTranslation(['reader', 'common'])
  const platform = usePlatform()
  const editionDate = resource.provision?.editionDate
  // A clause of an earlier edition is cited and linked under that edition's date.
  const isEarlierEdition =
    editionDate !== undefined &&
    resource.editionDates.some((date) => date > editionDate)
  const path = isEarlierEdition
    ? buildHistoryPath(resource.path, editionDate)
    : resource.path
  const baseCitation = formatCitation(resource, clause?.row.clauseRef)
  const citation = isEarlierEdition
    ? t('history.citation', {
        citation: baseCitation,
        date: formatDate(editionDate),
      })
    : baseCitation

  const handlers = {
    async copyCitation() {
      await platform.copyText(citation)
      platform.showToast(t('actions.citationCopied'))
    },
    async copyText() {
      await platform.copyText(
        formatBody(
          clause ? getClauseBlocks(clause.rows, clause.row) : resource.blocks,
        ),
      )
      platform.showToast(t('actions.textCopied'))
    },
    async shareLink() {
      const url = platform.publicUrl + appendAnchor(path, clause?.row.anchor)
      const outcome = await platform.shareLink({ title: citation, url })
      if (outcome === 'copied') platform.showToast(t('common:linkCopied'))
    },
  }

  const createAction = (name: keyof typeof handlers) => ({
    label: t(`actions.${name}`),
    run: () =>
      handlers[name]().catch(() => platform.showToast(t('actions.failed'))),
  })

  return {
    copyCitation: createAction('copyCitation'),
    copyText: createAction('copyText'),
    shareLink: createAction('shareLink'),
  }
}
