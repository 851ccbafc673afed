export interface SplitNote {
  /** The note's own words before and after the quotation. */
  before: string
  after: string
  formerWording: string | null
}

const QUOTE = `["“”]|''`
const QUOTATION_START = new RegExp(
  String.raw`${QUOTE}|\n|(?<=^Omitted ?- ?)(?=\()|(?<=\d\.? for )(?=[A-Z(])`,
)
/** What a note goes on to say after quoting. */
const CONTINUATION = new RegExp(
  String.raw`(?:(?!^)(?:${QUOTE})|\n)[\s.,;(-]{0,5}(?=by (?:s\b|section \d{1,3} of the Fin|the (?:Fin|CGST)|notif)|omitted,? by|vide notif|w\.?e\.?f|with effect from \d|brought into force|this amendment|issued under|which was ins|prior to its)`,
  'gi',
)
const OUTER_QUOTES = new RegExp(
  String.raw`^\s?(?:${QUOTE})?\s?|\s?(?:${QUOTE})[ .,]{0,3}$`,
  'g',
)

/** Separates the former wording that a note quotes, whose dates and citations are not the note's own. */
export function splitFormerWording(note: string): SplitNote {
  const start = QUOTATION_START.exec(note)?.index
  if (start === undefined)
    return { before: note, after: '', formerWording: null }

  const quotation = note.slice(start)
  const [continuation] = quotation.matchAll(CONTINUATION)
  const formerWording = quotation
    .slice(0, continuation?.index)
    .replace(OUTER_QUOTES, '')
  return {
    before: note.slice(0, start),
    after: continuation
      ? quotation.slice(continuation.index).replace(/^(?:["“”]|'')/, '')
      : '',
    formerWording: formerWording.trim() || null,
  }
}
