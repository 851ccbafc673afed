import { listCodePrefixes } from '@kardhara/core/codes/code-tree.ts'
import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import type { RateEntry } from '@kardhara/core/rates/rate-version.ts'

/**
 * Words that mark the entries written for a group or code, most usual first
 * (model-labelled). Words outlast item numbers, which amendments reassign.
 */
const KEYWORDS_BY_CODE: Record<string, Array<string>> = {
  '995411': [
    'Construction of residential',
    'Construction of affordable',
    'Construction of a complex',
  ],
  '995414': ['Construction of a complex', 'Construction of commercial'],
  '995418': ['house-keeping'],
  '99631': ['Supply of “hotel', 'unit of accommodation'],
  '99632': ['minimum continuous period', 'unit of accommodation'],
  '99633': ['restaurant'],
  '996334': ['outdoor'],
  '996335': ['Indian Railways'],
  '996411': ['metro, monorail', 'stage carriage'],
  '996412': ['radio taxi', 'cost of fuel'],
  '996417': ['ropeways'],
  '996421': ['by rail', 'railways'],
  '996422': ['stage carriage'],
  '996423': ['radio taxi', 'cost of fuel'],
  '996425': ['economy class'],
  '996431': ['by rail', 'railways'],
  '99645': ['economy class'],
  '996511': ['GTA', 'by road'],
  '996512': ['by rail'],
  '996513': ['pipeline'],
  '996515': ['GTA'],
  '996517': ['by rail'],
  '996518': ['ropeways'],
  '99652': ['vessel'],
  '99654': ['Multimodal'],
  '996601': ['cost of fuel'],
  '996605': ['Time charter'],
  '996742': ['access to a road'],
  '996791': ['GTA'],
  '996811': ['Postal', 'Department of Posts'],
  '996812': ['Courier'],
  '996813': ['Local delivery'],
  '996911': ['distribution of electricity'],
  '996912': ['distribution of electricity'],
  '997112': ['deposits, loans'],
  '997113': ['deposits, loans'],
  '997114': ['right to use any goods'],
  '997132': ['life insurance business provided by an insurer'],
  '997133': ['health insurance business'],
  '997211': ['residential dwelling'],
  '99731': ['renting of goods', 'right to use any goods'],
  '99732': ['renting of goods', 'right to use any goods'],
  '99733': ['Intellectual Property'],
  '998363': ['print media'],
  '998431': ['e-book'],
  '998435': ['e-book'],
  '998555': ['tour operators'],
  '99861': ['cultivation of plants'],
  '998621': ['petroleum crude'],
  '9988': ['job work other than'],
  '99881': ['food products'],
  '99882': ['Textile', 'Tailoring'],
  '998892': ['Chapter 71'],
  '99921': ['educational institution'],
  '99922': ['educational institution'],
  '99923': ['educational institution'],
  '99924': ['educational institution'],
  '99931': ['medical practitioner', 'providing room'],
  '999598': ['housing society'],
  '999615': ['cinematograph'],
  '999616': ['cinematograph'],
  '999617': ['cinematograph'],
  '99964': ['museum'],
  '999691': ['theme parks'],
  '999694': ['casinos'],
  '99972': ['Beauty and'],
}

const CATCH_ALL = /other than \([ivx]+\)|^Other services/
const CATCH_ALL_PRECEDENCE = 0.5
const KEYWORD_STEP = 0.1

/** True for the entry that taxes whatever else falls in its heading. */
function isCatchAll({
  treatment,
  serial,
  item,
  codes,
  description,
}: RateEntry): boolean {
  if (treatment === 'exempt' || codes.length > 1) return false
  return item === null
    ? /^\d+$/.test(serial ?? '')
    : CATCH_ALL.test(description)
}

/** True for an entry written for a whole code of its heading, unlike an exemption for one scheme. */
export function isCommonService(entry: RateEntry): boolean {
  return Object.entries(KEYWORDS_BY_CODE).some(
    ([code, keywords]) =>
      namesCode(entry, code) &&
      keywords.some((keyword) => entry.description.includes(keyword)),
  )
}

/**
 * Returns how far, from 0 to 1, `entry` should lead the list for a service `code`.
 * Every entry names a whole heading, so by word fit alone a narrow exemption
 * would often come before the rate that nearly every supplier pays.
 */
export function getServicePrecedence(entry: RateEntry, code: string): number {
  if (entry.kind !== 'sac' || entry.levy !== 'gst' || !namesCode(entry, code))
    return 0
  const keywords =
    [...listCodePrefixes(code), code]
      .map((prefix) => KEYWORDS_BY_CODE[prefix])
      .findLast(Boolean) ?? []
  const keywordIndex = keywords.findIndex((keyword) =>
    entry.description.includes(keyword),
  )
  if (isCatchAll(entry))
    return CATCH_ALL_PRECEDENCE + (keywordIndex === -1 ? 0 : KEYWORD_STEP)
  return keywordIndex === -1 ? 0 : 1 - keywordIndex * KEYWORD_STEP
}
