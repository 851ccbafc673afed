import { createSlug } from '@kardhara/core/format/slug.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { createTextDigest } from './document-paths.ts'
import { buildBlocks } from './layout/block-builder.ts'
import { createCitedText } from './links/cited-text.ts'
import { createLinks, mergeLinks } from './links/link-list.ts'
import { readPressReleaseText } from './press-release-text.ts'
import { UNREADABLE_DATE, createReview } from './review-reasons.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { DocumentLayout } from './layout/document-layout.ts'

const SLUG_WORD_COUNT = 12

export function readNews(layout: DocumentLayout): ImportedResource | undefined {
  const release = readPressReleaseText(layout.parts)
  if (!release?.title) return undefined
  const blocks = buildBlocks(release.parts)
  const body = createCitedText(formatBody(blocks))
  const slug = createSlug(release.title, SLUG_WORD_COUNT)
  const path = `/news/${release.issuedOn ?? createTextDigest(body.text)}/${slug}`
  return {
    path,
    type: 'news',
    number: null,
    title: release.title,
    blocks,
    issuedOn: release.issuedOn ?? null,
    issuer: release.issuer,
    links: mergeLinks(path, createLinks('related', body.citations)),
    amendmentNotes: [],
    isMachineRead: layout.isMachineRead,
    review: createReview({ blocking: [!release.issuedOn && UNREADABLE_DATE] }),
  }
}
