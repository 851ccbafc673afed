import { formatIdentity, parseNotificationPath } from './document-paths.ts'
import { capitalizeFirst, truncateText } from './layout/text-cleaning.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'

const MAX_TITLE_LENGTH = 200
const MAX_OPERATIVE_LENGTH = 700

const SHORT_TITLE =
  /(?:may|shall) be called (?:as )?(?:the )?([^\n]{10,140}?(?:Rules|Order),? ?\d{4})/
const OPERATIVE_VERB =
  /\b(?:notifies|extends|exempts|waives|appoints|specifies|constitutes|empowers|authori[sz]es|prescribes|directs|fixes|assigns|declares)\b|(?<=hereby,? )[a-z]+s\b/

/** Applied in order, to fit the operative words into a title. */
const ABBREVIATIONS: ReadonlyArray<[RegExp, string]> = [
  [/\s+/g, ' '],
  [/ ?\((?:\d+ of \d{4}|here(?:in)? ?after[^)]*)\)/gi, ''],
  [/,? on the recommendations? of the (?:GST )?Council,?/gi, ''],
  [/Central Goods and Services? Tax/g, 'CGST'],
  [/Integrated Goods and Services? Tax/g, 'IGST'],
  [/Union Territory Goods and Services? Tax/gi, 'UTGST'],
  [/the said (Act|rules)/gi, 'the $1'],
  [/ ?[,:]? ?[–—-]+ \((?:i|a|1)\)/, ''],
]
const OPERATIVE_END =
  /,? namely|[:;] Provided| \||(?<![A-Z]|No|Rs)\. (?:\d+\.|[A-Z[(])|\.$/

function describeChanges(
  links: Array<OutgoingLink>,
  relation: 'amends' | 'rescinds',
) {
  const numbers = links
    .filter((link) => link.relation === relation)
    .flatMap((link) => parseNotificationPath(link.path) ?? [])
    .map(formatIdentity)
  if (numbers.length === 0) return undefined
  const noun = numbers.length > 1 ? 'Notifications' : 'Notification'
  return `${relation} ${noun} ${numbers.join(', ')}`
}

function extractOperativeWords(text: string): string {
  const start = Math.max(0, text.search(OPERATIVE_VERB))
  const words = ABBREVIATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.slice(start, start + MAX_OPERATIVE_LENGTH),
  )
  return words.slice(0, OPERATIVE_END.exec(words)?.index)
}

/** Composes a title for a notification or order, which has no subject line. */
export function composeInstrumentTitle(
  text: string,
  links: Array<OutgoingLink>,
): string {
  const onlyChangesText = !/partial (?:modification|super)/i.test(text)
  const title =
    SHORT_TITLE.exec(text)?.[1] ??
    describeChanges(links, 'rescinds') ??
    (onlyChangesText ? describeChanges(links, 'amends') : undefined) ??
    extractOperativeWords(text)
  return truncateText(capitalizeFirst(title), MAX_TITLE_LENGTH)
}
