import { findClauseBlockIndex } from '@kardhara/core/library/find-clause.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { findClausePhrases, measurePhraseFit } from './clause-topics.ts'
import { measureCoverage } from './coverage.ts'
import { listExcerpts } from './excerpts.ts'
import { findFigures, readExpectedKinds } from './figures.ts'
import type {
  Evidence,
  EvidenceSource,
  QuestionWord,
} from '@kardhara/core/assistant/evidence.ts'
import type { Excerpt } from './excerpts.ts'

const YEAR = /(?<!Act,? |Rules,? |Code,? |of |\/ ?)\b20[123]\d\b/g
const DEFINITION_QUESTION =
  /^(?:define|(?:what|who) (?:is|are|counts as)(?: meant by)?|(?:meaning|definition) of|what does) (?:the (?:meaning|definition) of )?(?:an? |the )?["“']?([\w -]{3,50}?)["”']?(?: mean)?(?: (?:under|in) (?:the )?\w*gst(?: act| law)?)?\W*$/i
export const CONCLUSION =
  /\b(?:it is (?:\w+ )?clarified|therefore|accordingly|hence|thus)\b/i
const DEFINED_TERM = /^["“]([^"”]+)["”]/
/** These Acts largely repeat the CGST Act, and answer only a question about their own field. */
const MINOR_ACTS = [
  ['/acts/utgst/', /\but(?:gst)?\b|union territor/i],
  ['/acts/compensation/', /compensat|\bcess/i],
] as const

const toTermSet = (text: string) => new Set(extractTerms(text))

function isWithin(
  anchor: string,
  outerAnchor: string | null | undefined,
): boolean {
  return !outerAnchor || `${anchor}-`.startsWith(`${outerAnchor}-`)
}

/** Weighs each word by how few of one resource's excerpts hold it, which tells its clauses apart. */
function weighLocally(
  words: Array<QuestionWord>,
  excerpts: Array<Excerpt>,
): Array<QuestionWord> {
  return words.map((word) => {
    const count = excerpts.filter(({ terms }) =>
      word.terms.some((term) => terms.has(term)),
    ).length
    return {
      ...word,
      idf:
        word.idf * (count === 0 ? 0.2 : Math.log(1 + excerpts.length / count)),
    }
  })
}

/** Tests for a transitional clause about years that the question does not name. */
function isForOtherYear(text: string, question: string): boolean {
  const years = text.match(YEAR) ?? []
  return (
    years.length > 0 &&
    !/onwards|with effect from/.test(text) &&
    !years.some((year) => question.includes(year))
  )
}

/** Measures each excerpt of `source` against the question. Every feature runs from 0 to 1. */
export function describeExcerpts(
  { question, words }: Evidence,
  source: EvidenceSource,
) {
  const { resource, citation } = source
  const { path, number, title, provision, blocks } = resource
  const excerpts = listExcerpts(resource)
  const expectedKinds = readExpectedKinds(question)
  const askedKeys = findFigures(question).map(({ key }) => key)
  const localWords = weighLocally(words, excerpts)
  const titleTerms = toTermSet(provision ? `${number} ${title}` : title)
  const topics = source.topics.flatMap(({ anchor, phrases }) =>
    phrases.map((phrase) => ({
      anchor,
      terms: toTermSet(phrase),
      fit: measurePhraseFit(words, phrase),
    })),
  )
  const citedBlock = citation?.anchor
    ? blocks[findClauseBlockIndex(blocks, citation.anchor)]
    : undefined
  const askedTerm = DEFINITION_QUESTION.exec(question)?.[1]?.toLowerCase() ?? ''
  const sourceFeatures = {
    relevance: source.relevance,
    titleFit: measurePhraseFit(words, title),
    isProvision: Number(provision !== null),
    isTopDocument: Number(!provision && source.relevance > 0.95),
    isMinorAct: Number(
      MINOR_ACTS.some(
        ([prefix, name]) => path.startsWith(prefix) && !name.test(question),
      ),
    ),
  }

  return excerpts.map((excerpt) => {
    const { terms, anchor, blockIndex, text } = excerpt
    const answers = excerpt.figures.filter(
      ({ kind, key, start }) =>
        start > excerpt.opening.length &&
        expectedKinds.includes(kind) &&
        !askedKeys.includes(key),
    )
    const ownTopics = topics.filter((topic) => isWithin(anchor, topic.anchor))
    const clausePhrases = findClausePhrases(path, anchor)
    const contextTerms = [
      terms,
      excerpt.backgroundTerms,
      titleTerms,
      ...ownTopics.map((topic) => topic.terms),
      ...clausePhrases.map(toTermSet),
    ]
    const passageRank = source.passages.findIndex(
      ({ blockStart, blockEnd }) =>
        blockStart <= blockIndex && blockIndex < blockEnd,
    )
    // A resource's topic speaks for the clause whose words it shares.
    const topicFits = ownTopics.map(
      (topic) =>
        topic.fit *
        Math.sqrt(
          [...topic.terms].filter((term) => terms.has(term)).length /
            (topic.terms.size || 1),
        ),
    )

    const features = {
      ...sourceFeatures,
      inMatchedPassage: passageRank < 0 ? 0 : 1 / (passageRank + 1),
      contextCoverage: measureCoverage(words, ...contextTerms),
      distinctiveCoverage: measureCoverage(localWords, terms),
      topicFit: Math.max(0, ...topicFits),
      clauseTopicFit: Math.max(
        0,
        ...clausePhrases.map((phrase) => measurePhraseFit(words, phrase) ** 2),
      ),
      hasExpectedFigure: Number(answers.length > 0),
      isCited: Number(
        citation !== null && isWithin(anchor, citedBlock?.anchor),
      ),
      definesSubject: Number(
        DEFINED_TERM.exec(text)?.[1]?.toLowerCase() === askedTerm,
      ),
      isConclusion: Number(!provision && CONCLUSION.test(text)),
      isException: Number(/proviso|explanation|illustration/.test(anchor)),
      isForOtherYear: Number(isForOtherYear(text, question)),
      length: Math.min(1, (excerpt.opening.length + text.length) / 2000),
    }
    return { source, excerpt, answers, features }
  })
}

export type DescribedExcerpt = ReturnType<typeof describeExcerpts>[number]
