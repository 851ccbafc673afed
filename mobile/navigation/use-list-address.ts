import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useState } from 'react'
import type {
  AddressParams,
  ListAddress,
} from '@kardhara/client/state/address-params.ts'

/** Keeps a list's filters in the route's parameters, so that a link from the website opens the same list. */
export function useListAddress(): ListAddress {
  const routeParams = useLocalSearchParams()
  const navigation = useNavigation<{
    setParams: (params: AddressParams) => void
  }>()
  const filters = Object.fromEntries(
    Object.entries(routeParams).map(([name, value]) => [
      name,
      [value].flat()[0] || undefined,
    ]),
  )
  const filterKey = JSON.stringify(filters)
  // The page is local state, because a link to page 40 must not load forty pages.
  const [paging, setPaging] = useState({ filterKey, page: '1' })
  if (paging.filterKey !== filterKey) setPaging({ filterKey, page: '1' })

  return {
    params: { ...filters, page: paging.page },
    setParams: ({ page, ...changes }) =>
      page ? setPaging({ filterKey, page }) : navigation.setParams(changes),
    pagingMode: 'append',
  }
}
