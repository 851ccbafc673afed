import {
  createStartHandler,
  defaultStreamHandler,
} from '@tanstack/react-start/server'
import type { WebsiteContext } from '#/http/website-context.ts'

declare module '@tanstack/react-start' {
  interface Register {
    server: { requestContext: WebsiteContext }
  }
}

export default { fetch: createStartHandler(defaultStreamHandler) }
