import { findCitations } from './find-citations.ts'
import { buildClauseAnchor, buildCodePath, buildSchedulePath } from './paths.ts'
import { findStatuteName } from './statute-names.ts'
import type { CitationKind } from './citation.ts'

export interface CitationCandidate {
  path: string
  /** "2-aa", or null for the whole resource. */
  anchor: string | null
}

export interface CitationQuery {
  kind: CitationKind | 'code'
  /** Likeliest first. Empty when the query cites something outside GST law. */
  candidates: Array<CitationCandidate>
  /** The query's other words; "" when the query is only a citation. */
  remainder: string
}

const SERIES = String.raw`(?:central|integrated|union|comp|cess|[ci]t|utt?|[ci]gst|utgst)(?: ?\(?(?:territory|ensation|tax|cess|rate|r)\)?){0,3}`

/** Typed shorthand that would be unsafe to read as a citation in running text. */
const SHORTHAND_EXPANSIONS: ReadonlyArray<[RegExp, string]> = [
  [/(?<![\w/'’.-])(?:s|ss|sect|secn)[.\s-]{0,2}(?=\d)/gi, 'section '],
  [/^us (?=\d{1,3}(?!\d))/i, 'section '],
  [
    /\b((?:rule|section|sec)s? \d{1,3}[a-z]?) ?\/ ?(?=\d{1,3}[a-z]?$)/i,
    '$1 and ',
  ],
  // Practitioners say "R1" for GSTR-1.
  [/(?<![\w/'’.(-])r(?!1\b)[.\s-]{0,2}(?=\d{1,3}(?![\d/]))/gi, 'rule '],
  [/\bsch(?:ed)?[.\s-]{0,2}(?=(?:i{1,3}|[123])\b)/gi, 'schedule '],
  [/\b([123])(?:st|nd|rd) schedule\b/gi, 'schedule $1'],
  [/\b(sub[ -]?(?:section|rule)) (\d{1,2}[a-z]?)(?= of\b)/gi, '$1 ($2)'],
  [
    /\b(?:(?:first|second|third) )?(?:proviso|explanation) (?:to|of) (?=s[eu]|rule)/gi,
    '',
  ],
  [
    /\b((?:section|sec|rule)\.? ?\d{1,3}) ([a-h])(?=$| ?\(| of\b| \w+gst\b)/gi,
    '$1$2',
  ],
  [
    /(?<=[\d)][a-z]? of (?:the )?)gst(?: law)?(?! ?(?:act|rules|\(?comp))\b/gi,
    'CGST',
  ],
  [
    /\b(?:compensation )?cess(?= sec)|(?<=\bsec[a-z. ]{0,5}\d{1,2}a? (?:of )?)(?:compensation )?cess$/gi,
    'Cess Act',
  ],
  [
    /^((?:[ci]gst |utgst )(?:act )?)?(?=\d{1,3}[a-z]{0,2} ?\(\w{1,4}\))/i,
    '$1section ',
  ],
  [/^((?:[ci]gst|utgst) (?:act )?)(?=\d{1,3}[a-z]?$)/i, '$1section '],
  [
    /\bnot(?:ification|fn|n|i)?\.? ?(?:no\.? ?)?(\d{1,3})[ /-](20\d\d)\b/gi,
    'notification $1/$2',
  ],
  [
    new RegExp(
      String.raw`^(?:notification )?(${SERIES}) (?:not[a-z]*\.? )?(?:no\.? ?)?(\d{1,3} ?\/ ?20\d\d)$`,
      'i',
    ),
    '$2 $1',
  ],
  [/^(?:no\.? ?)?(?=\d{1,3} ?\/ ?\d{1,2} ?\/ ?20\d\d)/i, 'circular '],
  [/^(?:not?\.? ?)?(?=\d{1,3} ?\/ ?20\d\d)/i, 'notification '],
  [/,? (?:dated|dt\.?) ?\d{1,2}[./-]\d{1,2}[./-]\d{4}$/i, ''],
]

const CODE = /\d{2}(?:[ .]?\d{2}){0,3}|\d{3,7}/.source
const CODE_KEYWORD = String.raw`(?:hsn|sac|hs|heading|chapter|tariff item)(?:\/sac)?(?: ?code)?(?: no\.?)?[ :.-]{0,3}`
const WHOLE_CODE = new RegExp(
  String.raw`^(${CODE_KEYWORD})?(${CODE})(?: (?:hsn|sac)(?: code)?)?$`,
  'i',
)
const EMBEDDED_CODE = new RegExp(
  String.raw`\b(${CODE_KEYWORD})(${CODE})(?![\d%])`,
  'i',
)
const FILLER_WORDS =
  /^(?:of|the|and|under|in|to|no|c?gst|cbic|cess|act|dated|[^a-z]*)$/i

function cleanRemainder(text: string): string {
  const words = text.split(' ').filter(Boolean)
  return words.every((word) => FILLER_WORDS.test(word)) ? '' : words.join(' ')
}

function parseCodeQuery(query: string): CitationQuery | undefined {
  const match = WHOLE_CODE.exec(query) ?? EMBEDDED_CODE.exec(query)
  const digits = match?.[2]?.replace(/\D/g, '')
  if (!match || !digits || (digits.length < 3 && !match[1])) return undefined
  // Spreadsheets drop a code's leading zero, which leaves an odd length.
  const code = digits.length % 2 === 0 ? digits : `0${digits}`
  return {
    kind: 'code',
    candidates: [{ path: buildCodePath(code), anchor: null }],
    remainder: cleanRemainder(query.replace(match[0], ' ')),
  }
}

/** Parses a citation as people type it: "u/s 16(2)(aa)", "r.86B", "Notfn 09/2025-CT(R)", "HSN 0406". */
export function parseCitationQuery(query: string): CitationQuery | undefined {
  const typed = query.normalize('NFKC').replace(/\s+/g, ' ').trim()
  const text = SHORTHAND_EXPANSIONS.reduce(
    (expanded, [pattern, replacement]) =>
      expanded.replace(pattern, replacement),
    typed,
  )
  const statute = findStatuteName(text)
  const citations = findCitations(text, { statutePath: statute?.statutePath })
  const removeStatuteName = (rest: string) =>
    cleanRemainder(statute ? rest.replace(statute.name, ' ') : rest)

  const [first] = citations
  if (first) {
    const isCited = (index: number) =>
      citations.some((each) => each.start <= index && index < each.qualifiedEnd)
    return {
      kind: first.kind,
      candidates: citations.flatMap(({ paths, clauseRef }) =>
        paths.map((path) => ({
          path,
          anchor: buildClauseAnchor(clauseRef) || null,
        })),
      ),
      remainder: removeStatuteName(
        text.replace(/./g, (character, index: number) =>
          isCited(index) ? ' ' : character,
        ),
      ),
    }
  }
  if (statute?.statutePath === '/acts/compensation' && /schedule/i.test(text)) {
    return {
      kind: 'schedule',
      candidates: [
        { path: buildSchedulePath(statute.statutePath), anchor: null },
      ],
      remainder: removeStatuteName(text.replace(/schedule/i, ' ')),
    }
  }
  return parseCodeQuery(typed)
}
