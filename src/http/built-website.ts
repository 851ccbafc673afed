import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import express from 'express'
import sirv from 'sirv'
import { StartupError } from '#/startup-error.ts'
import type { Website } from './http-app.ts'
import type { WebsiteEntry } from './website-context.ts'

const BUILD_DIRECTORY = fileURLToPath(new URL('../../dist', import.meta.url))
const ONE_YEAR_SECONDS = 365 * 24 * 60 * 60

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
      sirv(join(buildDirectory, 'client/assets'), {
        brotli: true,
        immutable: true,
        maxAge: ONE_YEAR_SECONDS,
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
