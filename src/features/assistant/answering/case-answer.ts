import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { measureCoverage } from './coverage.ts'
import { listExcerpts } from './excerpts.ts'
import { createCaveat, createQuotation, referTo } from './statements.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'

const QUOTATION_COUNT = 2
const QUOTATION_LENGTH = 370
/** A decision states its result at the end. Before that it mostly recites the parties and other cases. */
const CONCLUSION_START = 0.7
const HOLDING =
  /\b(?:we,? (?:\w+,? ){0,2}(?:hold|uphold|conclude|declare|rule|confirm|reject|modify|set aside|quash|allow|dismiss|find|are of the)|it is (?:\w+ )?held|(?:is|are|stands?) (?:\w+ )?(?:upheld|set aside|quashed|rejected|dismissed|allowed|modified)|(?:will have|has) to be (?:applied|decided)|is not established)\b/i
const ARGUMENT =
  /\b(?:submitted|contended|argued|submission|contention|learned counsel)\b|\.[”"]$/i
const STATES_LAW =
  /\b(?:section \d|itc|input tax|gst|supply|exempt\w*|classifi\w+)\b/i

function listCaveats({
  displayStatus,
  laterAmendments,
  isMachineRead,
}: ResourceDetail): Array<SourcedStatement> {
  const [amendment] = laterAmendments
  return [
    displayStatus !== 'dated' &&
      createCaveat(`This decision was ${displayStatus} on appeal.`),
    amendment &&
      createCaveat(
        `${formatShortCitation(amendment.provision)} was amended on ${formatDate(amendment.changedOn)}, after this decision.`,
        referTo(amendment.provision.path),
      ),
    isMachineRead && createCaveat('This text was machine-read from a scan.'),
  ].flatMap((caveat) => caveat || [])
}

/** Quotes the conclusion of the case whose title has every one of `partyWords`. A similar case is no answer. */
export function writeCaseAnswer(
  { sources, words }: Evidence,
  partyWords: Array<string>,
): Array<SourcedStatement> {
  const resource = sources
    .map((source) => source.resource)
    .find(({ type, title }) => {
      const stems = tokenizeText(title).map(({ stem }) => stem)
      return (
        type === 'case_law' && partyWords.every((word) => stems.includes(word))
      )
    })
  if (!resource) return []

  const subjectWords = words.filter(
    ({ terms }) => !partyWords.includes(terms[0] ?? ''),
  )
  const excerpts = listExcerpts(resource)
  const quotations = excerpts
    .map((excerpt, index) => ({
      excerpt,
      position: (index + 1) / excerpts.length,
    }))
    .filter(
      ({ excerpt, position }) =>
        position >= CONCLUSION_START &&
        HOLDING.test(excerpt.text) &&
        !ARGUMENT.test(excerpt.text),
    )
    .map((each) => ({
      ...each,
      score:
        4 * each.position +
        Number(STATES_LAW.test(each.excerpt.text)) / 2 +
        measureCoverage(subjectWords, each.excerpt.terms) +
        Math.min(each.excerpt.text.length / QUOTATION_LENGTH, 1) / 2,
    }))
    .sort((left, right) => right.score - left.score)
    .slice(0, QUOTATION_COUNT)
    .sort((left, right) => left.position - right.position)
    .map(({ excerpt }) =>
      createQuotation(resource, excerpt, QUOTATION_LENGTH, {
        words: subjectWords,
        expectedKinds: [],
      }),
    )
  return quotations.length > 0 ? [...quotations, ...listCaveats(resource)] : []
}
