import { onTestFinished } from 'vitest'
import { createHttpApp } from '#/http/http-app.ts'
import { blankWebsite } from '../stand-ins/blank-website.ts'
import { createTestBackend } from './test-backend.ts'
import { startTestServer } from './test-server.ts'
import type { TestBackendOptions } from './test-backend.ts'

/** Serves a test backend over HTTP until the test ends. */
export async function startTestHttpApp(options?: TestBackendOptions) {
  const backend = await createTestBackend(options)
  const { url, stop } = await startTestServer(
    createHttpApp(backend, blankWebsite),
  )
  onTestFinished(stop)
  return {
    backend,
    url,
    sendQuery: (
      name: string,
      input: unknown = {},
      headers: Record<string, string> = {},
    ) =>
      fetch(
        `${url}/api/trpc/${name}?input=${encodeURIComponent(JSON.stringify(input))}`,
        { headers },
      ),
  }
}
