import {
  APPEARANCE_CHOICES,
  DEFAULT_APPEARANCE,
} from '@kardhara/core/shell/appearance.ts'
import { defineClientService, useAppClient } from '../app-context.ts'
import {
  createObservableStore,
  useStoreState,
} from '../state/observable-store.ts'
import type { Appearance } from '@kardhara/core/shell/appearance.ts'

export const APPEARANCE_KEY = 'kardhara.appearance'

function parseAppearance(stored: Record<string, unknown>): Appearance {
  const { textSize, typeface, theme } = APPEARANCE_CHOICES
  return {
    textSize:
      textSize.find((choice) => choice === stored.textSize) ??
      DEFAULT_APPEARANCE.textSize,
    typeface:
      typeface.find((choice) => choice === stored.typeface) ??
      DEFAULT_APPEARANCE.typeface,
    theme:
      theme.find((choice) => choice === stored.theme) ??
      DEFAULT_APPEARANCE.theme,
  }
}

const getAppearanceService = defineClientService(
  ({ platform: { storage } }) => {
    const store = createObservableStore({
      appearance: DEFAULT_APPEARANCE,
      isLoaded: false,
    })

    void storage
      .getItem(APPEARANCE_KEY)
      .then((json) => parseAppearance(JSON.parse(json ?? '{}')))
      .catch(() => DEFAULT_APPEARANCE)
      .then((appearance) => store.setState({ appearance, isLoaded: true }))

    function updateAppearance(changes: Partial<Appearance>) {
      const appearance = { ...store.getState().appearance, ...changes }
      store.setState({ appearance, isLoaded: true })
      // If storage is full or blocked, the choice still lasts until the app closes.
      storage
        .setItem(APPEARANCE_KEY, JSON.stringify(appearance))
        .catch(() => undefined)
    }

    return { store, updateAppearance }
  },
)

/** The theme, and the size and typeface of the law's text. `isLoaded` is false until storage has been read. */
export function useAppearance() {
  const { store, ...actions } = getAppearanceService(useAppClient())
  return { ...useStoreState(store), ...actions }
}
