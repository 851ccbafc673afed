import {
  buildCorrigendumPath,
  createTextDigest,
  formatCorrigendumNumber,
  formatIdentity,
  parseNotificationPath,
} from './document-paths.ts'
import { isDocumentCitation, resolvePath } from './links/cited-text.ts'
import { findGazettedPaths } from './links/gazette-numbers.ts'
import { readIssuer, readMastheadDate } from './masthead.ts'
import {
  UNKNOWN_TARGET,
  UNREADABLE_DATE,
  createReview,
} from './review-reasons.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { DocumentText } from './instrument-text.ts'

/** The corrected document is named before the first correction, which may cite others. */
function findTargetPath({ body }: DocumentText): string | undefined {
  const openingLength =
    /\b(?:at|on|in) page|[“"]/.exec(body.text)?.index ?? body.text.length
  const citation = body.citations.find(isDocumentCitation)
  const citedPath =
    citation && citation.start < openingLength
      ? resolvePath(citation)
      : undefined
  return citedPath ?? findGazettedPaths(body.text.slice(0, openingLength))[0]
}

/** Reads a corrigendum to a notification or gazetted order. It has no number of its own. */
export function readCorrigendum(
  text: DocumentText,
): ImportedResource | undefined {
  if (!/^\W?corrigend(?:um|a)\b/im.test(text.masthead)) return undefined
  const targetPath = findTargetPath(text)
  const target = targetPath ? parseNotificationPath(targetPath) : undefined
  const issuedOn = readMastheadDate(text.masthead)
  return {
    path:
      targetPath && issuedOn
        ? buildCorrigendumPath(targetPath, issuedOn)
        : `/notifications/corrigenda/${createTextDigest(text.body.text)}`,
    type: targetPath?.startsWith('/orders/') ? 'order' : 'notification',
    number: target ? formatCorrigendumNumber(formatIdentity(target)) : null,
    title: target
      ? `Corrigendum to Notification ${formatIdentity(target)}`
      : 'Corrigendum',
    blocks: text.blocks,
    issuedOn: issuedOn ?? null,
    issuer: readIssuer(text.masthead),
    links: targetPath ? [{ relation: 'amends', path: targetPath }] : [],
    amendmentNotes: [],
    series: target?.series,
    sortOrder: target?.number,
    isMachineRead: text.isMachineRead,
    review: createReview({
      blocking: [!targetPath && UNKNOWN_TARGET, !issuedOn && UNREADABLE_DATE],
    }),
  }
}
