import { useDocumentList } from '@kardhara/client/lists/use-document-list.ts'
import { useState } from 'react'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { useListAddress } from '@/navigation/use-list-address.ts'
import { FaqRow } from './faq-row.tsx'
import { GroupHeading } from './group-heading.tsx'
import { ResourceListScreen } from './resource-list-screen.tsx'
import type { DocumentType } from '@kardhara/client/lists/use-document-list.ts'

export function DocumentListScreen({ type }: { type: DocumentType }) {
  const list = useDocumentList(type, useListAddress())
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>(
    {},
  )
  return (
    <ResourceListScreen
      list={list}
      renderItem={(item, index) => (
        <>
          <GroupHeading label={list.getGroupHeading(index)} />
          {type === 'faq' ? (
            <FaqRow
              faq={item}
              isExpanded={isExpandedById[item.id] ?? false}
              onToggle={() =>
                setIsExpandedById({
                  ...isExpandedById,
                  [item.id]: !isExpandedById[item.id],
                })
              }
            />
          ) : (
            <ResourceRow isTypeHidden resource={item} />
          )}
        </>
      )}
    />
  )
}
