import { useState } from 'react'
import { useTranslation } from 'react-i18next'

/** Hiding less than this many characters or items would not be worth a button. */
const MIN_HIDDEN_LENGTH = 120
const MIN_HIDDEN_COUNT = 2

const MAX_DEPTH = 3

export interface Expander {
  label: string
  toggle: () => void
}

/** Cuts long wording at a word, and returns its paragraphs with a control that shows the rest. */
export function useTextExcerpt(
  text: string,
  maxLength = 360,
): {
  paragraphs: Array<{ text: string; depth: number }>
  expander: Expander | null
} {
  const { t } = useTranslation('rates')
  const [isExpanded, setIsExpanded] = useState(false)
  const isLong = text.length >= maxLength + MIN_HIDDEN_LENGTH
  const shownText =
    isLong && !isExpanded
      ? `${text.slice(0, text.lastIndexOf(' ', maxLength))}…`
      : text
  return {
    paragraphs: shownText.split('\n').map((line) => ({
      text: line.trimStart(),
      depth: Math.min(Math.max(line.search(/\S/), 0) / 2, MAX_DEPTH),
    })),
    expander: isLong
      ? {
          label: t(isExpanded ? 'entry.readLess' : 'entry.readAll'),
          toggle: () => setIsExpanded(!isExpanded),
        }
      : null,
  }
}

/** Returns the first `maxCount` of `items`, with a control that shows the rest. */
export function useListExcerpt<TItem>(
  items: ReadonlyArray<TItem>,
  maxCount: number,
): { shownItems: ReadonlyArray<TItem>; expander: Expander | null } {
  const { t } = useTranslation('rates')
  const [isExpanded, setIsExpanded] = useState(false)
  if (items.length < maxCount + MIN_HIDDEN_COUNT)
    return { shownItems: items, expander: null }
  return {
    shownItems: isExpanded ? items : items.slice(0, maxCount),
    expander: {
      label: isExpanded
        ? t('entry.readLess')
        : t('showAll', { count: items.length }),
      toggle: () => setIsExpanded(!isExpanded),
    },
  }
}
