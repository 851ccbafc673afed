import { formatBlock } from '@kardhara/core/library/blocks.ts'
import { useQuery } from '@tanstack/react-query'
import { useTRPC } from '../api/trpc.ts'
import { useScreenState } from '../state/screen-state.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

const MAX_PARAGRAPH_COUNT = 12

function selectAnswer({ blocks, laterAmendments }: ResourceDetail) {
  const firstTableIndex = blocks.findIndex((block) => block.kind === 'table')
  const shownBlocks = (
    firstTableIndex < 0 ? blocks : blocks.slice(0, firstTableIndex)
  ).slice(0, MAX_PARAGRAPH_COUNT)
  return {
    paragraphs: shownBlocks.map(formatBlock),
    isPartial: shownBlocks.length < blocks.length,
    isOutdated: laterAmendments.length > 0,
  }
}

/** The answer that an FAQ row shows when it is expanded. */
export function useFaqAnswer(path: string) {
  const query = useQuery(
    useTRPC().library.read.queryOptions({ path }, { select: selectAnswer }),
  )
  return useScreenState(query)
}
