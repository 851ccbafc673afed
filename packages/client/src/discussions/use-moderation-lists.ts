import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useAppClient } from '../app-context.ts'
import { joinLabels } from '../library/resource-labels.ts'
import { useScreenState } from '../state/screen-state.ts'
import { usePagedQuery } from '../state/use-paged-query.ts'
import { useModeration } from './use-moderation.ts'
import { usePostLabels } from './use-post-labels.ts'
import type { Author } from '@kardhara/core/discussions/discussion.ts'
import type { ApiOutputs } from '../api/trpc.ts'

type ReportedPost = ApiOutputs['discussions']['reportedPosts']['items'][number]

export interface ReportedPostView {
  post: ReportedPost
  byline: string
  reasonLabels: Array<string>
  actions: Array<{ label: string; isDestructive?: boolean; run: () => void }>
}

export function useReportedPosts() {
  const { t } = useTranslation('discussions')
  const { trpc, trpcClient } = useAppClient()
  const { formatAge } = usePostLabels()
  const { confirmation, dismissReports, removePost, suspendMember } =
    useModeration()
  const list = usePagedQuery({
    queryKey: trpc.discussions.reportedPosts.queryKey(),
    fetchPage: (page) => trpcClient.discussions.reportedPosts.query({ page }),
  })

  function buildView(post: ReportedPost): ReportedPostView {
    const actions: ReportedPostView['actions'] = [
      { label: t('reports.dismiss'), run: () => dismissReports(post) },
    ]
    if (!post.isAuthorSuspended)
      actions.push({
        label: t('action.suspend'),
        isDestructive: true,
        run: () => suspendMember(post.author),
      })
    if (!post.isDeleted)
      actions.push({
        label: t('action.remove'),
        isDestructive: true,
        run: () => removePost(post),
      })

    return {
      post,
      actions,
      reasonLabels: post.reasons.map((reason) => t(`report.reason.${reason}`)),
      byline: joinLabels(
        t('reports.reportCount', { count: post.reportCount }),
        formatAge(post.firstReportedAt),
        post.isDeleted && t('reports.deleted'),
      ),
    }
  }

  return { list, buildView, confirmation }
}

export type MemberListName = 'blockedMembers' | 'suspendedMembers'

/** `releaseMember` unblocks or reinstates, which takes the member off the list. */
export function useMemberList(list: MemberListName) {
  const { unblockMember, reinstateMember } = useModeration()
  const query = useQuery(useAppClient().trpc.discussions[list].queryOptions())
  return {
    state: useScreenState<Array<Author>>(
      query,
      (members) => members.length === 0,
    ),
    releaseMember: list === 'blockedMembers' ? unblockMember : reinstateMember,
  }
}
