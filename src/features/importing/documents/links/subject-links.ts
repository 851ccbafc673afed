import { parseNotificationPath } from '../document-paths.ts'
import { findRulesNotificationPath } from './change-targets.ts'
import { createCitedText, getTextBefore } from './cited-text.ts'
import { isPartOfTarget } from './partial-changes.ts'
import type { Citation } from '@kardhara/core/citations/citation.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { NotificationSeries } from '@kardhara/core/library/resource.ts'

const VERB_BEFORE_TARGET =
  /\b(amend|super[sc]e|resci)\w* (?:(?:of|in|to|the|notifications?|nos?\.?) ?){0,5}$/i
const LIST_SEPARATOR =
  /^,? ?(?:dated [\w ,.-]{8,22}?)?(?:,|,? and) (?:no\.? ?)?$/i
const RULES_AMENDMENT =
  /\bamend\w*(?: ?\([^)]{0,40}\)|,? \d{4},?| rule \w+)? (?:(?:to|in|of) )?(?:the )?(?=[CI])|^(?:Seeks to notify (?:the )?)?(?=[CI][\w ]{0,40}\([\w ]{0,16}amendment\) rules)/i

function getRelation(verb: string): OutgoingLink['relation'] {
  if (/^super/i.test(verb)) return 'supersedes'
  return /^resci/i.test(verb) ? 'rescinds' : 'amends'
}

/** Subjects are copied between series without correction, so a target in another series is not trusted. */
function findPathInSeries(citation: Citation, series: NotificationSeries) {
  return citation.paths.find(
    (path) => parseNotificationPath(path)?.series === series,
  )
}

/** Links the notifications that an index subject plainly amends, supersedes or rescinds. */
export function findSubjectLinks(
  subject: string,
  series: NotificationSeries,
): Array<OutgoingLink> {
  const links: Array<OutgoingLink> = []
  let previous: { end: number; verb: string | undefined } | undefined
  for (const citation of createCitedText(subject).citations) {
    const isListed =
      previous &&
      LIST_SEPARATOR.test(subject.slice(previous.end, citation.start))
    const changesPart =
      /^(?:seeks )?to (?:amend|rescind)/i.test(subject) &&
      isPartOfTarget(subject, citation)
    const verb: string | undefined =
      VERB_BEFORE_TARGET.exec(
        getTextBefore(subject, citation.start, 60),
      )?.[1] ??
      (isListed ? previous?.verb : undefined) ??
      (changesPart ? 'amend' : undefined)
    const path = findPathInSeries(citation, series)
    if (verb && path) links.push({ relation: getRelation(verb), path })
    previous = { end: citation.end, verb }
  }

  const amendment = RULES_AMENDMENT.exec(subject)
  const rulesPath =
    amendment &&
    findRulesNotificationPath(
      subject.slice(amendment.index + amendment[0].length),
    )
  if (rulesPath) links.push({ relation: 'amends', path: rulesPath })
  return links
}
