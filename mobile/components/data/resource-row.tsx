import {
  formatNumberAfterBadge,
  formatResourceByline,
} from '@kardhara/client/library/resource-labels.ts'
import { Pressable, View } from 'react-native-css/components'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { StatusBadge, TypeBadge } from './resource-badges.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { ReactNode } from 'react'

interface ResourceRowProps {
  resource: ResourceSummary
  /** Replaces `resource.path`, as when the row opens at a clause. */
  path?: string
  /** Replaces `resource.title`, as when words are highlighted. */
  title?: ReactNode
  /** For a list whose rows all have the same type. */
  isTypeHidden?: boolean
  leadingBadge?: ReactNode
  extraBadge?: ReactNode
  /** Replaces opening the resource. */
  onPress?: () => void
  /** Controls at the end of the row, outside its link. */
  actions?: ReactNode
  /** Shown beneath the title. */
  children?: ReactNode
}

export function ResourceRow({
  resource,
  path = resource.path,
  title = resource.title,
  isTypeHidden = false,
  leadingBadge,
  extraBadge,
  onPress = () => openPath(path),
  actions,
  children,
}: ResourceRowProps) {
  const byline = formatResourceByline(resource)
  const hasBadgeLine =
    !isTypeHidden ||
    leadingBadge !== undefined ||
    resource.number !== null ||
    resource.displayStatus !== 'dated'
  return (
    <View className="flex-row items-center overflow-hidden rounded-card border border-line bg-card">
      <Pressable
        role="link"
        onPress={() => onPress()}
        className="flex-1 gap-1.5 px-3.5 py-3 active:bg-shell"
      >
        {hasBadgeLine && (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {leadingBadge}
            {!isTypeHidden && <TypeBadge type={resource.type} />}
            {resource.number ? (
              <Text
                variant="caption"
                numberOfLines={2}
                className="shrink font-medium"
              >
                {isTypeHidden
                  ? resource.number
                  : formatNumberAfterBadge(resource)}
              </Text>
            ) : null}
            <StatusBadge status={resource.displayStatus} />
            {extraBadge}
          </View>
        )}
        <Text variant="label" numberOfLines={isTypeHidden ? 3 : 2}>
          {title}
        </Text>
        {children}
        {byline ? (
          <Text variant="caption" numberOfLines={1} className="text-xs">
            {byline}
          </Text>
        ) : null}
      </Pressable>
      {actions}
    </View>
  )
}
