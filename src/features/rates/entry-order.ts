import { parseRomanNumeral } from './clause-labels.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

type EntryPosition = Pick<
  RateVersion,
  'principalPath' | 'schedule' | 'serial' | 'item' | 'optionIndex'
>

/** Compares digits by value: "9A" sorts before "10". */
export const compareNaturally = new Intl.Collator('en', { numeric: true })
  .compare

/** Orders entries as their tables print them. */
export function compareEntries(a: EntryPosition, b: EntryPosition): number {
  return (
    compareNaturally(a.principalPath, b.principalPath) ||
    parseRomanNumeral(a.schedule ?? '') - parseRomanNumeral(b.schedule ?? '') ||
    compareNaturally(a.serial ?? '', b.serial ?? '') ||
    compareNaturally(toArabicItem(a.item), toArabicItem(b.item)) ||
    a.optionIndex - b.optionIndex
  )
}

function toArabicItem(item: string | null): string {
  return (
    item?.replace(/(?<=^\()[ivx]+/, (numeral) =>
      String(parseRomanNumeral(numeral)),
    ) ?? ''
  )
}
