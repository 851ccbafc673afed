import { Copy } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useCopyEntry } from '@kardhara/client/rates/use-copy-entry.ts'
import { Badge } from '#/components/ui/badge.tsx'
import { IconButton } from '#/components/ui/button.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { ExpandableText } from './expandable-text.tsx'
import { SourceLinks } from './source-links.tsx'
import type { EntryCard } from '@kardhara/client/rates/entry-cards.ts'
import type { EntryNote } from '@kardhara/core/rates/rate-version.ts'

export function NoteList({ notes }: { notes: ReadonlyArray<EntryNote> }) {
  if (notes.length === 0) return null
  return (
    <dl className="flex flex-col gap-3 rounded-card bg-ink/5 px-3 py-2.5">
      {notes.map(({ label, text }, index) => (
        <div key={index}>
          <dt className="text-xs font-semibold text-muted">{label}</dt>
          <dd>
            <ExpandableText text={text} />
          </dd>
        </div>
      ))}
    </dl>
  )
}

function EntryCardView({ card }: { card: EntryCard }) {
  const { t } = useTranslation('rates')
  const copyEntry = useCopyEntry(card)
  return (
    <article
      aria-label={card.rate}
      className="flex break-inside-avoid flex-col overflow-hidden rounded-summary bg-card shadow-card @xl:flex-row print:border"
    >
      <div
        className={cn(
          'flex shrink-0 flex-col gap-1.5 px-5 py-4 @xl:w-52',
          card.isEmphasized ? 'bg-rate-tint' : 'bg-ink/5',
        )}
      >
        <p
          className={cn(
            'font-semibold tracking-tight tabular-nums',
            card.isShortRate ? 'text-3xl' : 'text-lg leading-snug',
            card.isEmphasized && 'text-rate',
          )}
        >
          {card.rate}
        </p>
        {card.rateDetail && (
          <p className="text-xs text-muted">{card.rateDetail}</p>
        )}
      </div>
      <div className="flex min-w-0 grow flex-col gap-2.5 px-5 py-4">
        {(card.codes !== '' || card.badges.length > 0) && (
          <div className="flex flex-wrap items-center gap-x-2.5 gap-y-1.5">
            {card.codes && (
              <p className="font-mono text-xs text-muted">{card.codes}</p>
            )}
            {card.badges.map((badge) => (
              <Badge key={badge} tone="warning">
                {badge}
              </Badge>
            ))}
          </div>
        )}
        <ExpandableText
          text={card.description}
          className="font-serif text-base leading-relaxed"
        />
        <NoteList notes={card.terms} />
        {card.notes.length > 0 && (
          <Disclosure
            summary={t('entry.notes', { count: card.notes.length })}
            summaryClassName="min-h-7 font-normal text-muted"
          >
            <NoteList notes={card.notes} />
          </Disclosure>
        )}
        <div className="flex items-end justify-between gap-3 text-xs">
          <div className="min-w-0">
            <p className="text-muted">{card.reference}</p>
            <SourceLinks links={card.sources} />
          </div>
          <IconButton
            icon={Copy}
            label={t('entry.copy')}
            className="-mr-2 print:hidden"
            onClick={copyEntry}
          />
        </div>
      </div>
    </article>
  )
}

export function EntryCards({ cards }: { cards: ReadonlyArray<EntryCard> }) {
  return (
    <div className="@container flex flex-col gap-3">
      {cards.map((card) => (
        <EntryCardView key={card.id} card={card} />
      ))}
    </div>
  )
}
