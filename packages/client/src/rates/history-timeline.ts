import { formatDate } from '@kardhara/core/format/dates.ts'
import { compareEditions } from '../library/edition-comparison.ts'
import { formatEntryNumber, formatRate } from './rate-labels.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type {
  EntryChange,
  EntryField,
  NotificationReference,
  RateHistoryEvent,
  RateReliability,
} from '@kardhara/core/rates/rate-replies.ts'
import type { RateEntry } from '@kardhara/core/rates/rate-version.ts'
import type { RatesTranslator } from './rate-labels.ts'

export interface WordingSpan {
  kind: 'same' | 'added' | 'removed'
  text: string
}

export interface TimelineChange {
  /** "Rate changed", "Added". */
  label: string
  tone: 'rate' | 'success' | 'danger' | 'neutral'
  /** "12% → 5%". */
  rate: string
  entryNumber: string
  /** The opening words of the entry, where `wording` is taken from another of its cells. */
  subject: string | null
  wording: Array<WordingSpan>
}

export interface TimelineEvent {
  date: string
  /** Set on the latest event up to the day looked up. */
  marker: string | null
  sources: Array<NotificationReference>
  /** Changes of rate, then entries added or ended. */
  changes: Array<EntryChange>
  /** Entries that kept their rate, which the timeline folds away. */
  rewordings: Array<EntryChange>
}

const CONTEXT_WORD_COUNT = 7
const CHANGE_WORD_COUNT = 16
const SUBJECT_WORD_COUNT = 22

function keepOuterWords(
  text: string,
  leadingCount: number,
  trailingCount: number,
): string {
  const words = text.trim().split(/\s+/)
  if (words.length <= leadingCount + trailingCount + 2) return words.join(' ')
  return [
    ...words.slice(0, leadingCount),
    '…',
    ...words.slice(words.length - trailingCount),
  ].join(' ')
}

function getFieldBlocks(
  version: RateEntry,
  field: Exclude<EntryField, 'rate'>,
): Array<Block> {
  const texts = {
    codes: [version.codeText],
    description: [version.description],
    condition: [version.condition ?? ''],
    notes: version.notes.map((note) => note.text),
  }[field]
  return texts
    .flatMap((text) => text.split('\n'))
    .map((text) => ({ kind: 'paragraph', text }))
}

/** Returns the words that changed in one field, each with a few words around it. */
function compareField(
  before: RateEntry,
  after: RateEntry,
  field: Exclude<EntryField, 'rate'>,
): Array<WordingSpan> {
  const spans: Array<WordingSpan> = []
  const { paragraphs } = compareEditions(
    getFieldBlocks(before, field),
    getFieldBlocks(after, field),
  )
  for (const { kind, text } of paragraphs.flatMap(
    (paragraph) => paragraph.spans,
  )) {
    const lastSpan = spans.at(-1)
    if (lastSpan?.kind === kind) lastSpan.text += ` ${text}`
    else spans.push({ kind, text })
  }
  return spans.map(({ kind, text }) => {
    const wordCount = kind === 'same' ? CONTEXT_WORD_COUNT : CHANGE_WORD_COUNT
    return { kind, text: keepOuterWords(text, wordCount, wordCount) }
  })
}

/** Describes one change for display. Comparing words is costly, so call it only for changes on screen. */
export function describeChange(
  t: RatesTranslator,
  { before, after, changedFields }: EntryChange<RateEntry>,
): TimelineChange {
  const formatTransition = (format: typeof formatRate) => {
    const [earlier = '', later] = new Set(
      [before, after].flatMap(
        (version) => (version && format(t, version)) || [],
      ),
    )
    return later
      ? t('history.transition', { before: earlier, after: later })
      : earlier
  }
  const version = after ?? before
  const wordingField = (
    ['description', 'condition', 'codes', 'notes'] as const
  ).find((field) => changedFields.includes(field))
  const amendment = changedFields.includes('rate')
    ? 'rate'
    : (wordingField ?? 'moved')
  const kind = before && after ? amendment : after ? 'added' : 'ended'
  const tones: Partial<Record<typeof kind, TimelineChange['tone']>> = {
    rate: 'rate',
    added: 'success',
    ended: 'danger',
  }
  const rate = formatTransition(formatRate)
  return {
    label: t(`history.${kind}`),
    tone: tones[kind] ?? 'neutral',
    rate: version?.levy === 'cess' ? t('history.cess', { rate }) : rate,
    entryNumber: formatTransition(formatEntryNumber),
    subject:
      wordingField === 'description'
        ? null
        : keepOuterWords(version?.description ?? '', SUBJECT_WORD_COUNT, 0),
    wording:
      before &&
      after &&
      wordingField &&
      (wordingField !== 'notes' || kind === 'notes')
        ? compareField(before, after, wordingField)
        : [],
  }
}

/** Marks the event that applies on the day looked up. */
export function buildTimeline(
  t: RatesTranslator,
  events: ReadonlyArray<RateHistoryEvent>,
  { on, isLastRecorded }: Pick<RateReliability, 'on' | 'isLastRecorded'>,
): Array<TimelineEvent> {
  const applicableEvent = events.find((event) => event.date <= on)
  const marker = isLastRecorded
    ? t('history.lastRecorded')
    : t('history.applies', { date: formatDate(on) })
  const changesRate = ({ changedFields }: EntryChange) =>
    changedFields.includes('rate')
  return events.map((event) => ({
    date: formatDate(event.date),
    marker: event === applicableEvent ? marker : null,
    sources: event.sources,
    changes: [
      ...event.changes.filter(changesRate),
      ...event.changes.filter(({ before, after }) => !before || !after),
    ],
    rewordings: event.changes.filter(
      (change) => change.before && change.after && !changesRate(change),
    ),
  }))
}
