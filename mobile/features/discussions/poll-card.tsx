import { usePoll } from '@kardhara/client/discussions/use-poll.ts'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { Card } from '@/components/ui/card.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { FormError } from '@/components/ui/form-error.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { Poll } from '@kardhara/core/discussions/discussion.ts'

export function PollCard({
  discussionId,
  poll,
}: {
  discussionId: string
  poll: Poll
}) {
  const { t } = useTranslation('discussions')
  const { options, summary, castVote, isSaving, errorMessage } = usePoll(
    discussionId,
    poll,
    openPath,
  )

  return (
    <Card className="gap-3 px-3.5">
      <View className="gap-0.5">
        <Text variant="overline">{t('poll.label')}</Text>
        <Text role="heading" className="font-semibold">
          {poll.question}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={poll.question}
        aria-busy={isSaving}
        className="gap-2"
      >
        {options.map(({ id, isSelected, ...option }) => (
          <Pressable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => castVote(id)}
            className={cn(
              'overflow-hidden rounded-control border active:opacity-70',
              isSelected ? 'border-accent' : 'border-line',
            )}
          >
            <View
              style={{ width: `${option.percent}%` }}
              className={cn(
                'absolute top-0 bottom-0 left-0',
                isSelected ? 'bg-accent-tint' : 'bg-line opacity-50',
              )}
            />
            <View className="min-h-12 flex-row items-center gap-2.5 px-3 py-1.5">
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accent' : 'line-strong'}
              />
              <Text variant="label" className="flex-1">
                {option.label}
              </Text>
              <View className="items-end">
                <Text className="font-semibold">{option.percentLabel}</Text>
                <Text variant="caption" className="text-xs">
                  {option.voteCountLabel}
                </Text>
              </View>
            </View>
          </Pressable>
        ))}
      </View>
      <Text role="status" variant="caption" className="text-xs">
        {summary}
      </Text>
      <FormError message={errorMessage} />
    </Card>
  )
}
