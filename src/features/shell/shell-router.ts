import {
  createRouter,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createShellRouter({ settings }: Dependencies) {
  return createRouter({
    info: publicProcedure.query(() => ({
      notice: settings.SITE_NOTICE ?? null,
      publicUrl: settings.PUBLIC_URL,
      publisher: {
        name: settings.PUBLISHER_NAME,
        email: settings.PUBLISHER_EMAIL ?? null,
        address: settings.PUBLISHER_ADDRESS ?? null,
      },
    })),
  })
}
