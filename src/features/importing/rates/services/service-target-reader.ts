import { buildParagraphSerial } from '#/features/rates/services/service-table.ts'
import { COLUMNS_BY_LEVY } from './printed-rows.ts'
import type {
  ServiceTable,
  ServiceTarget,
  TargetStep,
} from '#/features/rates/services/service-table.ts'

const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
]
const LIST_SEPARATOR = String.raw`(?: ?, ?(?:and ?)?| ?and ?)`
const SERIAL = String.raw`\d{1,3}[A-Z]{0,3}`

const SERIAL_LIST = new RegExp(
  String.raw`(?:[Ss]erial (?:numbers?|[Nn]os?\.)|Sl?\. ?Nos?\.) ?(${SERIAL}(?:${LIST_SEPARATOR}${SERIAL})*)`,
  'g',
)
const PARAGRAPH = /paragraph (\d[A-Z]?)(?:,? relating to [Ee]xplanation)?/g
const COLUMN_LIST = new RegExp(
  String.raw`columns? ?\(\d\)(?:${LIST_SEPARATOR}\(\d\))+`,
  'g',
)
const COLUMN = /column ?\((\d)\)/g
const PRINTED_RATE = /against the rate of ([\d.]+)/g
const STEP = new RegExp(
  [
    String.raw`(?:(?:sub- ?)?(?:item|clause)s?|entry|condition) ?(?<labels>\d|\(\w+\)(?:${LIST_SEPARATOR}\(\w+\))*)`,
    String.raw`(?:(?<ordinalWord>${ORDINALS.join('|')}) )?(?<note>proviso|explanation)(?: (?<ordinalDigit>\d))?`,
  ]
    .join('|')
    .replace(
      /.+/,
      '(?:$&)(?<innerMark> (?:of|to) (?=(?:the )?(?:sub-|item|clause|explanation|proviso)))?',
    ),
  'gi',
)

/** Returns the alternatives that one match of `STEP` names: "items (iii) and (vi)" names two. */
function readStepAlternatives({
  labels,
  note = '',
  ordinalWord = '',
  ordinalDigit,
}: Partial<Record<string, string>>): Array<TargetStep> {
  if (labels)
    return (labels.match(/\w+(?=\))|^\d/g) ?? []).map((key) => ({ key }))
  const ordinal = Number(ordinalDigit ?? ORDINALS.indexOf(ordinalWord) + 1)
  return [{ key: note.toLowerCase(), ...(ordinal > 0 && { ordinal }) }]
}

function readStepPaths(
  matches: ReadonlyArray<RegExpExecArray>,
): Array<Array<TargetStep>> {
  const levels: Array<Array<TargetStep>> = []
  // "Sub-item (b) of item (iii)" names the inner level first.
  let innerLevels: Array<Array<TargetStep>> = []
  for (const { groups = {} } of matches) {
    innerLevels.unshift(readStepAlternatives(groups))
    if (groups.innerMark) continue
    levels.push(...innerLevels)
    innerLevels = []
  }
  return levels.reduce<Array<Array<TargetStep>>>(
    (paths, alternatives) =>
      paths.flatMap((path) => alternatives.map((step) => [...path, step])),
    [[]],
  )
}

export function readSerials(location: string): Array<string> {
  const serialList = [...location.matchAll(SERIAL_LIST)].at(-1)?.[1] ?? ''
  return serialList.match(new RegExp(SERIAL, 'g')) ?? []
}

/**
 * Reads the places that an instruction names, one for each serial and item in its lists.
 * Returns none if a number or label in `location` is left unexplained, as in a range.
 */
export function readTargets(
  location: string,
  levy: ServiceTable['levy'],
): Array<ServiceTarget> {
  let unread = location
  function consumeMatches(pattern: RegExp): Array<RegExpExecArray> {
    const matches = [...unread.matchAll(pattern)]
    unread = unread.replace(pattern, ' ')
    return matches
  }

  consumeMatches(SERIAL_LIST)
  consumeMatches(COLUMN_LIST)
  consumeMatches(/in column \(1\) and the entries/g)
  const paragraphNumber = consumeMatches(PARAGRAPH).at(-1)?.[1]
  const columnNumber = consumeMatches(COLUMN).at(-1)?.[1]
  const printedRate = consumeMatches(PRINTED_RATE).at(-1)?.[1]
  const stepPaths = readStepPaths(consumeMatches(STEP))
  const column = columnNumber
    ? COLUMNS_BY_LEVY[levy][Number(columnNumber) - 1]
    : 'description'
  if (!column || column === 'serial' || /\d|\(\w+\)|\blast\b/.test(unread))
    return []

  const serials = readSerials(location)
  if (
    serials.length === 0 &&
    (paragraphNumber || stepPaths[0]?.[0]?.key === 'explanation')
  ) {
    serials.push(buildParagraphSerial(paragraphNumber ?? '1'))
  }
  return serials.flatMap((serial) =>
    stepPaths.map((steps) => ({
      serial,
      steps,
      column,
      ...(printedRate && { printedRate }),
    })),
  )
}
