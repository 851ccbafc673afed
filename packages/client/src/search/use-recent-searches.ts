import { defineClientService, useAppClient } from '../app-context.ts'
import {
  createObservableStore,
  useStoreState,
} from '../state/observable-store.ts'
import { parseStoredList } from '../state/stored-json.ts'

const STORAGE_KEY = 'kardhara.recent-searches'
const MAX_RECENT_COUNT = 6

// If storage is full or blocked, the list still lasts until the app closes.
const getRecentSearchService = defineClientService(
  ({ platform: { storage } }) => {
    const store = createObservableStore<Array<string>>([])
    const loaded = storage
      .getItem(STORAGE_KEY)
      .catch(() => null)
      .then((text) =>
        store.setState(
          parseStoredList<string>(text, (item) => typeof item === 'string'),
        ),
      )

    async function updateSearches(
      update: (searches: Array<string>) => Array<string>,
    ) {
      await loaded
      store.setState(update(store.getState()).slice(0, MAX_RECENT_COUNT))
      await storage
        .setItem(STORAGE_KEY, JSON.stringify(store.getState()))
        .catch(() => undefined)
    }

    return {
      store,
      addRecentSearch: (query: string) =>
        void updateSearches((searches) => [
          query,
          ...searches.filter(
            (other) => other.toLowerCase() !== query.toLowerCase(),
          ),
        ]),
      clearRecentSearches: () => void updateSearches(() => []),
    }
  },
)

/** The latest searches on this device, newest first. They are never sent to the server. */
export function useRecentSearches() {
  const { store, ...actions } = getRecentSearchService(useAppClient())
  return { recentSearches: useStoreState(store), ...actions }
}
