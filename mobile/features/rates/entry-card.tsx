import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { useCopyEntry } from '@kardhara/client/rates/use-copy-entry.ts'
import { Badge } from '@/components/ui/badge.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Disclosure } from '@/components/ui/disclosure.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ExpandableText } from './expandable-text.tsx'
import { SourceLinks } from './source-links.tsx'
import type { EntryCard } from '@kardhara/client/rates/entry-cards.ts'
import type { EntryNote } from '@kardhara/core/rates/rate-version.ts'

export function BadgeRow({
  labels,
  tone,
}: {
  labels: ReadonlyArray<string>
  tone: 'warning' | 'accent'
}) {
  if (labels.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.map((label) => (
        <Badge key={label} label={label} tone={tone} className="shrink" />
      ))}
    </View>
  )
}

function NoteList({ notes }: { notes: ReadonlyArray<EntryNote> }) {
  if (notes.length === 0) return null
  return (
    <View className="gap-3 rounded-card bg-shell px-3 py-2.5">
      {notes.map(({ label, text }, index) => (
        <View key={index} className="gap-0.5">
          <Text className="font-semibold text-xs text-muted">{label}</Text>
          <ExpandableText text={text} className="text-sm" />
        </View>
      ))}
    </View>
  )
}

function EntryCardView({ card }: { card: EntryCard }) {
  const { t } = useTranslation('rates')
  const copyEntry = useCopyEntry(card)
  return (
    <View
      role="article"
      aria-label={card.rate}
      className="overflow-hidden rounded-summary border border-line bg-card"
    >
      <View
        className={cn(
          'flex-row items-center py-2 pr-1.5 pl-4',
          card.isEmphasized ? 'bg-rate-tint' : 'bg-shell',
        )}
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <Text
            className={cn(
              'shrink font-semibold',
              card.isShortRate ? 'text-3xl' : 'text-lg',
              card.isEmphasized && 'text-rate',
            )}
          >
            {card.rate}
          </Text>
          {card.rateDetail ? (
            <Text variant="caption" className="shrink">
              {card.rateDetail}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={Copy}
          color="muted"
          label={t('entry.copy')}
          onPress={copyEntry}
        />
      </View>
      <View className="gap-2.5 px-4 pt-3">
        {card.codes ? (
          <Text variant="code" className="-mb-1 text-xs text-muted">
            {card.codes}
          </Text>
        ) : null}
        <BadgeRow labels={card.badges} tone="warning" />
        <ExpandableText text={card.description} className="font-serif" />
        <NoteList notes={card.terms} />
        {card.notes.length > 0 && (
          <View className="-my-2">
            <Disclosure
              summary={t('entry.notes', { count: card.notes.length })}
              summaryClassName="font-sans text-sm text-muted"
            >
              <NoteList notes={card.notes} />
            </Disclosure>
          </View>
        )}
        <View className="border-t border-line pt-2.5">
          <Text variant="caption" className="-mb-1.5 text-xs">
            {card.reference}
          </Text>
          <SourceLinks links={card.sources} />
        </View>
      </View>
    </View>
  )
}

export function EntryCards({ cards }: { cards: ReadonlyArray<EntryCard> }) {
  return (
    <View className="gap-3">
      {cards.map((card) => (
        <EntryCardView key={card.id} card={card} />
      ))}
    </View>
  )
}
