import { Pressable, View } from 'react-native-css/components'
import { Badge } from '@/components/ui/badge.tsx'
import { Card } from '@/components/ui/card.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { DeadlineRow } from '@kardhara/client/deadlines/deadline-rows.ts'
import type { SourceLink } from '@kardhara/core/deadlines/deadline.ts'
import type { ReactNode } from 'react'

function SourceLinks({ links }: { links: Array<SourceLink> }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      {links.map(({ label, path }) =>
        path ? (
          <Pressable
            key={label}
            role="link"
            onPress={() => openPath(path)}
            className="min-h-11 shrink justify-center active:opacity-60"
          >
            <Text className="font-medium text-sm text-accent">{label}</Text>
          </Pressable>
        ) : (
          <Text key={label} variant="caption" className="shrink py-3">
            {label}
          </Text>
        ),
      )}
    </View>
  )
}

export function ExtensionNote({
  extension,
}: {
  extension: DeadlineRow['extensions'][number]
}) {
  return (
    <View className="rounded-control bg-warning-tint px-3 pt-2.5">
      <Text className="font-medium text-sm text-warning">
        {extension.label}
      </Text>
      <SourceLinks links={extension.sourceLinks} />
    </View>
  )
}

interface DeadlineHeadingProps {
  row: DeadlineRow
  /** True on a tinted card, where the date block is white. */
  isOnTint?: boolean
  children?: ReactNode
}

/** The date block, with the form, period and time left beside it. */
export function DeadlineHeading({
  row,
  isOnTint,
  children,
}: DeadlineHeadingProps) {
  const isDueSoon = row.tone === 'warning'
  const textClassName = cn('font-semibold', isDueSoon && 'text-warning')
  return (
    <View className="flex-row items-start gap-3">
      <View
        className={cn(
          'min-w-12 items-center rounded-control px-1.5 py-1',
          isDueSoon ? 'bg-warning-tint' : 'bg-shell',
          isOnTint && 'bg-card',
        )}
      >
        <Text className={cn('text-lg', textClassName)}>{row.day}</Text>
        <Text className={cn('text-xs uppercase', textClassName)}>
          {row.month}
        </Text>
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text className="font-semibold">{row.form}</Text>
          {row.timeLeft ? (
            <Badge
              tone={row.tone}
              label={row.timeLeft}
              className={cn(isOnTint && 'bg-card')}
            />
          ) : null}
        </View>
        <Text className="text-sm">{row.period}</Text>
        {children}
      </View>
    </View>
  )
}

export function DeadlineCard({ row }: { row: DeadlineRow }) {
  return (
    <Card className="px-3 pt-3 pb-0">
      <View className="gap-2">
        <DeadlineHeading row={row}>
          <Text variant="caption">{row.title}</Text>
        </DeadlineHeading>
        <Text className="text-sm">{row.appliesTo}</Text>
        {row.note ? <Text variant="caption">{row.note}</Text> : null}
        {row.extensions.map((extension) => (
          <ExtensionNote key={extension.label} extension={extension} />
        ))}
      </View>
      <SourceLinks links={row.sourceLinks} />
    </Card>
  )
}

/** A few deadlines in brief, for a tinted card. */
export function DeadlineSummaries({ rows }: { rows: Array<DeadlineRow> }) {
  return rows.map((row) => (
    <DeadlineHeading key={row.id} row={row} isOnTint>
      <Text variant="caption">{row.appliesTo}</Text>
      {row.extensions.map(({ label }) => (
        <Text key={label} className="font-medium text-sm text-warning">
          {label}
        </Text>
      ))}
    </DeadlineHeading>
  ))
}
