import { findCitationSpans } from '@kardhara/core/citations/citation-spans.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import type { CitationContext } from '@kardhara/core/citations/citation.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'

export function getLinkKey(link: OutgoingLink): string {
  return `${link.relation} ${link.path}`
}

/** Sorts `links`, joins duplicates and drops links from `ownPath` to itself. */
function normalizeLinks(
  links: Array<OutgoingLink>,
  ownPath: string,
): Array<OutgoingLink> {
  const linksByKey = new Map<string, OutgoingLink>()
  for (const link of links) {
    if (link.path === ownPath) continue
    const duplicate = linksByKey.get(getLinkKey(link))
    const clauseRefs = [
      ...new Set([
        ...(duplicate?.clauseRefs ?? []),
        ...(link.clauseRefs ?? []),
      ]),
    ]
    linksByKey.set(getLinkKey(link), { ...duplicate, ...link, clauseRefs })
  }
  return [...linksByKey.values()].sort((first, second) =>
    getLinkKey(first) < getLinkKey(second) ? -1 : 1,
  )
}

function annotateCitations(block: Block, context: CitationContext): Block {
  if (block.kind === 'table') return block
  const citations = findCitationSpans(block.text, context)
  return { ...block, citations: citations.length > 0 ? citations : undefined }
}

/** Puts content into the one form in which it is stored and compared. */
export function normalizeContent(content: ResourceContent): ResourceContent {
  const context = {
    statutePath: findStatute(content.path)?.path,
    hasOwnSchedules:
      content.type === 'notification' || content.type === 'rate_entry',
  }
  return {
    ...content,
    blocks: content.blocks.map((block) => annotateCitations(block, context)),
    links: normalizeLinks(content.links, content.path),
  }
}
