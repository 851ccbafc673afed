import { format, parseISO } from 'date-fns'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { formatDeadlineName } from '@kardhara/core/deadlines/deadline.ts'
import { STANDARD_RULES } from '@kardhara/core/deadlines/standard-rules.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { createCaveat, createNote, createValue, referTo } from './statements.ts'
import type { Deadline, SourceLink } from '@kardhara/core/deadlines/deadline.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'

const MAX_DEADLINE_COUNT = 3

function referToFirst(sourceLinks: Array<SourceLink>) {
  const link = sourceLinks.find(({ path }) => path)
  if (!link?.path) return null
  const { path, anchor } = splitAnchor(link.path)
  return referTo(
    path,
    anchor,
    anchor ? link.label.slice(link.label.indexOf('(')) : '',
  )
}

function describeRecurrence({ form, title, originalDueOn }: Deadline): string {
  const recurrence = STANDARD_RULES.find(
    (rule) => rule.form === form && rule.title === title,
  )?.recurrence
  const date = parseISO(originalDueOn)
  if (recurrence?.periodMonthCount === 12)
    return `Normally ${format(date, 'do MMMM')} each year.`
  if (recurrence?.monthOffset !== 1) return ''
  return `Normally the ${format(date, 'do')} of the month after the period.`
}

function describeDeadline(deadline: Deadline): Array<SourcedStatement> {
  return [
    createValue(
      formatDate(deadline.dueOn),
      `${formatDeadlineName(deadline)}. ${deadline.appliesTo}. ${describeRecurrence(deadline)}`.trim(),
      referToFirst(deadline.sourceLinks),
    ),
    ...deadline.extensions.map(({ dueOn, appliesTo, sourceLinks }) =>
      createCaveat(
        `Extended to ${formatDate(dueOn)} for ${appliesTo || 'everyone'}.`,
        referToFirst(sourceLinks),
      ),
    ),
  ]
}

export function writeDeadlineAnswer(
  deadlines: Array<Deadline>,
): Array<SourcedStatement> {
  const shown = deadlines.slice(0, MAX_DEADLINE_COUNT)
  const notes = new Set(shown.map(({ note }) => note).filter(Boolean))
  const furtherLinks =
    shown[0]?.sourceLinks.filter(({ path }) => path).slice(1) ?? []
  return [
    ...shown.flatMap(describeDeadline),
    ...[...notes].map((note) => createNote(note)),
    ...furtherLinks.map((link) =>
      createNote(`See also ${link.label}.`, referToFirst([link])),
    ),
  ]
}
