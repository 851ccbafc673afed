import { repairOrdinals } from '../../source/ocr-repair.ts'

/** Applied in order. Most undo the wrong glyph maps of official PDFs. */
const REPLACEMENTS: ReadonlyArray<[RegExp, string]> = [
  [/\p{Cf}/gu, ''],
  [/[\s\p{Cc}]+/gu, ' '],
  [/^ ?(?:[\p{Co}●▪➢❖] ?(?=\D)|[·-] (?=[A-Z][a-z]+ ))/u, '• '],
  [/(?<=\b\d{1,2}) (?=(?:st|nd|rd|th)\b)/g, ''],
  [/\p{Co}/gu, ''],
  [/\b(by|of|and|with|under|the)(?=section|sub-|said\b|notification)/g, '$1 '],
  [/[„‗]/g, '‘'],
  [/‟/g, '’'],
  [/(?<=^|[ (])[―‚](?=\S)/g, '“'],
  [/[‖‛]/g, '”'],
]

export function cleanText(text: string): string {
  const cleaned = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC')),
  )
  return repairOrdinals(cleaned).trim()
}

/** Removes the marks that OCR makes of table borders and specks. */
export function removeScanMarks(text: string): string {
  return text
    .replaceAll('|', ' ')
    .split(' ')
    .filter((word) => !/^[_~\\]*$/.test(word))
    .join(' ')
}

/** Shortens `text` to at most `maxLength` characters, at a word boundary. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  const words = text.slice(0, maxLength).split(' ').slice(0, -1)
  return `${words.join(' ').replace(/[,;:]$/, '')}…`
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

const MINOR_WORD = /^(?:of|and|the|on|in|for|to|at|by)$/
const ACRONYM =
  /^(?:\w{0,2}gstn?|cbic|dggi|acc|nct|llp|itc|[b-df-hj-np-tv-xz]{2,})$/

/** Converts a name printed in capitals. A name in mixed case is returned unchanged. */
export function convertToTitleCase(name: string): string {
  if (/[a-z]{2}/.test(name)) return name
  return name.toLowerCase().replace(/[a-z]+/g, (word, index: number) => {
    if (index > 0 && MINOR_WORD.test(word)) return word
    const isAcronym = ACRONYM.test(word) && !/^(?:ltd|pvt)$/.test(word)
    return isAcronym ? word.toUpperCase() : capitalizeFirst(word)
  })
}
