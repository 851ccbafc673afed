import { sql } from 'drizzle-orm'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import {
  buildUpsertSet,
  insertRows,
  matchAny,
  splitIntoBatches,
} from '#/db/batches.ts'
import {
  amendmentNotes,
  appeals,
  caseDetails,
  links,
  resources,
} from '#/db/schema/library.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { CaseDetail } from '@kardhara/core/library/cases.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { Database } from '#/db/database.ts'
import type { StoredResource } from './stored-resource.ts'

export const amendmentNotesJson = sql<Array<AmendmentNote>>`(
  select coalesce(json_agg(json_build_object(
    'clauseRef', note.clause_ref, 'anchors', note.anchors, 'action', note.action, 'text', note.text,
    'effectiveFrom', note.effective_from, 'madeOn', note.made_on, 'isNotInForce', note.is_not_in_force,
    'formerWording', note.former_wording, 'sourceLabel', note.source_label, 'sourcePath', note.source_path
  ) order by note.note_index), '[]')
  from amendment_notes note where note.resource_id = resources.id)`

const linksJson = sql<Array<OutgoingLink>>`(
  select coalesce(json_agg(json_build_object(
    'relation', link.relation, 'path', link.to_path, 'clauseRefs', link.clause_refs, 'effectiveFrom', link.effective_from
  ) order by link.relation, link.to_path), '[]')
  from links link where link.from_id = resources.id)`

const caseDetailJson = sql<CaseDetail | null>`(
  select json_build_object('category', detail.category, 'forum', detail.forum, 'partiesLabel', detail.parties_label,
    'appealedFrom', (
      select coalesce(json_agg(json_build_object(
        'path', appeal.lower_path, 'forum', appeal.forum, 'number', appeal.number,
        'decidedOn', appeal.decided_on, 'outcome', appeal.outcome
      ) order by appeal.lower_path), '[]')
      from appeals appeal where appeal.resource_id = resources.id))
  from case_details detail where detail.resource_id = resources.id)`

/** Includes drafts. */
export async function findStoredByPaths(
  database: Database,
  paths: ReadonlyArray<string>,
): Promise<Map<string, StoredResource>> {
  const results = await database
    .select({
      row: resources,
      notes: amendmentNotesJson,
      outgoingLinks: linksJson,
      caseDetail: caseDetailJson,
    })
    .from(resources)
    .where(matchAny(resources.path, paths))

  const storedResources = results.map(
    ({ row, notes, outgoingLinks, caseDetail }) => ({
      id: row.id,
      contentHash: row.contentHash,
      listedTitle: row.listedTitle,
      sourceFileId: row.sourceFileId,
      reviewReason: row.reviewReason,
      overrides: row.overrides,
      revision: row.revision,
      publishedAt: row.publishedAt,
      content: {
        path: row.path,
        type: row.type,
        number: row.number,
        title: row.title,
        blocks: row.blocks,
        issuedOn: row.issuedOn,
        issuer: row.issuer,
        links: outgoingLinks,
        amendmentNotes: notes,
        series: row.series ?? undefined,
        parentPath: row.parentPath ?? undefined,
        sortOrder: row.sortOrder ?? undefined,
        contextHeadings: row.contextHeadings,
        officialUrl: row.officialUrl ?? undefined,
        effectiveFrom: row.effectiveFrom ?? undefined,
        effectiveTo: row.effectiveTo ?? undefined,
        isWithdrawn: row.isWithdrawn,
        isReferenceOnly: row.isReferenceOnly,
        isMachineRead: row.isMachineRead,
        provision: row.provision ?? undefined,
        caseDetail: caseDetail ?? undefined,
      },
    }),
  )
  return new Map(storedResources.map((stored) => [stored.content.path, stored]))
}

function buildResourceRow(stored: StoredResource, now: Date) {
  const { content } = stored
  const spans = content.blocks.flatMap((block) =>
    block.kind === 'table' ? [] : (block.citations ?? []),
  )
  return {
    id: stored.id,
    contentHash: stored.contentHash,
    listedTitle: stored.listedTitle,
    sourceFileId: stored.sourceFileId,
    reviewReason: stored.reviewReason,
    overrides: stored.overrides,
    revision: stored.revision,
    publishedAt: stored.publishedAt,
    path: content.path,
    type: content.type,
    number: content.number,
    title: content.title,
    blocks: content.blocks,
    body: formatBody(content.blocks),
    citedPaths: [...new Set(spans.map((span) => splitAnchor(span.path).path))],
    issuedOn: content.issuedOn,
    issuer: content.issuer,
    series: content.series,
    parentPath: content.parentPath,
    sortOrder: content.sortOrder,
    contextHeadings: content.contextHeadings,
    officialUrl: content.officialUrl,
    effectiveFrom: content.effectiveFrom,
    effectiveTo: content.effectiveTo,
    isWithdrawn: content.isWithdrawn,
    isReferenceOnly: content.isReferenceOnly,
    isMachineRead: content.isMachineRead,
    provision: content.provision,
    updatedAt: now,
  }
}

async function replaceChildRows(
  database: Database,
  storedResources: Array<StoredResource>,
) {
  const ids = storedResources.map((stored) => stored.id)
  await database.delete(links).where(matchAny(links.fromId, ids))
  for (const table of [amendmentNotes, caseDetails, appeals]) {
    await database.delete(table).where(matchAny(table.resourceId, ids))
  }

  const linkRows = storedResources.flatMap(({ id, content }) =>
    content.links.map(({ path, ...link }) => ({
      ...link,
      fromId: id,
      toPath: path,
    })),
  )
  const noteRows = storedResources.flatMap(({ id, content }) =>
    content.amendmentNotes.map((note, noteIndex) => ({
      ...note,
      resourceId: id,
      noteIndex,
    })),
  )
  const caseRows = storedResources.flatMap(({ id, content }) =>
    content.caseDetail ? [{ ...content.caseDetail, resourceId: id }] : [],
  )
  const appealRows = caseRows.flatMap(({ resourceId, appealedFrom }) =>
    appealedFrom.map(({ path, ...decision }) => ({
      ...decision,
      resourceId,
      lowerPath: path,
    })),
  )
  await insertRows(database, links, linkRows)
  await insertRows(database, amendmentNotes, noteRows)
  await insertRows(database, caseDetails, caseRows)
  await insertRows(database, appeals, appealRows)
}

export async function upsertResources(
  database: Database,
  storedResources: Array<StoredResource>,
  now: Date,
) {
  for (const batch of splitIntoBatches(storedResources, 250)) {
    const rows = batch.map((stored) => buildResourceRow(stored, now))
    await database
      .insert(resources)
      .values(rows)
      .onConflictDoUpdate({
        target: resources.id,
        set: buildUpsertSet(resources, Object.keys(rows[0] ?? {})),
      })
    await replaceChildRows(database, batch)
  }
}

export async function deleteResourceRows(
  database: Database,
  ids: ReadonlyArray<string>,
) {
  await database.delete(resources).where(matchAny(resources.id, ids))
}
