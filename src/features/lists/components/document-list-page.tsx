import { useTranslation } from 'react-i18next'
import {
  parseDocumentListInput,
  useDocumentList,
} from '@kardhara/client/lists/use-document-list.ts'
import { DocumentTable } from './document-table.tsx'
import { FaqList } from './faq-list.tsx'
import { NewsList } from './news-list.tsx'
import { ResourceListPage } from './resource-list-page.tsx'
import { useListAddress } from './use-list-address.ts'
import type { AppClient } from '@kardhara/client/app-client.ts'
import type { DocumentType } from '@kardhara/client/lists/use-document-list.ts'
import type { AddressParams } from '@kardhara/client/state/address-params.ts'

export async function prefetchDocumentList(
  { queryClient, trpc }: AppClient,
  type: DocumentType,
  params: AddressParams,
) {
  await Promise.all([
    queryClient.prefetchQuery(
      trpc.library.list.queryOptions(parseDocumentListInput(type, params)),
    ),
    queryClient.prefetchQuery(trpc.library.filters.queryOptions({ type })),
  ])
}

export function DocumentListPage({ type }: { type: DocumentType }) {
  const { t } = useTranslation()
  return (
    <ResourceListPage list={useDocumentList(type, useListAddress())}>
      {(items) => {
        if (type === 'faq') return <FaqList faqs={items} />
        if (type === 'news') return <NewsList items={items} />
        return (
          <DocumentTable label={t(`typePlural.${type}`)} documents={items} />
        )
      }}
    </ResourceListPage>
  )
}
