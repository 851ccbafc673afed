import { randomUUID } from 'node:crypto'
import helmet from 'helmet'
import type { ServerResponse } from 'node:http'

const noncesByResponse = new WeakMap<ServerResponse, string>()

export function getNonce(response: ServerResponse): string {
  const nonce = noncesByResponse.get(response) ?? randomUUID()
  noncesByResponse.set(response, nonce)
  return nonce
}

export function createSecurityHeaders(publicUrl: string) {
  const isHttps = publicUrl.startsWith('https:')
  return helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: [
          "'self'",
          (_request, response) => `'nonce-${getNonce(response)}'`,
        ],
        // Popovers and toasts position themselves with inline styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  })
}
