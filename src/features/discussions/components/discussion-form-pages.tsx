import { useParams } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { useDiscussion } from '@kardhara/client/discussions/use-discussion.ts'
import { Page } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { MissingDiscussion } from './missing-discussion.tsx'
import { DiscussionForm } from './discussion-form.tsx'

export function NewDiscussionPage() {
  const { t } = useTranslation('discussions')
  const [{ resource }] = useQueryParams()
  return (
    <Page title={t('newTitle')} width="form" isPrivate>
      <DiscussionForm resourceParam={resource} />
    </Page>
  )
}

export function EditDiscussionPage() {
  const { t } = useTranslation('discussions')
  const { id } = useParams({ from: '/discussions/$id/edit' })
  return (
    <Page title={t('editTitle')} width="form" isPrivate>
      <ScreenStateView state={useDiscussion(id)} empty={<MissingDiscussion />}>
        {(discussion) => <DiscussionForm key={id} discussion={discussion} />}
      </ScreenStateView>
    </Page>
  )
}
