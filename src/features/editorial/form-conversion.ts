import { buildClauseAnchor } from '@kardhara/core/citations/paths.ts'
import { createEmptyResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import { createSlug } from '@kardhara/core/format/slug.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { applyBodyEdit } from './body-edit.ts'
import type {
  EditableStatus,
  ResourceForm,
} from '@kardhara/core/editorial/resource-form.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { CaseDetail } from '@kardhara/core/library/cases.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'

function deriveFormStatus(
  content: ResourceContent,
  statusCauses: ResourceForm['statusCauses'],
): EditableStatus {
  const relations = statusCauses.map((cause) => cause.relation)
  if (relations.includes('supersedes')) return 'superseded'
  if (relations.includes('rescinds') || content.isWithdrawn) return 'withdrawn'
  return relations.includes('amends') ? 'amended' : 'in_force'
}

export function convertContentToForm(
  content: ResourceContent,
  statusCauses: ResourceForm['statusCauses'],
): ResourceForm {
  const emptyForm = createEmptyResourceForm(content.type)
  return {
    ...emptyForm,
    ...content.provision,
    ...content.caseDetail,
    path: content.path,
    number: content.number ?? '',
    title: content.title,
    body: formatBody(content.blocks),
    issuedOn: content.issuedOn ?? '',
    issuer: content.issuer ?? '',
    series: content.series ?? '',
    effectiveFrom: content.effectiveFrom ?? '',
    effectiveTo: content.effectiveTo ?? '',
    officialUrl: content.officialUrl ?? '',
    isReferenceOnly: content.isReferenceOnly ?? false,
    isMachineRead: content.isMachineRead ?? false,
    status: deriveFormStatus(content, statusCauses),
    statusCauses,
    statutePath: findStatute(content.path)?.path ?? emptyForm.statutePath,
    links: content.links.map(({ relation, path }) => ({ relation, path })),
    amendmentNotes: content.amendmentNotes.map(
      ({ anchors: _anchors, ...note }) => ({
        ...note,
        effectiveFrom: note.effectiveFrom ?? '',
        madeOn: note.madeOn ?? '',
        formerWording: note.formerWording ?? '',
        sourceLabel: note.sourceLabel ?? '',
        sourcePath: note.sourcePath ?? '',
      }),
    ),
    appealedFrom: (content.caseDetail?.appealedFrom ?? []).map((decision) => ({
      ...decision,
      number: decision.number ?? '',
      decidedOn: decision.decidedOn ?? '',
      outcome: decision.outcome ?? '',
    })),
  }
}

function convertNotes(
  form: ResourceForm,
  storedNotes: Array<AmendmentNote>,
): Array<AmendmentNote> {
  const unmatchedNotes = [...storedNotes]
  return form.amendmentNotes.map((note) => {
    const storedIndex = unmatchedNotes.findIndex(
      ({ clauseRef, text }) =>
        clauseRef === note.clauseRef && text === note.text,
    )
    const [storedNote] =
      storedIndex < 0 ? [] : unmatchedNotes.splice(storedIndex, 1)
    return {
      ...note,
      anchors:
        storedNote?.anchors ??
        [buildClauseAnchor(note.clauseRef)].filter(Boolean),
      effectiveFrom: note.effectiveFrom || null,
      madeOn: note.madeOn || null,
      formerWording: note.formerWording || null,
      sourceLabel: note.sourceLabel || null,
      sourcePath: note.sourcePath || null,
    }
  })
}

/** A clause comes into force when an editor clears the last note that says it is pending. */
function clearCommencedBlocks(
  blocks: Array<Block>,
  notes: Array<AmendmentNote>,
  storedNotes: Array<AmendmentNote>,
): Array<Block> {
  const listPendingAnchors = (allNotes: Array<AmendmentNote>) =>
    allNotes.flatMap((note) => (note.isNotInForce ? note.anchors : []))
  const pendingAnchors = listPendingAnchors(notes)
  const commencedAnchors = new Set(
    listPendingAnchors(storedNotes).filter(
      (anchor) => !pendingAnchors.includes(anchor),
    ),
  )
  return blocks.map((block) =>
    commencedAnchors.has(block.anchor ?? '')
      ? { ...block, isNotInForce: false }
      : block,
  )
}

function convertCaseDetail({
  category,
  forum,
  partiesLabel,
  title,
  appealedFrom,
}: ResourceForm): CaseDetail {
  const decisions = appealedFrom.map((decision) => ({
    path:
      decision.path ||
      `/cases/${createSlug(`${decision.forum} ${decision.number} ${decision.decidedOn}`, 30)}`,
    forum: decision.forum,
    number: decision.number || null,
    decidedOn: decision.decidedOn || null,
    outcome: decision.outcome || null,
  }))
  const distinctDecisions = [
    ...new Map(decisions.map((decision) => [decision.path, decision])).values(),
  ]
  return {
    category,
    forum,
    partiesLabel: partiesLabel || title,
    appealedFrom: distinctDecisions,
  }
}

function convertProvisionFields(form: ResourceForm): Partial<ResourceContent> {
  const statute = findStatute(form.path)
  if (!statute || !form.editionDate) return {}
  const {
    editionDate,
    chapterLabel,
    chapterTitle,
    isOmitted,
    isNotInForce,
    textLoss,
  } = form
  return {
    number: /^\d/.test(form.number)
      ? `${form.type === 'rule' ? 'Rule' : 'Section'} ${form.number.toUpperCase()}`
      : form.number,
    issuer: statute.shortTitle,
    parentPath: statute.path,
    provision: {
      editionDate,
      chapterLabel,
      chapterTitle,
      isOmitted,
      isNotInForce,
      textLoss,
    },
  }
}

/** Fields that the form does not carry are kept from `stored`. */
export function convertFormToContent(
  form: ResourceForm,
  stored?: ResourceContent,
): ResourceContent {
  const { blocks, amendmentNotes: storedNotes } = applyBodyEdit(
    stored ?? { blocks: [], amendmentNotes: [] },
    form.body,
    form.type,
  )
  const amendmentNotes = convertNotes(form, storedNotes)
  return {
    ...stored,
    path: form.path,
    type: form.type,
    number: form.number || null,
    title: form.title,
    blocks: clearCommencedBlocks(blocks, amendmentNotes, storedNotes),
    issuedOn: form.issuedOn || null,
    issuer: (form.type === 'case_law' ? form.forum : form.issuer) || null,
    series: form.series || undefined,
    effectiveFrom: form.effectiveFrom || undefined,
    effectiveTo: form.effectiveTo || undefined,
    officialUrl: form.officialUrl || undefined,
    isReferenceOnly: form.isReferenceOnly,
    isMachineRead: form.isMachineRead,
    isWithdrawn:
      form.status === 'withdrawn' &&
      form.statusCauses.every((cause) => cause.relation !== 'rescinds'),
    links: form.links.map(
      (link) =>
        stored?.links.find(
          ({ relation, path }) =>
            relation === link.relation && path === link.path,
        ) ?? link,
    ),
    amendmentNotes,
    caseDetail: form.type === 'case_law' ? convertCaseDetail(form) : undefined,
    ...convertProvisionFields(form),
  }
}
