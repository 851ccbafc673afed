import { findCommencementDate, findPreamble } from './instrument-text.ts'
import { findInstrumentAuthority } from './links/authority-links.ts'
import { findClosingNoteStart } from './links/change-targets.ts'
import { getCitationsInRange } from './links/cited-text.ts'
import { findInstrumentChanges } from './links/instrument-status-links.ts'
import { createLinks } from './links/link-list.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { CitedText } from './links/cited-text.ts'

export interface InstrumentEffects {
  /** Unmerged, so one target may appear several times. */
  links: Array<OutgoingLink>
  effectiveFrom: IsoDate | undefined
  hasUnknownTarget: boolean
}

/** Reads a notification's or order's links and commencement. */
export function readInstrumentEffects(
  body: CitedText,
  root: '/notifications' | '/orders',
  series: string,
): InstrumentEffects {
  const effectiveFrom = findCommencementDate(body.text)
  const preamble = findPreamble(body.text)
  const changes = findInstrumentChanges(body, preamble.end, `${root}/${series}`)
  const end = findClosingNoteStart(body.text)
  return {
    links: [
      ...changes.links.map((link) =>
        effectiveFrom ? { ...link, effectiveFrom } : link,
      ),
      ...findInstrumentAuthority(body, series, preamble),
      ...createLinks('related', getCitationsInRange(body, { start: 0, end })),
    ],
    effectiveFrom,
    hasUnknownTarget: changes.hasUnknownTarget,
  }
}
