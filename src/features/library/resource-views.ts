import {
  formatBlock,
  formatBody,
  getBlockAnchor,
} from '@kardhara/core/library/blocks.ts'
import { pickSummary } from '@kardhara/core/library/pick-summary.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { ProvisionDetail } from '@kardhara/core/library/resource-content.ts'
import type {
  OutlineChapter,
  ResourceDetail,
  StatuteOutline,
} from '@kardhara/core/library/resource-detail.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

const PREVIEW_LENGTH = 480
const PREVIEW_BLOCK_COUNT = 4
const OUTLINE_EXCERPT_LENGTH = 80

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  const wordEnd = text.lastIndexOf(' ', maxLength)
  return `${text.slice(0, wordEnd > 0 ? wordEnd : maxLength)}…`
}

/** The reply of `library.get`: the resource with its text as one string. */
export function buildPlainResource(detail: ResourceDetail) {
  const listCauseIds = (relation: string) =>
    detail.statusCauses
      .filter((cause) => cause.relation === relation)
      .map((cause) => cause.resource.id)
  return {
    ...pickSummary(detail),
    body: formatBody(detail.blocks),
    editionDate: detail.provision?.editionDate ?? null,
    amendedByIds: listCauseIds('amends'),
    supersededById: listCauseIds('supersedes')[0] ?? null,
  }
}

/** The summary, with the opening words of the clause at `anchor` or of the whole text. */
export function buildPreview(detail: ResourceDetail, anchor: string | null) {
  const start = Math.max(
    0,
    detail.blocks.findIndex(
      (block, index) => getBlockAnchor(block, index) === anchor,
    ),
  )
  const blocks = detail.blocks
    .slice(start, start + PREVIEW_BLOCK_COUNT)
    .filter((block) => block.kind !== 'table')
  return {
    ...pickSummary(detail),
    excerpt: truncateText(blocks.map(formatBlock).join(' '), PREVIEW_LENGTH),
  }
}

function listTopClauses(blocks: Array<Block>) {
  return blocks.flatMap((block, index) =>
    block.kind === 'clause' &&
    block.label &&
    /^\([^()]+\)$/.test(block.clauseRef ?? '')
      ? [
          {
            anchor: getBlockAnchor(block, index),
            label: block.label,
            excerpt: truncateText(block.text, OUTLINE_EXCERPT_LENGTH),
            depth: block.depth ?? 0,
          },
        ]
      : [],
  )
}

/** Groups provisions, given in statute order, into chapters. */
export function buildOutline(
  rows: Array<
    ResourceSummary & {
      provision: ProvisionDetail | null
      blocks: Array<Block>
    }
  >,
): StatuteOutline {
  const chapters: Array<OutlineChapter> = []
  for (const { provision, blocks, ...summary } of rows) {
    const label = provision?.chapterLabel ?? ''
    if (chapters.at(-1)?.label !== label)
      chapters.push({
        label,
        title: provision?.chapterTitle ?? '',
        provisions: [],
      })
    const candidates = listTopClauses(blocks)
    const clauses = candidates
      .filter(({ depth }) => depth === candidates[0]?.depth)
      .map(({ depth: _depth, ...clause }) => clause)
    chapters.at(-1)?.provisions.push({ ...summary, clauses })
  }
  // The statute as a whole is only as current as its least current provision.
  const editionDate =
    rows.flatMap((row) => row.provision?.editionDate ?? []).sort()[0] ?? null
  return { editionDate, chapters }
}
