import { usePostLabels } from '@kardhara/client/discussions/use-post-labels.ts'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Avatar } from '@/components/ui/avatar.tsx'
import { Card } from '@/components/ui/card.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { Post } from '@kardhara/core/discussions/discussion.ts'

export function PostCard({
  post,
  onOpenMenu,
}: {
  post: Post
  onOpenMenu: (post: Post) => void
}) {
  const { t } = useTranslation('discussions')
  const { formatPostTime } = usePostLabels()
  const { displayName } = post.author

  return (
    <Card className="gap-2 px-3.5 pt-2.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} />
        <View className="flex-1">
          <Text numberOfLines={1} className="font-semibold">
            {displayName}
          </Text>
          <Text variant="caption" className="text-xs">
            {formatPostTime(post)}
          </Text>
        </View>
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={t('postMenu', { name: displayName })}
          className="-mr-2"
          onPress={() => onOpenMenu(post)}
        />
      </View>
      <Text selectable>
        {post.segments.map(({ text, href }, index) =>
          href ? (
            <Text
              key={index}
              variant="inline"
              role="link"
              className="text-accent underline"
              onPress={() => openPath(href)}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Card>
  )
}
