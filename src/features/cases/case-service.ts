import { listResources } from '#/features/library/list-service.ts'
import { findCaseDetailsByIds } from './case-store.ts'
import type { caseListInput } from '@kardhara/core/library/library-inputs.ts'
import type { z } from 'zod'
import type { Dependencies } from '#/dependencies.ts'

export async function listCases(
  dependencies: Pick<Dependencies, 'database' | 'embedder'>,
  filter: z.output<typeof caseListInput>,
) {
  const page = await listResources(dependencies, {
    ...filter,
    type: 'case_law',
  })
  const detailsById = await findCaseDetailsByIds(
    dependencies.database,
    page.items.map((summary) => summary.id),
  )
  const items = page.items.flatMap((summary) => {
    const detail = detailsById.get(summary.id)
    return detail ? [{ ...summary, ...detail }] : []
  })
  return { ...page, items }
}
