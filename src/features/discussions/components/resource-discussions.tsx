import { Plus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useDiscussionList } from '@kardhara/client/discussions/use-discussion-list.ts'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { DiscussionList } from './discussion-list.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export function ResourceDiscussions({
  resource,
}: {
  resource: ResourceSummary
}) {
  const { t } = useTranslation('discussions')
  const list = useDiscussionList(resource.id)

  return (
    <div className="flex flex-col gap-3">
      <DiscussionList
        list={list}
        empty={<Card className="text-muted">{t('noneForResource')}</Card>}
      />
      <ButtonLink variant="secondary" icon={Plus} path={list.newDiscussionPath}>
        {t('start')}
      </ButtonLink>
    </div>
  )
}
