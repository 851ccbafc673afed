import { useRef } from 'react'

/**
 * Returns Radix handlers that give focus back to the element that opened an overlay.
 * Radix does this only for its own Trigger, which a controlled or lazy overlay lacks.
 */
export function useFocusReturn() {
  const openerRef = useRef<Element | null>(null)

  return {
    onOpenAutoFocus: () => {
      openerRef.current = document.activeElement
    },
    onCloseAutoFocus: (event: Event) => {
      event.preventDefault()
      const isFocusLost = document.activeElement === document.body
      if (isFocusLost && openerRef.current instanceof HTMLElement) {
        openerRef.current.focus({ preventScroll: true })
      }
    },
  }
}
