import type { TRPCLink } from '@trpc/client'
import type { AppRouter } from '#/app-router.ts'

/** What the HTTP server hands to the website for rendering one page. */
export interface WebsiteContext {
  /** Calls the API in-process, as a guest. */
  apiLink: TRPCLink<AppRouter>
  nonce: string
  publicUrl: string
}

export interface WebsiteEntry {
  fetch: (
    request: Request,
    options: { context: WebsiteContext },
  ) => Response | Promise<Response>
}
