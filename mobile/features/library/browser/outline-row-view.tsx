import { joinLabels } from '@kardhara/client/library/resource-labels.ts'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { StatusBadge } from '@/components/data/resource-badges.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type {
  ChapterRow,
  ProvisionRow,
} from '@kardhara/client/library/outline-rows.ts'

const CHAPTER_CLASSES =
  'flex-row items-center gap-3 border-t border-line px-4 py-3'

export function ChapterRowView({
  row,
  onToggle,
}: {
  row: ChapterRow
  onToggle: () => void
}) {
  const heading = (
    <View className="flex-1 gap-0.5">
      <Text variant="overline">{joinLabels(row.label, row.range)}</Text>
      <Text variant="label">{row.title}</Text>
    </View>
  )
  if (row.isExpanded === undefined)
    return <View className={CHAPTER_CLASSES}>{heading}</View>

  return (
    <Pressable
      role="button"
      aria-expanded={row.isExpanded}
      onPress={onToggle}
      className={cn(CHAPTER_CLASSES, 'active:bg-shell')}
    >
      {heading}
      <Icon icon={row.isExpanded ? ChevronUp : ChevronDown} color="ink" />
    </Pressable>
  )
}

export function ProvisionRowView({
  row,
  onToggle,
}: {
  row: ProvisionRow
  onToggle: () => void
}) {
  const { t } = useTranslation('reader')
  const isClause = row.kind === 'clause'

  return (
    <View
      className={cn('flex-row bg-card', !isClause && 'border-t border-line')}
    >
      <Pressable
        role="link"
        onPress={() => openPath(row.path)}
        className={cn(
          'min-h-11 flex-1 flex-row gap-2 py-3 pr-3 active:bg-shell',
          isClause ? 'pl-14' : 'pl-4',
        )}
      >
        <Text
          variant={isClause ? 'caption' : 'label'}
          className="min-w-8 text-accent"
        >
          {row.label}
        </Text>
        <View className="flex-1 items-start gap-1">
          <Text variant={isClause ? 'caption' : 'body'}>{row.title}</Text>
          {row.snippet && (
            <Text variant="caption" numberOfLines={2}>
              {row.snippet.map(({ text, isHighlighted }, index) => (
                <Text
                  key={index}
                  variant="inline"
                  className={cn(isHighlighted && 'bg-warning-tint text-ink')}
                >
                  {text}
                </Text>
              ))}
            </Text>
          )}
          {row.status && <StatusBadge status={row.status} />}
        </View>
      </Pressable>
      {row.isExpanded !== undefined && (
        <Pressable
          role="button"
          aria-label={t('browser.subsections', { number: row.label })}
          aria-expanded={row.isExpanded}
          onPress={onToggle}
          className="w-13 items-center py-3.5 active:bg-shell"
        >
          <Icon icon={row.isExpanded ? ChevronUp : ChevronDown} size={18} />
        </Pressable>
      )}
    </View>
  )
}
