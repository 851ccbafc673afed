import { buildCodePath } from '@kardhara/core/citations/paths.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { assessReliability, mayChangeAnswer } from './rate-reliability.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'
import type { RateSnapshot } from './rate-snapshot-service.ts'

const MAX_TITLE_LENGTH = 160
const MAX_NUMBER_CODE_COUNT = 4

/** Builds the searchable resource of the entry at `path`, as it reads on `today` or last read before it. */
export function buildEntryResource(
  snapshot: RateSnapshot,
  path: string,
  today: IsoDate,
): ResourceContent | undefined {
  const versions = snapshot.versionsByEntryPath.get(path)
  if (!versions) return undefined
  const version =
    versions.findLast(({ effectiveFrom }) => effectiveFrom <= today) ??
    versions[0]
  const sentences = [
    describeRate(version),
    ...versions
      .filter(({ effectiveFrom }) => effectiveFrom > version.effectiveFrom)
      .map(describeRate),
    ...describeDoubts(snapshot, version, today),
  ]
  return {
    path,
    type: 'rate_entry',
    number: formatCodes(version),
    title: formatTitle(version.description),
    blocks: buildBlocks(version, sentences.join(' ')),
    issuedOn: version.effectiveFrom,
    issuer: null,
    effectiveFrom: version.effectiveFrom,
    effectiveTo: version.effectiveTo ?? undefined,
    parentPath: version.principalPath,
    links: buildLinks(version),
    amendmentNotes: [],
  }
}

export function formatRate({
  levy,
  treatment,
  ratePct,
  rateText,
}: RateVersion): string {
  if (levy === 'reverse_charge') return 'Reverse charge'
  if (levy === 'cess') return `Compensation cess: ${rateText}`
  if (treatment === 'taxable') return `${ratePct}% GST`
  return {
    exempt: 'Exempt from GST',
    outside: 'Outside GST',
    refers: `GST: ${rateText}`,
  }[treatment]
}

function describeRate(version: RateVersion): string {
  const { effectiveFrom, effectiveTo } = version
  const ending = effectiveTo ? ` to ${formatDate(effectiveTo)}` : ''
  return `${formatRate(version).replace(/\.$/, '')}, in the entry as it read from ${formatDate(effectiveFrom)}${ending}.`
}

function describeDoubts(
  snapshot: RateSnapshot,
  version: RateVersion,
  today: IsoDate,
): Array<string> {
  if (snapshot.unapplied.every(({ reason }) => reason === 'listed_corrigendum'))
    return []
  const subject = { kinds: [version.kind], codes: [], versions: [version] }
  const { unappliedNotifications } = assessReliability(
    snapshot,
    version.effectiveTo ?? today,
    (instruction) =>
      instruction.targetPath === version.principalPath &&
      mayChangeAnswer(instruction, subject),
  )
  const labels = unappliedNotifications.map(({ label }) => label).join(', ')
  return labels
    ? [
        `This is the last recorded rate. Not yet applied: Notification ${labels}.`,
      ]
    : []
}

function formatCodes({ codes }: RateVersion): string | null {
  const ellipsis = codes.length > MAX_NUMBER_CODE_COUNT ? '…' : ''
  return codes.slice(0, MAX_NUMBER_CODE_COUNT).join(', ') + ellipsis || null
}

function formatTitle(description: string): string {
  const text = description
    .replace(/\nExplanation[^]*/, '')
    .replaceAll('\n', ' ')
    .replace(/^\(\w+\) ?/, '')
  return text.length <= MAX_TITLE_LENGTH
    ? text
    : `${text.slice(0, text.lastIndexOf(' ', MAX_TITLE_LENGTH))}…`
}

function buildBlocks(version: RateVersion, summary: string): Array<Block> {
  const {
    description,
    condition,
    codeText,
    kind,
    schedule,
    serial,
    item,
    principalLabel,
    sourceLabel,
    origin,
  } = version
  const position = [
    schedule && `Schedule ${schedule}`,
    serial && `S. No. ${serial}${item ?? ''}`,
  ]
  const principal =
    origin === 'statute' ? principalLabel : `Notification ${principalLabel}`
  const amendment =
    sourceLabel !== principalLabel &&
    `as amended by Notification ${sourceLabel}`
  return [
    summary,
    description,
    condition && `Condition: ${condition}`,
    ...(version.levy === 'reverse_charge'
      ? version.notes.map(({ label, text }) => `${label}: ${text}`)
      : []),
    codeText && `${kind.toUpperCase()}: ${codeText}`,
    `Source: ${[principal, ...position, amendment].filter(Boolean).join(', ')}.`,
  ]
    .flatMap((text) => (text ? text.split('\n') : []))
    .map((text) => ({ kind: 'paragraph', text }))
}

function buildLinks({
  codes,
  principalPath,
  sourcePath,
}: RateVersion): Array<OutgoingLink> {
  const paths = new Set([
    principalPath,
    sourcePath,
    ...codes.map(buildCodePath),
  ])
  return [...paths].map((path) => ({ relation: 'related', path }))
}
