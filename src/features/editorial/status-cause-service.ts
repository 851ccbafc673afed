import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { STATUS_RELATIONS } from '@kardhara/core/editorial/resource-form.ts'
import { recordEditorChange } from '#/features/library/editor-overrides.ts'
import { writeResources } from '#/features/library/resource-write-service.ts'
import { loadEditable, loadEditables, logChanges } from './change-service.ts'
import { listStatusHistory } from './change-store.ts'
import type { EditableResource, EditorDependencies } from './change-service.ts'

type StatusCauses = EditableResource['statusCauses']

function subtractCauses(
  causes: StatusCauses,
  excludedCauses: StatusCauses,
): StatusCauses {
  return causes.filter(
    (cause) =>
      !excludedCauses.some(
        ({ relation, path }) =>
          relation === cause.relation && path === cause.path,
      ),
  )
}

/** Undoes the status changes that editors made on `resource` after `changeId`. A superseding document that arrived since then stays. */
export async function revertStatusCauses(
  { database }: EditorDependencies,
  resource: EditableResource,
  changeId: number,
): Promise<StatusCauses> {
  const history = await listStatusHistory(database, resource.id, changeId)
  let causes = resource.statusCauses
  for (const [index, { statusCauses, changedFields }] of history.entries()) {
    const previousCauses = history[index + 1]?.statusCauses
    if (!previousCauses || !changedFields.includes('status')) continue
    causes = [
      ...subtractCauses(causes, subtractCauses(statusCauses, previousCauses)),
      ...subtractCauses(previousCauses, statusCauses),
    ]
  }
  return causes
}

/** A link belongs to its source, so setting "superseded by B" on a resource edits the links of B. */
export async function replaceStatusCauses(
  dependencies: EditorDependencies,
  targetPath: string,
  {
    formerCauses,
    causes,
  }: { formerCauses: StatusCauses; causes: StatusCauses },
): Promise<void> {
  const { database } = dependencies
  const changedCauses = [
    ...subtractCauses(causes, formerCauses),
    ...subtractCauses(formerCauses, causes),
  ]

  for (const sourcePath of new Set(changedCauses.map((cause) => cause.path))) {
    const [before] = await loadEditables(database, [sourcePath])
    if (!before?.publishedAt) {
      throw createEditorialError(
        'causeNotPublished',
        `${sourcePath} is not published, so it cannot set a status.`,
        { path: sourcePath },
      )
    }
    const links = before.content.links.filter(
      (link) =>
        link.path !== targetPath ||
        !STATUS_RELATIONS.some((relation) => relation === link.relation),
    )
    for (const { relation } of causes.filter(
      (cause) => cause.path === sourcePath,
    )) {
      const keptLink = before.content.links.find(
        (link) => link.path === targetPath && link.relation === relation,
      )
      links.push(keptLink ?? { relation, path: targetPath })
    }
    await writeResources(dependencies, [
      recordEditorChange(before, { ...before.content, links }),
    ])
    await logChanges(dependencies, 'edited', [
      { before, after: await loadEditable(database, { id: before.id }) },
    ])
  }
}
