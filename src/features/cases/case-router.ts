import { createRouter } from '#/integrations/trpc/procedures.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createCaseRouter(_dependencies: Dependencies) {
  return createRouter({})
}
