import { Pressable, View } from 'react-native-css/components'
import { StatusBadge } from '@/components/data/resource-badges.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { CitationRow } from '@kardhara/client/assistant/use-citation-check.ts'
import type { ReactNode } from 'react'

function LinkRow({
  path,
  children,
}: {
  path: string | null
  children: ReactNode
}) {
  return (
    <Pressable
      role="link"
      disabled={!path}
      onPress={() => path && openPath(path)}
      className="min-h-11 items-start justify-center gap-0.5 border-t border-line px-3.5 py-2 active:bg-shell"
    >
      {children}
    </Pressable>
  )
}

export function CitationResultCard({ row }: { row: CitationRow }) {
  const { change } = row
  return (
    <View
      role="group"
      aria-label={row.citedText}
      className="overflow-hidden rounded-card border border-line bg-card"
    >
      <View className="items-start gap-1.5 px-3.5 py-3">
        <Badge label={row.verdict} tone={row.tone} />
        <Text variant="law">{`“${row.citedText}”`}</Text>
        {row.footnote ? (
          <Text variant="caption" className="text-xs">
            {row.footnote}
          </Text>
        ) : null}
        {row.advice ? <Text variant="caption">{row.advice}</Text> : null}
      </View>
      {row.links.map((link) => (
        <LinkRow key={link.path} path={link.path}>
          <Text className="font-medium text-sm text-accent">{link.label}</Text>
          <Text variant="caption" numberOfLines={2} className="text-xs">
            {link.title}
          </Text>
          {link.status && <StatusBadge status={link.status} />}
        </LinkRow>
      ))}
      {change && (
        <LinkRow path={change.path}>
          <Text variant="caption" className="text-xs">
            {change.lead}
          </Text>
          <Text
            className={
              change.path ? 'font-medium text-sm text-accent' : 'text-sm'
            }
          >
            {change.label}
          </Text>
        </LinkRow>
      )}
    </View>
  )
}
