import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'

export const LEGAL_DOCUMENT_NAMES = ['privacy', 'terms', 'contact'] as const
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number]

/** The text is bundled. `publisher` comes from the server, and is undefined until it has loaded. */
export function useLegalDocument(name: LegalDocumentName) {
  const { t } = useTranslation(['legal', 'common'])
  const publisher = useQuery(useTRPC().shell.info.queryOptions()).data
    ?.publisher

  return {
    title: t(`${name}.title`),
    summary: t(`${name}.summary`, {
      publisher: publisher?.name ?? t('common:appName'),
    }),
    sections: t(`${name}.sections`, { returnObjects: true }),
    publisher,
  }
}
