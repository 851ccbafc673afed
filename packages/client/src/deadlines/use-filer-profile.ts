import { FILER_TYPES } from '@kardhara/core/deadlines/deadline.ts'
import { STATES } from '@kardhara/core/deadlines/states.ts'
import { defineClientService, useAppClient } from '../app-context.ts'
import {
  createObservableStore,
  useStoreState,
} from '../state/observable-store.ts'
import type { FilerProfile } from '@kardhara/core/deadlines/deadline.ts'

const PROFILE_KEY = 'kardhara.filer-profile'
const EVERYONE: FilerProfile = { filerType: null, state: null }

function parseProfile(stored: Record<string, unknown>): FilerProfile {
  return {
    filerType: FILER_TYPES.find((each) => each === stored.filerType) ?? null,
    state: STATES.find((each) => each === stored.state) ?? null,
  }
}

const getProfileService = defineClientService(({ platform: { storage } }) => {
  const store = createObservableStore(EVERYONE)
  void storage
    .getItem(PROFILE_KEY)
    .then((json) => parseProfile(JSON.parse(json ?? '{}')))
    .then(store.setState, () => undefined)

  function updateProfile(changes: Partial<FilerProfile>) {
    store.setState({ ...store.getState(), ...changes })
    // If storage is full or blocked, the choice still lasts until the app closes.
    storage
      .setItem(PROFILE_KEY, JSON.stringify(store.getState()))
      .catch(() => undefined)
  }

  return { store, updateProfile }
})

/** How the reader files. It is kept on the device, and narrows both Deadlines and Home. */
export function useFilerProfile() {
  const { store, updateProfile } = getProfileService(useAppClient())
  return { profile: useStoreState(store), updateProfile }
}
