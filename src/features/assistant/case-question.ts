import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'

const FORUM = String.raw`(?:court|hc|sc|aa?ar|tribunal|gstat|authority|bench)`
const DECIDED = String.raw`(?:h[oe]ld|decided?|rul(?:ed?|ing)|sa(?:y|id)|f[io]u?nd|conclud\w+|judge?ment|verdict|decision|outcome)`
const NAME = String.raw`((?:[\w&.'/()-]+ ){0,7}?[\w&.'/()-]+)`
const NAME_END = String.raw`(?= (?:about|on|regarding|case|matter|vs?\.?|versus|for|say|hold)\b|[?,]|\.?$)`

const PARTY_PATTERNS = [
  new RegExp(
    String.raw`\b(?:${FORUM} ${DECIDED}|(?:was|were) (?:held|decided|ruled)|(?<!advance )(?:ruling|judge?ment|verdict)|the advance ruling|ratio|outcome) (?:in|of) (?:the )?(?:(?:case|matter) of )?(?:re )?${NAME}${NAME_END}`,
    'i',
  ),
  /((?:[A-Z][\w&.'/-]*[a-z.] ){1,6})(?:vs?\.?|[Vv]ersus|Vs\.?) (?:[Tt]he )?(?:Union|State of|UOI|CC|[\w. ]{0,20}(?:Commissioner|Officer|Superintendent|Director|Ltd|Limited))/,
  /(?<=\w )((?:[A-Z][\w&.'/-]* ){1,5})(?:case|ruling|judge?ment|decision|verdict)\b(?<!(?:GST|Court|AAR|Tribunal|Advance|ITC|SCN) \w+)/,
  new RegExp(
    String.raw`^(?=.*\b${DECIDED}\b).*?\b(?:in|of|for|about) ((?:[A-Z][\w&.'/-]* ){1,5})(?:Pvt|Private|Ltd|Limited|LLP)\b`,
  ),
]
const COMPANY_WORDS: ReadonlySet<string> = new Set(
  'm s ms the re pvt private ltd limited llp co company and'.split(' '),
)
const GENERIC_START =
  /^(?:an?|my|our|such|which|what|how|favour|writing|time|case|aa?ar|tribunal|gstat|(?:high|supreme) court|(?:appellate )?authority|advance)\b/i

/** Returns the words of the party that `question` names a case by, or none if it names no case. */
export function readPartyWords(question: string): Array<string> {
  const name = PARTY_PATTERNS.map(
    (pattern) => pattern.exec(question)?.[1],
  ).find((each) => each && !GENERIC_START.test(each))
  return tokenizeText((name ?? '').replace(/^(?:Summari[sz]e|Explain|In) /, ''))
    .filter(({ word }) => !COMPANY_WORDS.has(word))
    .map(({ stem }) => stem)
}
