import { buildCodePath } from '@kardhara/core/citations/paths.ts'
import { countValues } from '../layout/statistics.ts'
import { resolveBareProvisions } from '../links/bare-provisions.ts'
import { createCitedText, isDocumentCitation } from '../links/cited-text.ts'
import { createLinks, mergeLinks } from '../links/link-list.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'

/** A provision is in dispute when it is cited at least this often, relative to the most cited one. */
const MIN_CITATION_SHARE = 0.12
const FEW_PROVISIONS_COUNT = 3

const CODE_MENTION =
  /\b(?:HSN|SAC|CTH|(?:sub-? ?)?heading|tariff item|service (?:accounting )?code)(?: (?:code|no\.?|number))?[ :.-]{1,3}(\d{4}(?:[ .]?\d\d){0,2})(?![\d/%])/gi

function findCodeLinks(text: string): Array<OutgoingLink> {
  const paths = [...text.matchAll(CODE_MENTION)].map(([, code = '']) =>
    buildCodePath(code),
  )
  // A code that is named once is usually part of a quoted table or an OCR error.
  return [...countValues(paths)]
    .filter(([, count]) => count > 1)
    .map(([path]) => ({ relation: 'related', path }))
}

/** `proceduralPaths` matches the provisions that every case of this forum is filed and decided under. */
export function findCaseLinks(
  path: string,
  text: string,
  proceduralPaths?: RegExp,
): Array<OutgoingLink> {
  const citations = resolveBareProvisions(createCitedText(text))
  const provisionLinks = createLinks(
    'related',
    citations.filter(
      (citation) => !isDocumentCitation(citation) && !citation.isImplied,
    ),
  ).filter((link) => !proceduralPaths?.test(link.path))
  const counts = countValues(provisionLinks.map((link) => link.path))
  const minCount =
    counts.size <= FEW_PROVISIONS_COUNT
      ? 1
      : Math.max(2, Math.max(...counts.values()) * MIN_CITATION_SHARE)
  return mergeLinks(path, [
    ...provisionLinks.map((link): OutgoingLink =>
      (counts.get(link.path) ?? 0) >= minCount
        ? { ...link, relation: 'interprets' }
        : link,
    ),
    ...createLinks(
      'related',
      citations.filter(
        ({ kind }) => kind === 'notification' || kind === 'circular',
      ),
    ),
    ...findCodeLinks(text),
  ])
}
