import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPCClient } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { useConfirmation } from '../state/use-confirmation.ts'
import { useDiscussionRefresh } from './use-discussion-refresh.ts'
import type { PostReference } from '@kardhara/core/discussions/discussion-inputs.ts'
import type { Author } from '@kardhara/core/discussions/discussion.ts'

type ActionName = 'delete' | 'block' | 'remove' | 'suspend'

/** Actions on posts and members. Destructive ones ask first; the others report a failure in a toast. */
export function useModeration() {
  const { t } = useTranslation('discussions')
  const { discussions } = useTRPCClient()
  const { showToast } = usePlatform()
  const translateError = useErrorTranslator()
  const refreshDiscussions = useDiscussionRefresh()
  const confirmation = useConfirmation()

  function requestAction(
    name: ActionName,
    author: Author,
    sendCall: () => Promise<unknown>,
    onDone?: () => void,
  ) {
    confirmation.request({
      title: t(`confirm.${name}.title`, { name: author.displayName }),
      message: t(`confirm.${name}.message`),
      confirmLabel: t(`action.${name}`),
      async run() {
        await sendCall()
        onDone?.()
        await refreshDiscussions()
        showToast(t(`confirm.${name}.done`))
      },
    })
  }

  const { mutate: runAction } = useMutation({
    mutationFn: (sendCall: () => Promise<unknown>) => sendCall(),
    onSuccess: refreshDiscussions,
    onError: (error) => showToast(translateError(error)),
  })

  type AuthoredPost = PostReference & { author: Author }
  return {
    confirmation,
    deletePost: (
      { discussionId, replyId, author }: AuthoredPost,
      onDone?: () => void,
    ) =>
      requestAction(
        'delete',
        author,
        () => discussions.deletePost.mutate({ discussionId, replyId }),
        onDone,
      ),
    removePost: (
      { discussionId, replyId, author }: AuthoredPost,
      onDone?: () => void,
    ) =>
      requestAction(
        'remove',
        author,
        () => discussions.removePost.mutate({ discussionId, replyId }),
        onDone,
      ),
    blockMember: (author: Author, onDone?: () => void) =>
      requestAction(
        'block',
        author,
        () =>
          discussions.setBlocked.mutate({
            memberId: author.id,
            isBlocked: true,
          }),
        onDone,
      ),
    suspendMember: (author: Author) =>
      requestAction('suspend', author, () =>
        discussions.setSuspended.mutate({
          memberId: author.id,
          isSuspended: true,
        }),
      ),
    unblockMember: (memberId: string) =>
      runAction(() =>
        discussions.setBlocked.mutate({ memberId, isBlocked: false }),
      ),
    reinstateMember: (memberId: string) =>
      runAction(() =>
        discussions.setSuspended.mutate({ memberId, isSuspended: false }),
      ),
    dismissReports: ({ discussionId, replyId }: PostReference) =>
      runAction(() =>
        discussions.dismissReports.mutate({ discussionId, replyId }),
      ),
  }
}
