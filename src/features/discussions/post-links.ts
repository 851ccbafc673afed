import { findCitationSpans } from '@kardhara/core/citations/citation-spans.ts'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import type {
  Post,
  TextSegment,
} from '@kardhara/core/discussions/discussion.ts'
import type { CitationSpan } from '@kardhara/core/library/blocks.ts'
import type { Database } from '#/db/database.ts'

type StoredPost = Omit<Post, 'segments' | 'createdAt' | 'editedAt'> & {
  createdAt: Date
  editedAt: Date | null
}

const getResourcePath = (span: CitationSpan) => splitAnchor(span.path).path

function splitIntoSegments(
  text: string,
  spans: Array<CitationSpan>,
): Array<TextSegment> {
  const segments: Array<TextSegment> = []
  let offset = 0
  for (const { start, end, path } of spans) {
    segments.push(
      { text: text.slice(offset, start), href: null },
      { text: text.slice(start, end), href: path },
    )
    offset = end
  }
  segments.push({ text: text.slice(offset), href: null })
  return segments.filter((segment) => segment.text !== '')
}

/** Links citations when a post is read, so that the links follow what is published now. */
export async function linkPostCitations(
  database: Database,
  posts: Array<StoredPost>,
): Promise<Array<Post>> {
  // In a GST forum, a bare "section 16" or "rule 42" means the CGST Act or Rules.
  const citingPosts = posts.map((post) => ({
    post,
    spans: findCitationSpans(post.body, { statutePath: '/acts/cgst' }),
  }))
  const citedPaths = new Set(
    citingPosts.flatMap(({ spans }) => spans.map(getResourcePath)),
  )
  const resources = await findSummariesByPaths(database, [...citedPaths])
  const publishedPaths = new Set(resources.map((resource) => resource.path))

  return citingPosts.map(({ post, spans }) => ({
    ...post,
    segments: splitIntoSegments(
      post.body,
      spans.filter((span) => publishedPaths.has(getResourcePath(span))),
    ),
    createdAt: post.createdAt.toISOString(),
    editedAt: post.editedAt?.toISOString() ?? null,
  }))
}
