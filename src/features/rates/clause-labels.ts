const ROMAN_DIGITS: Record<string, number> = {
  i: 1,
  v: 5,
  x: 10,
  l: 50,
  c: 100,
}

interface LabelReading {
  style: string
  ordinal: number
}

/** True when the bare label `next` directly follows `previous`: "b" after "a", "iv" after "iii". */
export function isNextLabel(previous: string, next: string): boolean {
  return compareReadings(previous, next, (step) => step === 1)
}

export function isSameLabelStyle(first: string, second: string): boolean {
  return compareReadings(first, second, () => true)
}

function compareReadings(
  first: string,
  second: string,
  acceptsStep: (step: number) => boolean,
): boolean {
  return readLabel(first).some((a) =>
    readLabel(second).some(
      (b) => a.style === b.style && acceptsStep(b.ordinal - a.ordinal),
    ),
  )
}

/** "i" and "c" each have two readings: a letter and a Roman numeral. */
function readLabel(label: string): Array<LabelReading> {
  if (/^\d+$/.test(label)) return [{ style: 'number', ordinal: Number(label) }]
  const lowerCase = label.toLowerCase()
  const letterCase = label === lowerCase ? 'lower' : 'upper'
  const readings: Array<LabelReading> = []
  if (/^z?[a-z]$/.test(lowerCase)) {
    const ordinal = parseInt(label.slice(-1), 36) + 26 * label.length
    readings.push({ style: `${letterCase}-letter`, ordinal })
  }
  if (/^[ivxlc]+$/.test(lowerCase)) {
    const ordinal = parseRomanNumeral(label)
    readings.push({ style: `${letterCase}-roman`, ordinal })
  }
  return readings
}

export function parseRomanNumeral(numeral: string): number {
  return [...numeral.toLowerCase()]
    .map((digit) => ROMAN_DIGITS[digit] ?? 0)
    .reduce(
      (sum, value, index, values) =>
        sum + (value < (values[index + 1] ?? 0) ? -value : value),
      0,
    )
}
