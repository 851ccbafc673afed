import { useSyncExternalStore } from 'react'

export interface ObservableStore<TState> {
  initialState: TState
  getState: () => TState
  setState: (state: TState) => void
  subscribe: (listener: () => void) => () => void
}

export function createObservableStore<TState>(
  initialState: TState,
): ObservableStore<TState> {
  let currentState = initialState
  const listeners = new Set<() => void>()
  return {
    initialState,
    getState: () => currentState,
    setState(state) {
      currentState = state
      listeners.forEach((listener) => listener())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** Server rendering and hydration see the initial state. */
export function useStoreState<TState>(store: ObservableStore<TState>): TState {
  return useSyncExternalStore(
    store.subscribe,
    store.getState,
    () => store.initialState,
  )
}
