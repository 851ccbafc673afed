import { useTranslation } from 'react-i18next'
import {
  formatCitation,
  formatShortCitation,
} from '@kardhara/core/citations/format-citation.ts'
import { formatDate, getIndianDate } from '@kardhara/core/format/dates.ts'
import { splitHighlights } from '@kardhara/core/search/search-results.ts'
import { usePlatform } from '../app-context.ts'
import { formatResourceByline } from '../library/resource-labels.ts'
import type { Exchange } from '@kardhara/core/assistant/answers.ts'

/** Prepares an answer for drawing and copying. */
export function useAnswer(exchange: Exchange) {
  const { t } = useTranslation(['assistant', 'common'])
  const platform = usePlatform()
  const askedOn = getIndianDate(new Date(exchange.askedAt))

  const sources = exchange.citations.map((citation) => {
    const label = formatShortCitation(citation, citation.clauseRef)
    return {
      ...citation,
      label,
      detail:
        label === citation.title
          ? formatResourceByline(citation)
          : citation.title,
      accessibleName: t('source', { number: citation.citationNumber, label }),
    }
  })

  return {
    sources,
    statements: exchange.statements.map((statement) => ({
      ...statement,
      segments: splitHighlights(statement.text, statement.highlights),
      source: sources.find(
        (each) => each.citationNumber === statement.citationNumber,
      ),
    })),
    ageNotice:
      sources.length > 0 && askedOn < getIndianDate(new Date())
        ? t('answeredOn', { date: formatDate(askedOn) })
        : null,
    async copy() {
      const references = sources.map(
        (source) =>
          `[${source.citationNumber}] ${formatCitation(source, source.clauseRef)}: ${platform.publicUrl}${source.path}`,
      )
      await platform.copyText(`${exchange.text}\n\n${references.join('\n')}`)
      platform.showToast(t('common:copied'))
    },
  }
}

export type AnswerView = ReturnType<typeof useAnswer>
export type AnswerSource = AnswerView['sources'][number]
