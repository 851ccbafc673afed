import { Ban, Flag, Pencil, Trash2, UserRoundX } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { usePostLabels } from '@kardhara/client/discussions/use-post-labels.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { Avatar } from '#/components/ui/avatar.tsx'
import { Menu } from '#/components/ui/menu.tsx'
import type { Post } from '@kardhara/core/discussions/discussion.ts'
import type { PostAction } from '@kardhara/client/discussions/use-post-actions.ts'

const ACTION_ICONS = {
  edit: Pencil,
  delete: Trash2,
  report: Flag,
  block: Ban,
  remove: Trash2,
  suspend: UserRoundX,
}

export function PostView({
  post,
  actions,
}: {
  post: Post
  actions: Array<PostAction>
}) {
  const { t } = useTranslation('discussions')
  const { formatPostTime } = usePostLabels()
  const { displayName } = post.author

  return (
    <article className="flex flex-col gap-2.5 p-4 sm:px-5">
      <div className="flex items-center gap-3">
        <Avatar name={displayName} />
        <div className="min-w-0 grow">
          <p className="truncate font-semibold">{displayName}</p>
          <time dateTime={post.createdAt} className="block text-xs text-muted">
            {formatPostTime(post)}
          </time>
        </div>
        <Menu
          label={t('postMenu', { name: displayName })}
          items={actions.map(({ name, isDestructive, run }) => ({
            label: t(`action.${name}`),
            icon: ACTION_ICONS[name],
            isDestructive,
            onSelect: run,
          }))}
        />
      </div>
      <p className="overflow-hidden text-base whitespace-pre-wrap">
        {post.segments.map(({ text, href }, index) =>
          href ? (
            <PathLink key={index} path={href} className="link">
              {text}
            </PathLink>
          ) : (
            text
          ),
        )}
      </p>
    </article>
  )
}
