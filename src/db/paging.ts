import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import type { Page } from '@kardhara/core/library/resource.ts'

export function getPageOffset(page: number): number {
  return (page - 1) * PAGE_SIZE
}

export function buildPage<TItem>(
  items: Array<TItem>,
  totalCount: number,
  page: number,
): Page<TItem> {
  return {
    items,
    totalCount,
    nextPage: page * PAGE_SIZE < totalCount ? page + 1 : null,
  }
}
