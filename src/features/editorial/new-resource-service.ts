import { createEditorialError } from '@kardhara/core/editorial/editorial-errors.ts'
import { deriveResourcePath } from '@kardhara/core/editorial/resource-path.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { findStoredByPaths } from '#/features/library/content-store.ts'
import { createDraftResource } from '#/features/library/stored-resource.ts'
import { listSiblingPositions, shiftSiblings } from './editorial-store.ts'
import { convertFormToContent } from './form-conversion.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { Database } from '#/db/database.ts'
import type { EditableResource } from './change-service.ts'

const CODE_PATH_PREFIX = '/codes/'

async function findCodeParent(
  database: Database,
  path: string,
): Promise<Partial<ResourceContent>> {
  const code = path.slice(CODE_PATH_PREFIX.length)
  const ancestorPaths = Array.from(
    code,
    (_digit, length) => CODE_PATH_PREFIX + code.slice(0, length),
  )
  const ancestorsByPath = await findStoredByPaths(database, ancestorPaths)
  const ancestors = ancestorPaths.flatMap(
    (ancestorPath) => ancestorsByPath.get(ancestorPath)?.content ?? [],
  )
  return {
    series: code.startsWith('99') ? 'sac' : 'hsn',
    parentPath: ancestors.at(-1)?.path,
    contextHeadings: ancestors.map((ancestor) => ancestor.title),
  }
}

/** Makes room for `path` among the children of `parentPath`, in the order of their numbers. */
async function reserveSortOrder(
  database: Database,
  parentPath: string,
  path: string,
): Promise<number> {
  const siblings = await listSiblingPositions(database, parentPath)
  const nextSibling = siblings.find(
    (sibling) => sibling.path.localeCompare(path, 'en', { numeric: true }) > 0,
  )
  const sortOrder =
    nextSibling?.sortOrder ?? (siblings.at(-1)?.sortOrder ?? 0) + 1
  await shiftSiblings(database, parentPath, sortOrder)
  return sortOrder
}

/** Returns the content of a new resource, and the blank unsaved resource that it is a change to. */
export async function prepareNewResource(
  database: Database,
  form: ResourceForm,
): Promise<{ blank: EditableResource; content: ResourceContent }> {
  const path = deriveResourcePath(form)
  if (!path)
    throw createCommonError(
      'invalidInput',
      `No path can be derived from the number "${form.number}".`,
    )
  if ((await findStoredByPaths(database, [path])).size > 0) {
    throw createEditorialError(
      'pathTaken',
      `A resource with the path ${path} exists.`,
      { path },
    )
  }

  const content = {
    ...convertFormToContent({ ...form, path }),
    ...(form.type === 'hsn_sac' && (await findCodeParent(database, path))),
  }
  if (content.parentPath)
    content.sortOrder = await reserveSortOrder(
      database,
      content.parentPath,
      path,
    )

  // The blank shares the position and edition, so that a later import may still update those.
  const { type, parentPath, sortOrder, provision, isReferenceOnly } = content
  const emptyFields = {
    number: null,
    title: '',
    blocks: [],
    issuedOn: null,
    issuer: null,
    links: [],
    amendmentNotes: [],
  }
  const blank = createDraftResource({
    ...emptyFields,
    path,
    type,
    parentPath,
    sortOrder,
    provision,
    isReferenceOnly,
  })
  return { blank: { ...blank, statusCauses: [] }, content }
}
