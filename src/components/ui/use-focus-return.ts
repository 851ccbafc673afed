import { useState } from 'react'

/**
 * Returns Radix's `onCloseAutoFocus` handler that gives focus back to the element that had it on mount.
 * Radix does this only for its own Trigger, which a controlled or lazy overlay lacks.
 */
export function useFocusReturn() {
  const [opener] = useState(() => document.activeElement)

  return (event: Event) => {
    event.preventDefault()
    const isFocusLost = document.activeElement === document.body
    if (isFocusLost && opener instanceof HTMLElement)
      opener.focus({ preventScroll: true })
  }
}
