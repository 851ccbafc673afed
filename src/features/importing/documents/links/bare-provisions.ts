import { findNamedStatutes } from '@kardhara/core/citations/statute-names.ts'
import type { Citation } from '@kardhara/core/citations/citation.ts'
import type { CitedText } from './cited-text.ts'

const OUTSIDE = 'outside'
/** No GST Act other than the CGST Act has a later section. */
const LAST_SHARED_SECTION = 26

/** Such as "section 17". A citation of another law has no path, so the number comes from the text. */
function getProvisionKey(text: string, citation: Citation): string {
  const written = text
    .slice(citation.start, citation.end)
    .replace(/\(\w+\)/g, '')
  const number =
    citation.paths[0]?.split('/').at(-1) ?? /\d+[a-z]{0,2}/i.exec(written)?.[0]
  return `${citation.kind} ${number?.toLowerCase()}`
}

function findCgstOnlyPath({
  kind,
  paths: [path = ''],
}: Citation): string | undefined {
  const number = Number.parseInt(path.split('/').at(-1) ?? '')
  return kind === 'rule' || number > LAST_SHARED_SECTION ? path : undefined
}

/**
 * A text names a provision's Act once and then writes only "section 17". Resolves such a citation where
 * the text gives that number to one statute only, or names no other law and only the CGST Act has it.
 */
export function resolveBareProvisions({
  text,
  citations,
}: CitedText): Array<Citation> {
  const targetsByKey = new Map<string, Set<string>>()
  for (const citation of citations) {
    if (citation.resolution === 'ambiguous') continue
    const key = getProvisionKey(text, citation)
    const targets = targetsByKey.get(key) ?? new Set()
    targetsByKey.set(key, targets.add(citation.paths[0] ?? OUTSIDE))
  }
  const namesOtherLaw = findNamedStatutes(text).some(
    ({ reference }) => reference === OUTSIDE,
  )
  return citations.map((citation) => {
    const isBare =
      citation.resolution === 'ambiguous' &&
      (citation.kind === 'section' || citation.kind === 'rule')
    if (!isBare) return citation
    const defaultPath = namesOtherLaw ? undefined : findCgstOnlyPath(citation)
    const [path = defaultPath, ...otherPaths] =
      targetsByKey.get(getProvisionKey(text, citation)) ?? []
    return path && path !== OUTSIDE && otherPaths.length === 0
      ? { ...citation, resolution: 'matched', paths: [path] }
      : citation
  })
}
