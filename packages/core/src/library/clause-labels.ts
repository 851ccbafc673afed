export type LabelStyle =
  'paragraph' | 'number' | 'letter' | 'roman' | 'upperLetter' | 'upperRoman'

/** One reading of a label. "(i)" has two: the ninth letter and the first numeral. */
export interface LabelReading {
  style: LabelStyle
  ordinal: number
  /** What an insertion added to the label before it: "A" in "(6A)", "a" in "(fa)". */
  suffix: string
}

const LABEL_VALUE = String.raw`\d{1,3} ?[A-Z]{0,2}|[a-z]{1,2}|[ivx]{1,5}[a-d]?|[A-Z]{1,2}|[IVX]{1,4}`

/** Matches "(aa)" and "( i )". */
export const BRACKETED_LABEL = String.raw`\( ?(?:${LABEL_VALUE}) ?\)`

const LEADING_LABEL = new RegExp(
  String.raw`^(?:${BRACKETED_LABEL}|(?:[a-z]|[ivx]{2,4}) ?[.)](?= )|\d{1,2}[A-Z]?\.(?= |$)) *`,
)

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix']

/** Reads the label that starts `text`. `length` includes the spaces after it. */
export function readLeadingLabel(
  text: string,
): { label: string; length: number } | undefined {
  const [matched] = LEADING_LABEL.exec(text) ?? []
  if (!matched) return undefined
  return { label: matched.replaceAll(' ', ''), length: matched.length }
}

export function getLabelValue(label: string): string {
  return label.replace(/[().]/g, '')
}

export function getLabelReadings(label: string): Array<LabelReading> {
  const value = getLabelValue(label)
  const [, digits, numberSuffix = ''] = /^(\d+)(.*)$/.exec(value) ?? []
  if (digits) {
    const style = label.endsWith('.') ? 'paragraph' : 'number'
    return [{ style, ordinal: Number(digits), suffix: numberSuffix }]
  }

  const lower = value.toLowerCase()
  const isUpper = lower !== value
  const readings: Array<LabelReading> = []
  const [, tens = '', units = '', suffix = ''] =
    /^(x{0,3})(ix|iv|v?i{0,3})([a-d]?)$/.exec(lower) ?? []
  const ordinal = tens.length * 10 + ROMAN_UNITS.indexOf(units)
  if (ordinal > 0) {
    readings.push({ style: isUpper ? 'upperRoman' : 'roman', ordinal, suffix })
  }
  if (tens.length + units.length < 2) {
    readings.push({
      style: isUpper ? 'upperLetter' : 'letter',
      ordinal: lower.charCodeAt(0) - 96,
      suffix: lower.slice(1),
    })
  }
  return readings
}

export function isFirstLabel({ ordinal, suffix }: LabelReading): boolean {
  return ordinal === 1 && suffix === ''
}

/** Schedules number one list both "3." and "(3)". */
function getSequence(style: LabelStyle): LabelStyle {
  return style === 'paragraph' ? 'number' : style
}

/** Counts the labels missing between the two, or returns undefined if `next` cannot follow `previous`. */
export function countSkippedLabels(
  previous: LabelReading,
  next: LabelReading,
): number | undefined {
  if (getSequence(previous.style) !== getSequence(next.style)) return undefined
  if (next.ordinal === previous.ordinal) {
    return next.suffix > previous.suffix ? 0 : undefined
  }
  const skippedCount = next.ordinal - previous.ordinal - (next.suffix ? 0 : 1)
  return next.ordinal > previous.ordinal ? skippedCount : undefined
}

export function formatLabel(style: LabelStyle, ordinal: number): string {
  if (getSequence(style) === 'number') return `(${ordinal})`
  const value = /roman/i.test(style)
    ? 'x'.repeat(Math.floor(ordinal / 10)) + (ROMAN_UNITS[ordinal % 10] ?? '')
    : String.fromCharCode(96 + ordinal)
  return `(${style.startsWith('upper') ? value.toUpperCase() : value})`
}
