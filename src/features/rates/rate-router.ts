import { createRouter } from '#/integrations/trpc/procedures.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createRateRouter(_dependencies: Dependencies) {
  return createRouter({})
}
