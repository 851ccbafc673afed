import { buildDiscussionPath } from '@kardhara/client/discussions/discussion-paths.ts'
import { usePostLabels } from '@kardhara/client/discussions/use-post-labels.ts'
import MessageSquare from 'lucide-react-native/icons/message-square'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Badge } from '@/components/ui/badge.tsx'
import { Card } from '@/components/ui/card.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { DiscussionSummary } from '@kardhara/core/discussions/discussion.ts'

export function DiscussionRow({
  discussion,
}: {
  discussion: DiscussionSummary
}) {
  const { t } = useTranslation('discussions')
  const { formatTitle, formatByline } = usePostLabels()

  return (
    <Card
      className="gap-1.5 px-3.5 py-3"
      onPress={() => openPath(buildDiscussionPath(discussion.id))}
    >
      <Text
        variant="label"
        numberOfLines={3}
        className={cn(discussion.isRemoved && 'text-muted')}
      >
        {formatTitle(discussion)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" numberOfLines={1} className="shrink text-xs">
          {formatByline(discussion)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {discussion.hasPoll && (
            <Badge tone="accent" label={t('poll.label')} className="mr-1" />
          )}
          <Icon icon={MessageSquare} size={14} />
          <Text variant="caption" className="text-xs">
            {t('replyCount', { count: discussion.replyCount })}
          </Text>
        </View>
      </View>
    </Card>
  )
}
