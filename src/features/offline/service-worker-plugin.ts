import { randomUUID } from 'node:crypto'
import { fileURLToPath } from 'node:url'
import { build, normalizePath } from 'vite'
import type { Plugin } from 'vite'

const WORKER_FILE_NAME = 'service-worker.js'
const WORKER_SOURCE_PATH = normalizePath(
  fileURLToPath(new URL('service-worker.ts', import.meta.url)),
)
const UNHASHED_URLS = ['/app-shell', '/favicon.svg', '/manifest.webmanifest']
// The rupee sign is in the Latin Extended subset.
const PRECACHED_FILE_PATTERN = /\.(?:js|css)$|-latin-.*\.woff2$/

/** Resolves the worker's URL to its source, with `builtFileNames` as the files to precache. */
function createEntryPlugin(builtFileNames: Array<string>): Plugin {
  const revision = randomUUID()
  const entries = [
    ...UNHASHED_URLS.map((url) => ({ url, revision })),
    ...builtFileNames
      .filter((name) => PRECACHED_FILE_PATTERN.test(name))
      .map((name) => ({ url: `/${name}`, revision: null })),
  ]
  return {
    name: 'service-worker',
    resolveId: (id) =>
      id === `/${WORKER_FILE_NAME}` ? WORKER_SOURCE_PATH : null,
    transform: (code, id) =>
      id === WORKER_SOURCE_PATH
        ? `const PRECACHE_ENTRIES = ${JSON.stringify(entries)};${code}`
        : null,
  }
}

/** Serves the service worker at the site's root, and bundles it after the client build that it precaches. */
export function createServiceWorkerPlugin(): Plugin {
  return {
    ...createEntryPlugin([]),
    applyToEnvironment: ({ name }) => name === 'client',
    async writeBundle({ dir }, bundle) {
      await build({
        configFile: false,
        publicDir: false,
        logLevel: 'warn',
        plugins: [createEntryPlugin(Object.keys(bundle))],
        build: {
          outDir: dir,
          emptyOutDir: false,
          rolldownOptions: {
            input: WORKER_SOURCE_PATH,
            output: { format: 'iife', entryFileNames: WORKER_FILE_NAME },
          },
        },
      })
    },
  }
}
