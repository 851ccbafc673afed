import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { findAppealTree } from './appeal-store.ts'
import { prepareDetailQuery } from './detail-store.ts'
import { findPublishedEdition } from './edition-store.ts'
import { findLaterAmendments } from './later-amendments.ts'
import { findSummariesByPaths } from './summary-store.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { Database } from '#/db/database.ts'

type ResourceText = Pick<ResourceContent, 'blocks' | 'amendmentNotes'>

export function buildOfficialCopyUrl(
  sourceFileId: string | null,
): string | null {
  return sourceFileId && `/api/files/${sourceFileId}`
}

/** Leaves citations and amendment sources as plain text unless their target is in `publishedPaths`. */
export function dropUnpublishedTargets(
  { blocks, amendmentNotes }: ResourceText,
  publishedPaths: Array<string>,
): ResourceText {
  const linkablePaths = new Set<string | null>(publishedPaths)
  return {
    blocks: blocks.map((block) =>
      block.kind !== 'table' && block.citations
        ? {
            ...block,
            citations: block.citations.filter((span) =>
              linkablePaths.has(splitAnchor(span.path).path),
            ),
          }
        : block,
    ),
    amendmentNotes: amendmentNotes.map((note) =>
      linkablePaths.has(note.sourcePath) ? note : { ...note, sourcePath: null },
    ),
  }
}

export function createDetailReader(database: Database) {
  const findDetailRow = prepareDetailQuery(database)

  return async function readDetail(path: string): Promise<ResourceDetail> {
    const row = await findDetailRow(path)
    if (!row)
      throw createCommonError(
        'notFound',
        `No published resource has the path ${path}.`,
      )
    const {
      publishedTargetPaths,
      reliedProvisions,
      sourceFileId,
      updatedAt,
      ...fields
    } = row
    return {
      ...fields,
      ...dropUnpublishedTargets(fields, publishedTargetPaths),
      officialCopyUrl: fields.isReferenceOnly
        ? null
        : buildOfficialCopyUrl(sourceFileId),
      laterAmendments: findLaterAmendments(reliedProvisions),
      appealTree: fields.caseDetail
        ? await findAppealTree(database, path)
        : null,
      updatedAt: updatedAt.toISOString(),
    }
  }
}

export async function readEdition(
  database: Database,
  path: string,
  editionDate: IsoDate,
) {
  const edition = await findPublishedEdition(database, path, editionDate)
  if (!edition?.content.provision)
    throw createCommonError(
      'notFound',
      `${path} has no edition dated ${editionDate}.`,
    )
  const { content, sourceFileId } = edition
  const sources = await findSummariesByPaths(
    database,
    content.amendmentNotes.flatMap((note) => note.sourcePath ?? []),
  )
  return {
    editionDate,
    title: content.title,
    provision: edition.content.provision,
    ...dropUnpublishedTargets(
      content,
      sources.map((source) => source.path),
    ),
    officialCopyUrl: buildOfficialCopyUrl(sourceFileId),
  }
}
