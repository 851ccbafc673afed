import { formatResourceByline } from '@kardhara/client/library/resource-labels.ts'
import { useFaqAnswer } from '@kardhara/client/lists/use-faq-answer.ts'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Skeleton } from '@/components/data/skeleton.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { SavedCopyNotice } from '@/features/offline/saved-copy-notice.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

function FaqAnswer({ path }: { path: string }) {
  const { t } = useTranslation('lists')
  return (
    <View className="gap-3 px-3.5 pb-3">
      <SavedCopyNotice procedure="library.read" input={{ path }} />
      <ScreenStateView
        state={useFaqAnswer(path)}
        loading={<Skeleton className="h-16" />}
      >
        {(answer) => (
          <>
            {answer.isOutdated && (
              <Notice tone="warning" message={t('answer.outdated')} />
            )}
            {answer.paragraphs.map((paragraph, index) => (
              <Text key={index} selectable className="font-serif">
                {paragraph}
              </Text>
            ))}
            <Button
              role="link"
              variant="ghost"
              size="compact"
              className="-m-3 self-start"
              label={t(answer.isPartial ? 'answer.openRest' : 'answer.open')}
              onPress={() => openPath(path)}
            />
          </>
        )}
      </ScreenStateView>
    </View>
  )
}

interface FaqRowProps {
  faq: ResourceSummary
  isExpanded: boolean
  onToggle: () => void
}

export function FaqRow({ faq, isExpanded, onToggle }: FaqRowProps) {
  return (
    <Card className="overflow-hidden p-0">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="flex-row gap-3 px-3.5 py-3 active:bg-shell"
      >
        <View className="flex-1 gap-1.5">
          <Text variant="label" numberOfLines={isExpanded ? undefined : 3}>
            {faq.title}
          </Text>
          <Text variant="caption" className="text-xs">
            {formatResourceByline(faq)}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Pressable>
      {isExpanded && <FaqAnswer path={faq.path} />}
    </Card>
  )
}
