import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import express from 'express'
import { StartupError } from '#/startup-error.ts'
import type { Website } from './http-app.ts'
import type { WebsiteEntry } from './website-context.ts'

const BUILD_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url))

export async function loadBuiltWebsite(
  buildDirectory = BUILD_DIRECTORY,
): Promise<Website> {
  const entryPath = join(buildDirectory, 'server/server.js')
  if (!existsSync(entryPath))
    throw new StartupError(
      'The website is not built. Run `npm run build` first.',
    )
  const entry = (await import(pathToFileURL(entryPath).href)) as {
    default: WebsiteEntry
  }

  const serveAssets = express
    .Router()
    .use(
      '/assets',
      express.static(join(buildDirectory, 'client/assets'), {
        immutable: true,
        maxAge: '1y',
      }),
    )
    .use(
      express.static(join(buildDirectory, 'client'), {
        index: false,
        redirect: false,
      }),
    )
  return { fetch: entry.default.fetch, serveAssets }
}
