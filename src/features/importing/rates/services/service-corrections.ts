import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  ServiceEdit,
  ServiceTarget,
} from '#/features/rates/services/service-table.ts'

/** Facts that settle a fault or a gap in one clause of a source. */
export interface ServiceCorrection {
  /** The number of a Central Tax (Rate) notification, followed by the date for a corrigendum to it. */
  source: string
  clause: string
  effectiveFrom?: IsoDate
  /** The serial of the first quoted row. */
  firstSerial?: string
  /** The words as the entry has them, where the clause misquotes them. */
  words?: string
  edits?: Array<ServiceEdit>
}

/** Sources that amend a service table without naming it, and that table's notification. */
export const INDIRECT_TARGETS: Record<string, string> = {
  '3/2019 2019-04-25': '11/2017',
  '3/2019 2019-08-30': '11/2017',
  '9/2024 2024-10-22': '13/2017',
}

function createSubstitutions(
  targets: Array<ServiceTarget>,
  replacementsByWords: Record<string, string>,
): Array<ServiceEdit> {
  return targets.flatMap((target) =>
    Object.entries(replacementsByWords).map(
      ([words, replacement]): ServiceEdit => ({
        type: 'editWords',
        target,
        wordEdit: { type: 'substitute', words, replacement },
      }),
    ),
  )
}

const APARTMENT_CONDITIONS = ['i', 'ia', 'ib', 'ic', 'id'].map(
  (key): ServiceTarget => ({
    serial: '3',
    steps: [{ key }],
    column: 'condition',
  }),
)

export const SERVICE_CORRECTIONS: Array<ServiceCorrection> = [
  // Corrigenda state no start date, and most cite Gazette pages.
  { source: '13/2017 2017-09-25', clause: '', effectiveFrom: '2017-07-01' },
  { source: '9/2024 2024-10-22', clause: '', effectiveFrom: '2024-10-10' },
  {
    source: '3/2019 2019-04-25',
    clause: '(a)',
    effectiveFrom: '2019-04-01',
    edits: createSubstitutions(APARTMENT_CONDITIONS, {
      'cent., tax': 'cent., central tax',
      eighteen: 'nine',
    }),
  },
  // These pages hold the annexures.
  { source: '3/2019 2019-04-25', clause: '(b)', edits: [] },
  { source: '3/2019 2019-08-30', clause: '(a)', edits: [] },
  { source: '3/2019 2019-08-30', clause: '(b)', edits: [] },
  // An Explanation under section 11(3) counts from the day its entry began.
  { source: '17/2018', clause: '', effectiveFrom: '2017-09-21' },
  { source: '23/2018', clause: '', effectiveFrom: '2017-10-13' },
  { source: '30/2018', clause: '', effectiveFrom: '2018-07-27' },
  { source: '26/2019', clause: '', effectiveFrom: '2019-10-01' },
  // The official copy is a scan, and OCR misreads a digit beside a quotation mark.
  { source: '4/2024', clause: '(A)', firstSerial: '9E' },
  { source: '4/2024', clause: '(C)', firstSerial: '12A' },
  // The clause quotes "for" where the definition has "of".
  {
    source: '8/2024',
    clause: '(1)(ii)(A)(b)',
    words: 'National Council of Vocational Training',
  },
]

function correctEdit(
  edit: ServiceEdit,
  { firstSerial, words }: ServiceCorrection,
): ServiceEdit {
  if (firstSerial && 'rows' in edit) {
    return {
      ...edit,
      rows: edit.rows.map((row, index) =>
        index === 0 ? { ...row, serial: firstSerial } : row,
      ),
    }
  }
  if (words && edit.type === 'editWords' && 'words' in edit.wordEdit) {
    return { ...edit, wordEdit: { ...edit.wordEdit, words } }
  }
  return edit
}

export function correctEdits(
  edits: Array<ServiceEdit> | null,
  correction: ServiceCorrection,
): Array<ServiceEdit> | null {
  return (
    correction.edits ??
    edits?.map((edit) => correctEdit(edit, correction)) ??
    null
  )
}
