import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { buildSignInPath } from '../account/sign-in-path.ts'
import { useSession } from '../account/use-session.ts'
import { buildDiscussionPath } from './discussion-paths.ts'
import { useModeration } from './use-moderation.ts'
import type {
  DiscussionDetail,
  Post,
} from '@kardhara/core/discussions/discussion.ts'

export interface PostAction {
  name: 'edit' | 'delete' | 'report' | 'block' | 'remove' | 'suspend'
  isDestructive?: boolean
  run: () => void
}

interface PostActionOptions {
  openPath: (path: string) => void
  /** Runs when an action leaves nothing of the discussion for this member to see. */
  onDiscussionGone: () => void
}

/** The menu of each post in a discussion, and the state of the dialogs that it opens. */
export function usePostActions(
  discussion: DiscussionDetail,
  { openPath, onDiscussionGone }: PostActionOptions,
) {
  const { t } = useTranslation('discussions')
  const { member } = useSession()
  const moderation = useModeration()
  const [dialog, setDialog] = useState<{
    name: 'edit' | 'report'
    post: Post
  } | null>(null)
  const [hasUnsentEdit, setHasUnsentEdit] = useState(false)
  const closeDialog = () => setDialog(null)
  const discussionPath = buildDiscussionPath(discussion.id)

  function listActions(post: Post): Array<PostAction> {
    if (!member)
      return [
        {
          name: 'report',
          run: () => openPath(buildSignInPath(discussionPath)),
        },
      ]

    const isOpeningPost = post.replyId === null
    const onHidden = isOpeningPost ? onDiscussionGone : undefined
    const onErased = discussion.replyCount === 0 ? onHidden : undefined
    if (post.author.id === member.id) {
      return [
        {
          name: 'edit',
          run: () =>
            isOpeningPost
              ? openPath(`${discussionPath}/edit`)
              : setDialog({ name: 'edit', post }),
        },
        {
          name: 'delete',
          isDestructive: true,
          run: () => moderation.deletePost(post, onErased),
        },
      ]
    }

    const actions: Array<PostAction> = [
      { name: 'report', run: () => setDialog({ name: 'report', post }) },
      {
        name: 'block',
        run: () => moderation.blockMember(post.author, onHidden),
      },
    ]
    if (member.isEditor) {
      actions.push(
        {
          name: 'remove',
          isDestructive: true,
          run: () => moderation.removePost(post, onErased),
        },
        {
          name: 'suspend',
          isDestructive: true,
          run: () => moderation.suspendMember(post.author),
        },
      )
    }
    return actions
  }

  function cancelEdit() {
    if (!hasUnsentEdit) return closeDialog()
    moderation.confirmation.request({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      run: async () => closeDialog(),
    })
  }

  return {
    listActions,
    dialog,
    closeDialog,
    cancelEdit,
    setHasUnsentEdit,
    confirmation: moderation.confirmation,
  }
}

export type PostActions = ReturnType<typeof usePostActions>
