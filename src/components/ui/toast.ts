import type { ExternalToast } from 'sonner'

/** Shows a toast. Sonner is loaded on first use, to keep it out of the entry chunk. */
export function showToast(message: string, options?: ExternalToast): void {
  void import('./toaster.tsx').then(({ toast }) => toast(message, options))
}
