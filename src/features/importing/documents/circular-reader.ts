import { parseCircularNumber } from './circular-number.ts'
import {
  buildCorrigendumPath,
  createTextDigest,
  formatCorrigendumNumber,
} from './document-paths.ts'
import { truncateText } from './layout/text-cleaning.ts'
import {
  findCircularAuthority,
  getSeriesStatute,
} from './links/authority-links.ts'
import { resolveBareProvisions } from './links/bare-provisions.ts'
import { findCircularChanges } from './links/circular-status-links.ts'
import { createCitedText, isDocumentCitation } from './links/cited-text.ts'
import { createLinks, mergeLinks } from './links/link-list.ts'
import { readIssuer, readMastheadDate } from './masthead.ts'
import {
  UNREADABLE_DATE,
  UNREADABLE_NUMBER,
  createReview,
  describeYearMismatch,
} from './review-reasons.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { CircularSeries } from '@kardhara/core/library/resource.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { LetterText } from './letter-text.ts'

const MAX_FALLBACK_TITLE_LENGTH = 160
const NUMBER_LABEL = /circular\s?(?:no|number)?[\s.:–-]{0,5}(?=\d)/i

function findIdentity(text: string) {
  const label = NUMBER_LABEL.exec(text)
  return label
    ? parseCircularNumber(text.slice(label.index + label[0].length))
    : undefined
}

function findLinks(
  letter: LetterText,
  series: CircularSeries,
): Array<OutgoingLink> {
  const subject = createCitedText(letter.subject)
  const subjectProvisions = subject.citations.filter(
    (each) => !isDocumentCitation(each),
  )
  return [
    ...findCircularChanges(subject, letter.body, `/circulars/${series}`),
    ...findCircularAuthority(letter.body, series),
    ...createLinks('interprets', subjectProvisions, [
      getSeriesStatute(series),
      '/rules/cgst',
    ]),
    ...createLinks('related', [
      ...subject.citations,
      ...resolveBareProvisions(letter.body),
    ]),
  ]
}

/** Reads a circular, or a corrigendum that carries the number of the circular it corrects. */
export function readCircular(letter: LetterText): ImportedResource | undefined {
  const heading = `${letter.masthead}\n${letter.subject}`
  const isCorrigendum = /^corrigendum/im.test(heading)
  const identity = findIdentity(isCorrigendum ? heading : letter.masthead)
  if (!identity && !/circular ?no.{0,40}(?:gst|cess)/i.test(letter.masthead))
    return undefined

  const issuedOn = readMastheadDate(letter.masthead)
  const digest = createTextDigest(letter.body.text)
  const series = identity?.series ?? 'cgst'
  const links = findLinks(letter, series)
  let path = identity?.path ?? `/circulars/unnumbered/${digest}`
  let number = identity?.number ?? null
  if (identity && isCorrigendum) {
    path = buildCorrigendumPath(identity.path, issuedOn ?? digest)
    number = formatCorrigendumNumber(identity.number)
    links.push({ relation: 'amends', path: identity.path })
  }
  return {
    path,
    type: 'circular',
    number,
    title:
      identity && isCorrigendum
        ? `Corrigendum to Circular ${identity.number}`
        : letter.subject ||
          truncateText(
            letter.body.text.replace(/\s+/g, ' '),
            MAX_FALLBACK_TITLE_LENGTH,
          ),
    blocks: letter.blocks,
    issuedOn: issuedOn ?? null,
    issuer: readIssuer(letter.masthead),
    links: mergeLinks(path, links),
    amendmentNotes: [],
    series,
    sortOrder: identity?.serial,
    isMachineRead: letter.isMachineRead,
    review: createReview({
      blocking: [!identity && UNREADABLE_NUMBER, !issuedOn && UNREADABLE_DATE],
      advisory: [
        !letter.subject &&
          'It has no subject line, so its first words stand as the title.',
        !isCorrigendum && describeYearMismatch(identity?.year, issuedOn),
      ],
    }),
  }
}
