import { Pagination } from '#/components/ui/pagination.tsx'
import type { ResourceList } from '@kardhara/client/lists/resource-list.ts'

type PagedModel = Pick<
  ResourceList<unknown>,
  'page' | 'hasMore' | 'totalCount' | 'setPage'
>

export function ListPagination({ list }: { list: PagedModel }) {
  return (
    <Pagination
      page={list.page}
      hasNextPage={list.hasMore}
      totalCount={list.totalCount}
      onChange={list.setPage}
    />
  )
}
