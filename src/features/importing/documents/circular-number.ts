import { buildCircularPath } from '@kardhara/core/citations/paths.ts'
import type { CircularSeries } from '@kardhara/core/library/resource.ts'

export interface CircularIdentity {
  series: CircularSeries
  serial: number
  year: number
  /** As cited: "183/15/2022-GST". */
  number: string
  path: string
}

const SERIES_SUFFIXES: Record<CircularSeries, string> = {
  cgst: 'GST',
  igst: 'IGST',
  cess: 'Compensation Cess',
}

/** The running serial, the serial within the year, and the year. Typists vary the separators. */
const CIRCULAR_NUMBER =
  /^(\d(?: ?\d){0,2}?) ?[/ ]{1,2} ?(\d{1,2}) ?\/{1,2} ?((?:2 ?0 ?)?[12] ?\d)(?!\d)(.{0,24})/

/** Parses a circular's own number at the start of `text`. */
export function parseCircularNumber(
  text: string,
): CircularIdentity | undefined {
  const match = CIRCULAR_NUMBER.exec(text)
  if (!match) return undefined
  const [serialText = '', yearSerial, yearText = '', suffix = ''] = match
    .slice(1)
    .map((part) => part.replaceAll(' ', ''))
  const isIgst = /igst|integrated/i.test(suffix)
  const series = /cess/i.test(suffix) ? 'cess' : isIgst ? 'igst' : 'cgst'
  const serial = Number(serialText)
  const year = Number(yearText.padStart(4, '20'))
  return {
    series,
    serial,
    year,
    number: `${serial}/${yearSerial}/${year}-${SERIES_SUFFIXES[series]}`,
    path: buildCircularPath(series, serial),
  }
}
