import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import {
  getCitationsInRange,
  getTextBefore,
  isHistoryCitation,
  resolvePath,
} from './cited-text.ts'
import { hasLimitingWords, isPartOfTarget } from './partial-changes.ts'
import type { Citation } from '@kardhara/core/citations/citation.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { CitedText, TextRange } from './cited-text.ts'

type StatusRelation = 'amends' | 'supersedes' | 'rescinds'

/** Only the present tense acts. "Was withdrawn" reports what another document did. */
const PASSIVE_VERB =
  /\b(?:is|are|stands?|shall (?:be|stand)|may be) (?:(?:hereby|being|accordingly|also|now|thus|partially|partly|suitably|treated as),? ){0,3}(withdrawn|rescinded|super[sc]eded|modified|amended|revised|substituted|replaced|deleted|omitted|read as)/gi
const ACTIVE_VERB =
  /\b(?:hereby,? (?:partially )?(withdraws?|rescinds?|super[sc]edes?|amends?|modifies)|this circular (super[sc]edes|replaces)|decided to (withdraw|rescind)|in (?:partial )?(super[sc]ession|modification) of)\b/gi
const SUBJECT_VERB =
  /^(withdrawal|rescinding|rescission|amendments?|modifications?|addendum)\b/i
const ANAPHOR =
  /\b(?:the|said|above|aforesaid|aforementioned|original) circular\b(?! ?no)/i
const OTHER_CLAUSE =
  /\b(?:that|where|if|when|clarifie[sd]|shall|should|may|hereby|stands?|is|are)\b|, (?:the|an?|such|any|all) (?!same|following|said circular|[Cc]ircular)/
const RELATIVE_CLAUSE = /, which .*, (?:also )?$/
const ASIDE_OPENING =
  /(?:in (?:view|terms|(?:the )?light) of|as (?:per|in)|according to|pursuant to) (?:the )?$/i
const REQUEST_OR_DOUBT = /\b(?:whether|if|requested|represented|suggested)\b/i
const SENTENCE_END =
  /\n|\|(?= )|(?<!\b(?:[Nn]os?|S[lr]|[Dd]t|viz|Rs|[A-Za-z]))\.(?= [A-Z])/g
/** The Board can withdraw its own orders, but not the Government's Removal of Difficulties orders. */
const BOARD_ORDERS_PATH = '/orders/central-tax'
const MAX_LIST_LENGTH = 3000
const MAX_ANTECEDENT_DISTANCE = 6000
/** A longer run without a full stop is a table or damaged text. */
const MAX_SENTENCE_LENGTH = 3000
const MAX_DATE_OFFSET = 32

function getRelation(verb: string): StatusRelation {
  if (/^(?:withdraw|resci)/i.test(verb)) return 'rescinds'
  return /^(?:super|replaces)/i.test(verb) ? 'supersedes' : 'amends'
}

function splitSentences(text: string): Array<TextRange> {
  const ends = [...text.matchAll(SENTENCE_END)].map((match) => match.index)
  return [...ends, text.length].map((end, index) => ({
    start: (ends[index - 1] ?? -1) + 1,
    end,
  }))
}

/** A circular cannot change a notification, so only circulars and orders are targets. */
function findTargets(cited: CitedText, range: TextRange): Array<Citation> {
  return getCitationsInRange(cited, range).filter(
    (citation) =>
      (citation.kind === 'circular' || citation.kind === 'order') &&
      !isHistoryCitation(cited.text, citation),
  )
}

/** Finds the documents that `range` names, lists below ("the following circulars") or refers back to. */
function resolveTargets(cited: CitedText, range: TextRange): Array<Citation> {
  const named = findTargets(cited, range)
  if (named.length > 0) return named
  const text = cited.text.slice(range.start, range.end)
  if (
    /(?:following|below[ -](?:mentioned|listed)) circulars|circulars (?:listed|mentioned) (?:below|in the table)/i.test(
      text,
    )
  ) {
    const tail = cited.text.slice(range.end, range.end + MAX_LIST_LENGTH)
    const listLength = /\n\n\d+\. (?!Circular)/.exec(tail)?.index ?? tail.length
    return findTargets(cited, { start: range.end, end: range.end + listLength })
  }
  const anaphor = ANAPHOR.exec(text)
  const antecedent = findTargets(cited, {
    start: range.start - MAX_ANTECEDENT_DISTANCE,
    end: range.start,
  }).at(-1)
  return anaphor && antecedent
    ? [{ ...antecedent, start: range.start + anaphor.index }]
    : []
}

function findEffectiveDate(
  cited: CitedText,
  sentenceText: string,
  target: Citation,
) {
  if (/ab[ -]+initio/i.test(sentenceText)) {
    return parseDate(cited.text.slice(target.end, target.end + MAX_DATE_OFFSET))
  }
  const phrase =
    /(?:withdrawn|rescinded|super[sc]eded),? (?:w\.?e\.?f|with effect from)(.{0,40})/i.exec(
      sentenceText,
    )
  return parseDate(phrase?.[1] ?? '')
}

/** False in "Circular X clarifies that parts are replaced", where the verb acts on something else. */
function isGovernedByVerb(
  text: string,
  target: Citation,
  verb: TextRange,
): boolean {
  const gap =
    target.start < verb.start
      ? text.slice(target.start, verb.start)
      : text.slice(verb.end, target.start)
  return (
    !OTHER_CLAUSE.test(gap.replace(RELATIVE_CLAUSE, '')) &&
    !ASIDE_OPENING.test(getTextBefore(text, target.start, 40))
  )
}

function findSentenceLinks(
  cited: CitedText,
  sentence: TextRange,
  seriesPath: string,
): Array<OutgoingLink> {
  const text = cited.text.slice(sentence.start, sentence.end)
  const verbs = [
    ...[...text.matchAll(PASSIVE_VERB)].map((match) => ({
      match,
      range: { ...sentence, end: sentence.start + match.index },
    })),
    ...[...text.matchAll(ACTIVE_VERB)].map((match) => ({
      match,
      range: { ...sentence, start: sentence.start + match.index },
    })),
  ].filter(({ match }) => !REQUEST_OR_DOUBT.test(text.slice(0, match.index)))
  return verbs.flatMap(({ match, range }) =>
    resolveTargets(cited, range).flatMap((target): Array<OutgoingLink> => {
      const path = resolvePath(target, [seriesPath, BOARD_ORDERS_PATH])
      const verbStart = sentence.start + match.index
      const verb = { start: verbStart, end: verbStart + match[0].length }
      if (!path || !isGovernedByVerb(cited.text, target, verb)) return []
      const isPartial =
        hasLimitingWords(text) || isPartOfTarget(cited.text, target)
      const relation = isPartial
        ? 'amends'
        : getRelation(match.slice(1).join(''))
      const effectiveFrom = findEffectiveDate(cited, text, target)
      return [{ relation, path, ...(effectiveFrom && { effectiveFrom }) }]
    }),
  )
}

/**
 * Finds the circulars and orders that a circular withdraws, supersedes or modifies.
 * The subject counts only for a target that the body does not act on.
 */
export function findCircularChanges(
  subject: CitedText,
  body: CitedText,
  seriesPath: string,
): Array<OutgoingLink> {
  const bodyLinks = splitSentences(body.text)
    .filter(({ start, end }) => end - start <= MAX_SENTENCE_LENGTH)
    .flatMap((sentence) => findSentenceLinks(body, sentence, seriesPath))
  const verb = SUBJECT_VERB.exec(subject.text)?.[1]
  if (!verb) return bodyLinks
  const subjectLinks = findTargets(subject, {
    start: 0,
    end: subject.text.length,
  }).flatMap((target): Array<OutgoingLink> => {
    const path = resolvePath(target, [seriesPath, BOARD_ORDERS_PATH])
    if (!path || bodyLinks.some((link) => link.path === path)) return []
    const isDirectObject = /^\w+ of (?:the )?$/.test(
      subject.text.slice(0, target.start),
    )
    return [{ relation: isDirectObject ? getRelation(verb) : 'amends', path }]
  })
  return [...bodyLinks, ...subjectLinks]
}
