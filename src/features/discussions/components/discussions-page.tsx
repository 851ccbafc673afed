import { MessagesSquare, Plus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useDiscussionList } from '@kardhara/client/discussions/use-discussion-list.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page } from '#/components/data/page.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { DiscussionList } from './discussion-list.tsx'

export function DiscussionsPage() {
  const { t } = useTranslation('discussions')
  const list = useDiscussionList()

  return (
    <Page
      title={t('title')}
      description={t('description')}
      width="column"
      actions={
        <ButtonLink path={list.newDiscussionPath} icon={Plus}>
          {t('newTitle')}
        </ButtonLink>
      }
    >
      <DiscussionList
        list={list}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t('empty.title')}
            description={t('empty.body')}
            action={
              <ButtonLink variant="secondary" path={list.newDiscussionPath}>
                {t('start')}
              </ButtonLink>
            }
          />
        }
      />
    </Page>
  )
}
