import { useQueryParams } from '#/components/data/query-params.ts'
import type { ListAddress } from '@kardhara/client/state/address-params.ts'

/** Turning a page adds a history entry. So does any other change when `recordsEachChange` is true. */
export function useListAddress({
  recordsEachChange = false,
} = {}): ListAddress {
  const [params, setParams] = useQueryParams()
  return {
    params,
    pagingMode: 'replace',
    setParams(changes) {
      const isNavigation = recordsEachChange || changes.page !== undefined
      setParams(changes, { replace: !isNavigation, resetScroll: isNavigation })
    },
  }
}
