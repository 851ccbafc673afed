import { resolvePath } from './cited-text.ts'
import type { Citation } from '@kardhara/core/citations/citation.ts'
import type {
  LinkRelation,
  OutgoingLink,
} from '@kardhara/core/library/links.ts'

/** A target keeps only the first of these relations that it has. */
const RELATION_PRECEDENCE: ReadonlyArray<LinkRelation> = [
  'rescinds',
  'supersedes',
  'amends',
  'issued_under',
  'interprets',
  'related',
]

/** Links every citation that resolves. See `resolvePath` for `pathPrefixes`. */
export function createLinks(
  relation: LinkRelation,
  citations: Array<Citation>,
  pathPrefixes?: Array<string>,
): Array<OutgoingLink> {
  return citations.flatMap((citation) => {
    const path = resolvePath(citation, pathPrefixes)
    if (!path) return []
    const { clauseRef } = citation
    return [{ relation, path, ...(clauseRef && { clauseRefs: [clauseRef] }) }]
  })
}

/** Returns one link for each target other than `ownPath`, with the union of the cited clauses. */
export function mergeLinks(
  ownPath: string,
  links: Array<OutgoingLink>,
): Array<OutgoingLink> {
  const linksByPath = new Map<string, OutgoingLink>()
  for (const relation of RELATION_PRECEDENCE) {
    for (const link of links) {
      const kept = linksByPath.get(link.path) ?? link
      if (link.relation !== relation || kept.relation !== relation) continue
      const clauseRefs = [
        ...new Set([...(kept.clauseRefs ?? []), ...(link.clauseRefs ?? [])]),
      ]
      linksByPath.set(link.path, {
        ...link,
        ...kept,
        ...(clauseRefs.length > 0 && { clauseRefs }),
      })
    }
  }
  linksByPath.delete(ownPath)
  return [...linksByPath.values()]
}
