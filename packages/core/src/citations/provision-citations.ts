import { STATUTES } from '../library/statutes.ts'
import { OUTSIDE_TARGET } from './citation.ts'
import { matchBefore } from './match-at.ts'
import { buildProvisionPath, buildSchedulePath } from './paths.ts'
import { findProvisionMentions } from './provision-mentions.ts'
import {
  findNamedStatutes,
  readLeadingName,
  readQualifier,
} from './statute-names.ts'
import type { StatutePath } from '../library/statutes.ts'
import type { Citation, CitationContext, CitationTarget } from './citation.ts'
import type { ProvisionMention } from './provision-mentions.ts'
import type { NamedStatute, Qualifier } from './statute-names.ts'

const ACT_PATHS = STATUTES.filter(
  (statute) => statute.provisionType === 'act_section',
).map((statute) => statute.path)

const MAX_CONNECTOR_LENGTH = 90
const CONNECTOR_WORDS =
  /\b(?:and|or|read|with|r\/w|under|the|of|to|in|as|case|may|be|first|second|third|provisos?|explanation|sub|sections?|rules?|clauses?)\b|\(\w{1,4}\)|[\s,&/–-]/gi
const READ_WITH = /read\s{1,3}with|r\/w/i
const GAZETTE_PART = /part\s?[-–]?\s?(?:ii|11)\s?[,—–-]?\s*$/i

function areJoined(
  text: string,
  mention: ProvisionMention,
  next: ProvisionMention,
): boolean {
  return (
    next.start - mention.end <= MAX_CONNECTOR_LENGTH &&
    text.slice(mention.end, next.start).replace(CONNECTOR_WORDS, '') === ''
  )
}

/** In "section 9 and section 11 of the IGST Act", the last qualifier covers the whole chain. */
function readQualifiers(
  text: string,
  mentions: Array<ProvisionMention>,
): Map<ProvisionMention, Qualifier | undefined> {
  const qualifiers = new Map<ProvisionMention, Qualifier | undefined>()
  let next: ProvisionMention | undefined
  for (const mention of [...mentions].reverse()) {
    if (next && areJoined(text, mention, next)) {
      const inherited = qualifiers.get(next)
      const isDoubtful = READ_WITH.test(text.slice(mention.end, next.start))
      qualifiers.set(
        mention,
        inherited && isDoubtful ? { ...inherited, isDoubtful } : inherited,
      )
    } else {
      qualifiers.set(mention, readQualifier(text, mention.end))
    }
    next = mention
  }
  return qualifiers
}

/** The CGST Act and the CGST Rules both give "cgst". */
const getTax = (statutePath: string) => statutePath.split('/').at(-1)

function conflictsWithContext(
  { reference, isDoubtful }: Qualifier,
  { statutePath }: CitationContext,
): boolean {
  if (!isDoubtful || !statutePath || reference === 'outside') return false
  return getTax(reference) !== getTax(statutePath)
}

function buildPath(mention: ProvisionMention, statutePath: StatutePath) {
  return mention.kind === 'schedule'
    ? buildSchedulePath(statutePath, Number(mention.number))
    : buildProvisionPath(statutePath, mention.number)
}

function resolveTarget(
  mention: ProvisionMention,
  statute: StatutePath | 'outside' | undefined,
): CitationTarget {
  if (statute === 'outside') return OUTSIDE_TARGET
  const cgstPath = mention.kind === 'rule' ? '/rules/cgst' : '/acts/cgst'
  if (statute === '/acts/cgst' || statute === '/rules/cgst') {
    return { resolution: 'matched', paths: [buildPath(mention, cgstPath)] }
  }
  if (mention.kind !== 'section') {
    return { resolution: 'ambiguous', paths: [buildPath(mention, cgstPath)] }
  }
  return {
    resolution: statute ? 'matched' : 'ambiguous',
    paths: (statute ? [statute] : ACT_PATHS).map((actPath) =>
      buildPath(mention, actPath),
    ),
  }
}

/** Returns a lookup of the statute that "the said Act" means. Call it with mentions in text order. */
function createAntecedentFinder(text: string) {
  const pending = findNamedStatutes(text).reverse()
  const latest = new Map<boolean, NamedStatute>()
  return (mention: ProvisionMention) => {
    for (
      let named = pending.at(-1);
      named && named.index < mention.start;
      named = pending.at(-1)
    ) {
      pending.pop()
      if (named.isDefined || !latest.get(named.isRules)?.isDefined) {
        latest.set(named.isRules, named)
      }
    }
    return latest.get(mention.kind === 'rule')
  }
}

export function findProvisionCitations(
  text: string,
  context: CitationContext,
): Array<Citation> {
  const mentions = findProvisionMentions(text)
  if (mentions.length === 0) return []
  const qualifiers = readQualifiers(text, mentions)
  const findAntecedent = createAntecedentFinder(text)

  function resolveStatute(mention: ProvisionMention) {
    if (matchBefore(GAZETTE_PART, text, mention.start, 16)) return 'outside'
    const qualifier = qualifiers.get(mention)
    const reference =
      qualifier?.reference ?? readLeadingName(text, mention.start)
    const antecedent = findAntecedent(mention)
    if (reference === 'antecedent') {
      return antecedent?.reference ?? context.statutePath
    }
    if (reference === 'own') {
      return antecedent?.isDefined ? antecedent.reference : context.statutePath
    }
    if (qualifier && conflictsWithContext(qualifier, context)) return undefined
    if (reference) return reference
    return mention.kind === 'schedule' && context.hasOwnSchedules
      ? 'outside'
      : context.statutePath
  }

  // After "section 73 of the Finance Act", a bare "section 73" may mean that one again.
  const lastStatutes = new Map<string, ReturnType<typeof resolveStatute>>()
  function resolveRepeatedStatute(mention: ProvisionMention) {
    const statute = resolveStatute(mention)
    const key = `${mention.kind} ${mention.number}`
    if (qualifiers.get(mention)) lastStatutes.set(key, statute)
    const last = lastStatutes.get(key)
    return last && statute && getTax(last) !== getTax(statute)
      ? undefined
      : statute
  }

  return mentions.map((mention) => ({
    kind: mention.kind,
    start: mention.start,
    end: mention.end,
    qualifiedEnd: qualifiers.get(mention)?.end ?? mention.end,
    clauseRef: mention.clauseRef,
    isImplied: mention.isImplied,
    ...resolveTarget(mention, resolveRepeatedStatute(mention)),
  }))
}
