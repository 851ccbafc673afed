import { shiftDate } from '@kardhara/core/format/dates.ts'
import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

const EXPIRY =
  /nothing contained in this (?:serial number|entry) shall apply (on or )?after (.{0,45})/i

/** Returns the last day of an entry whose `wording` states its own expiry. */
export function findLastValidDate(wording: string): IsoDate | undefined {
  const [, onOrAfter, dateText = ''] = EXPIRY.exec(wording) ?? []
  const date = parseDate(dateText)
  return date && shiftDate(date, onOrAfter ? -1 : 0)
}
