import { useEffect } from 'react'

export function ServiceWorkerRegistration() {
  useEffect(() => {
    // Plain-HTTP origins and some private windows have no service workers. The site then works online only.
    if ('serviceWorker' in navigator) {
      navigator.serviceWorker
        .register('/service-worker.js', { type: 'module' })
        .catch(() => undefined)
    }
  }, [])
  return null
}
