import { fileURLToPath } from 'node:url'
import { generateVAPIDKeys } from 'web-push'
import { addPageScript } from './page-scripts.ts'
import type { Website } from '#/http/http-app.ts'

const SCRIPT_TAG =
  '<script src="/dev/push/browser-push-service.js" defer></script>'

export async function bundleBrowserPushService(): Promise<string> {
  const { build } = await import('vite')
  const entry = fileURLToPath(
    new URL('browser-push-service.ts', import.meta.url),
  )
  const [bundle] = [
    await build({
      configFile: false,
      logLevel: 'silent',
      build: {
        write: false,
        lib: { entry, name: 'pushService', formats: ['iife'] },
      },
    }),
  ].flat()
  if (!bundle || !('output' in bundle))
    throw new Error(`Bundling ${entry} gave no output.`)
  return bundle.output[0].code
}

/** Returns `website` with the push service's stand-in loaded in every page. */
export function addPushStandIn(website: Website): Website {
  return addPageScript(website, SCRIPT_TAG)
}

/** The website subscribes only when the server has a VAPID key. */
export function createWebPushEnvironment() {
  const { publicKey, privateKey } = generateVAPIDKeys()
  return {
    WEB_PUSH_PUBLIC_KEY: publicKey,
    WEB_PUSH_PRIVATE_KEY: privateKey,
    WEB_PUSH_SUBJECT: 'mailto:contact@example.org',
  }
}
