import { findCitations } from '@kardhara/core/citations/find-citations.ts'
import { findDates } from '@kardhara/core/format/parse-dates.ts'
import { describePath } from '@kardhara/core/citations/format-citation.ts'
import { findAmendingAct } from './amending-acts.ts'
import { splitFormerWording } from './former-wording.ts'
import { tidySpacing } from './paragraph-breaks.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  AmendmentNote,
  NoteAction,
} from '@kardhara/core/library/amendment-notes.ts'
import type { AmendingAct } from './amending-acts.ts'

export interface ParsedNote {
  fields: Omit<AmendmentNote, 'clauseRef' | 'anchors'>
  amendingAct?: AmendingAct
}

const FIRST_GST_DATE = '2017-04-12'
const MAX_INLINE_QUOTATION_LENGTH = 160

const ACTION_PATTERNS: ReadonlyArray<[NoteAction, RegExp]> = [
  ['substituted', /\bsubs?titu|\bsubs\./i],
  ['omitted', /\bo ?mitted\b/i],
  ['inserted', /\binserted\b|\bins\b/i],
  ['renumbered', /\b(?:re-?)?numbered\b/i],
  ['commenced', /\benforced w|^\d.{6,20} for sections/i],
]
const PENDING = /to be notified|not yet enforced/i
const EFFECT_PHRASE = /(?:w\.? ?e\.? ?f|with effect from(?: the)?)[ .]{0,3}$/i
const COMMENCEMENT_PHRASE = /into force (?:on|w\.?e\.?f)[ .]{0,3}$/i
const INSTRUMENT_DATE_PHRASE = /\b(?:dated|dt)[ .(]{0,3}$|\d{4}dated ?$/i
/** A remark on the history of the former wording, with dates of its own. */
const EARLIER_HISTORY =
  /\(which was ins[^)]*\)|(?:which was ins|prior to its)[^]*/i

function readAction(statement: string): NoteAction {
  const [first] = ACTION_PATTERNS.map(([action, pattern]) => ({
    action,
    index: statement.search(pattern),
  }))
    .filter(({ index }) => index >= 0)
    .sort((left, right) => left.index - right.index)
  return first?.action ?? 'other'
}

function readDates(statement: string) {
  const dates = findDates(statement)
    .filter(({ date }) => date >= FIRST_GST_DATE)
    .map(({ date, start }) => ({
      date,
      lead: statement.slice(Math.max(0, start - 30), start),
    }))
  const findAfter = (phrase: RegExp, except?: RegExp) =>
    dates.find(({ lead }) => phrase.test(lead) && !except?.test(lead))?.date
  return {
    // A retrospective amendment has effect from before the day it was brought into force.
    effectiveFrom:
      findAfter(EFFECT_PHRASE, COMMENCEMENT_PHRASE) ??
      findAfter(COMMENCEMENT_PHRASE),
    instrumentDate: findAfter(INSTRUMENT_DATE_PHRASE),
  }
}

function readSource(statement: string, instrumentDate: IsoDate | undefined) {
  const act = findAmendingAct(statement)
  const citation = findCitations(statement.replace(/(?<=\d)_(?=20)/, '/')).find(
    ({ kind }) => kind === 'notification' || kind === 'order',
  )
  if (act) {
    // Beside a commencement notification, "dated" is that notification's date.
    const assentedOn =
      act.assentedOn ?? (citation ? null : instrumentDate) ?? null
    return {
      amendingAct: { ...act, assentedOn },
      sourcePath: act.path,
      sourceLabel: act.title,
      madeOn: assentedOn,
    }
  }
  // The likeliest series is Central Tax, the only one that amends these statutes.
  const citedPath = citation?.paths[0]
  // A number whose year disagrees with its date is a misprint, and would link to another notification.
  const isConsistent =
    !instrumentDate || citedPath?.includes(`/${instrumentDate.slice(0, 4)}/`)
  const otherSource =
    /\bby (?:the )?(.{5,90}?Order, 20\d\d|Corrigendum[^,]{0,20})/.exec(
      statement,
    )
  return {
    sourcePath: (isConsistent && citedPath) || null,
    sourceLabel:
      (citedPath ? describePath(citedPath) : otherSource?.[1]) ?? null,
    madeOn: instrumentDate ?? null,
  }
}

export function parseNote(note: string, editionDate: IsoDate): ParsedNote {
  const { before, after, formerWording } = splitFormerWording(note)
  const statement = `${before} ${after.replace(EARLIER_HISTORY, '')}`
  const action = readAction(statement)
  const isAmendment = action !== 'commenced' && action !== 'other'
  const replacesWording =
    action === 'substituted' ||
    action === 'omitted' ||
    /\bfor\W{0,3}$/.test(before)
  const { effectiveFrom, instrumentDate } = readDates(statement)
  const { amendingAct, madeOn, ...source } = readSource(
    isAmendment ? statement : note,
    instrumentDate,
  )

  const isNotedAsPending = isAmendment && PENDING.test(statement)
  const commencedOn = isNotedAsPending ? amendingAct?.fullyInForceOn : undefined
  const hasCommenced = commencedOn !== undefined && commencedOn <= editionDate
  const isPending = isNotedAsPending && !hasCommenced
  const effectiveDate = hasCommenced ? commencedOn : effectiveFrom

  const isLongQuotation =
    replacesWording &&
    (formerWording?.length ?? 0) > MAX_INLINE_QUOTATION_LENGTH
  const text = isLongQuotation ? `${before} "…" ${after}` : note
  return {
    amendingAct,
    fields: {
      action,
      text: tidySpacing(text.replaceAll('\n', ' ')),
      effectiveFrom:
        isPending || action === 'other' ? null : (effectiveDate ?? null),
      madeOn: isAmendment ? madeOn : null,
      isNotInForce: isPending,
      formerWording:
        replacesWording && formerWording ? tidySpacing(formerWording) : null,
      ...source,
    },
  }
}
