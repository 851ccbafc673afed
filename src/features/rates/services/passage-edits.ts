import { EditMismatchError } from '../table-kind.ts'
import { applyWordEdit, findWords } from '../word-edits.ts'
import { isUnlabelled } from './service-table.ts'
import type { WordEdit } from '../word-edits.ts'
import type { Clause, Passage, TargetStep } from './service-table.ts'

/** Indexes into a passage; `end` is exclusive. */
interface ClauseRange {
  start: number
  end: number
}

/** Returns the index after the clause at `start` and its sub-clauses, optionally with the provisos and explanations that follow it. */
export function findClauseEnd(
  passage: Passage,
  start: number,
  includeNotes = false,
): number {
  const depth = passage[start]?.depth ?? 0
  const end = passage.findIndex(
    (clause, index) =>
      index > start &&
      (clause.depth < depth ||
        (clause.depth === depth && !(includeNotes && isUnlabelled(clause)))),
  )
  return end === -1 ? passage.length : end
}

function locateClause(
  passage: Passage,
  steps: ReadonlyArray<TargetStep>,
): ClauseRange {
  let range = { start: 0, end: passage.length }
  steps.forEach(({ key, ordinal }, stepIndex) => {
    const firstIndex = stepIndex === 0 ? 0 : range.start + 1
    const candidates = passage
      .slice(firstIndex, range.end)
      .filter((clause) => clause.key === key)
    const minDepth = Math.min(...candidates.map((clause) => clause.depth))
    const matches = candidates.filter((clause) => clause.depth === minDepth)
    const match = matches[(ordinal ?? 1) - 1]
    if (!match || (ordinal === undefined && matches.length > 1)) {
      throw new EditMismatchError(
        `The entry has ${matches.length} clauses named "${key}".`,
      )
    }
    const start = passage.indexOf(match)
    const hasInnerStep = stepIndex < steps.length - 1
    range = {
      start,
      end: findClauseEnd(passage, start, hasInnerStep && !isUnlabelled(match)),
    }
  })
  return range
}

/** Indents `insertion` so that its first clause is a sibling of `sibling`. */
function alignDepth(insertion: Passage, sibling: Clause | undefined): Passage {
  const offset = sibling ? sibling.depth - (insertion[0]?.depth ?? 0) : 0
  return insertion.map((clause) => ({
    ...clause,
    depth: clause.depth + offset,
  }))
}

export function insertPassage(
  passage: Passage,
  steps: ReadonlyArray<TargetStep>,
  insertion: Passage,
): Passage {
  const { start, end } = locateClause(passage, steps)
  const sibling = steps.length > 0 ? passage[start] : undefined
  return passage.toSpliced(end, 0, ...alignDepth(insertion, sibling))
}

/** An empty `replacement` omits the clause. */
export function replacePassage(
  passage: Passage,
  steps: ReadonlyArray<TargetStep>,
  replacement: Passage,
): Passage {
  if (steps.length === 0) return replacement
  const { start, end } = locateClause(passage, steps)
  return passage.toSpliced(
    start,
    end - start,
    ...alignDepth(replacement, passage[start]),
  )
}

/** Returns the clauses under `steps` that `wordEdit` refers to. */
function findEditedClauses(
  passage: Passage,
  steps: ReadonlyArray<TargetStep>,
  wordEdit: WordEdit,
): Passage {
  const { start, end } = locateClause(passage, steps)
  const clauses = passage.slice(start, end)
  if (wordEdit.type === 'append' || wordEdit.type === 'replaceAll')
    return clauses.slice(-1)

  const words = 'words' in wordEdit ? wordEdit.words : wordEdit.firstWords
  const matches = clauses.filter(
    (clause) => findWords(clause.text, words).length > 0,
  )
  if ('isEverywhere' in wordEdit && wordEdit.isEverywhere) return matches
  // An instruction that meant a sub-clause would have named it.
  if (matches[0] === clauses[0]) return matches.slice(0, 1)
  if (matches.length > 1) {
    throw new EditMismatchError(
      `The words "${words}" occur in ${matches.length} clauses of the entry.`,
    )
  }
  return matches
}

/** Returns `passage` itself when it does not contain the words. */
export function editPassageWords(
  passage: Passage,
  steps: ReadonlyArray<TargetStep>,
  wordEdit: WordEdit,
): Passage {
  const editedClauses = findEditedClauses(passage, steps, wordEdit)
  if (editedClauses.length === 0) return passage
  return passage.map((clause) =>
    editedClauses.includes(clause)
      ? { ...clause, text: applyWordEdit(clause.text, wordEdit) }
      : clause,
  )
}
