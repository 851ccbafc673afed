import { formatDate } from '@kardhara/core/format/dates.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../../api/trpc.ts'
import { joinLabels } from '../../library/resource-labels.ts'
import { useDebouncedValue } from '../../state/use-debounced-value.ts'
import { usePagedQuery } from '../../state/use-paged-query.ts'
import {
  formatEntryCodes,
  formatEntryNumber,
  formatPeriod,
  formatRate,
} from '../rate-labels.ts'
import { RATE_EDITOR_PATH } from './instruction-cards.ts'
import type { EditableRateVersion } from '@kardhara/core/rates/rate-review.ts'

export const NEW_VERSION_PATH = `${RATE_EDITOR_PATH}/new`

const SEARCH_DELAY_MS = 250

export function useVersionList() {
  const { t } = useTranslation('rateEditor')
  const { t: translateRate } = useTranslation('rates')
  const trpc = useTRPC()
  const api = useTRPCClient().rates.editor
  const [searchText, setSearchText] = useState('')
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS)

  function buildRow(version: EditableRateVersion) {
    const { id, origin, levy, displacedFrom } = version
    const rate = formatRate(translateRate, version)
    const badge = displacedFrom
      ? {
          label: t('versions.displaced', { date: formatDate(displacedFrom) }),
          tone: 'warning' as const,
        }
      : { label: t('versions.byEditor'), tone: 'neutral' as const }
    return {
      id,
      // A version from a notification changes only with that notification.
      path:
        origin === 'editor' ? `${RATE_EDITOR_PATH}/${id}` : version.sourcePath,
      codes: formatEntryCodes(version),
      description: version.description,
      rate: levy === 'cess' ? t('versions.cess', { rate }) : rate,
      period: formatPeriod(translateRate, version),
      source: joinLabels(
        version.sourceLabel,
        formatEntryNumber(translateRate, version),
      ),
      badge: origin === 'editor' ? badge : null,
    }
  }

  const pages = usePagedQuery({
    queryKey: trpc.rates.editor.listVersions.queryKey({ query }),
    async fetchPage(page) {
      const result = await api.listVersions.query({ query, page })
      return { ...result, items: result.items.map(buildRow) }
    },
  })
  return {
    pages,
    searchText,
    setSearchText,
    emptyTitle: t(query ? 'versions.noMatch' : 'versions.empty'),
    emptyMessage: t(
      query ? 'versions.noMatchMessage' : 'versions.emptyMessage',
    ),
  }
}
