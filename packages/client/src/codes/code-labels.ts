import { isChapterCode } from '@kardhara/core/codes/code-tree.ts'
import { getCodeKind } from '@kardhara/core/rates/code-coverage.ts'
import type { RatesTranslator } from '../rates/rate-labels.ts'

/** Spaces a goods code as the tariff prints it: "0406 10 00". */
export function formatCode(code: string): string {
  if (getCodeKind(code) === 'sac') return code
  return [code.slice(0, 4), code.slice(4, 6), code.slice(6)].join(' ').trim()
}

export function formatCodeLabel(t: RatesTranslator, code: string): string {
  return t(
    `codes.label.${isChapterCode(code) ? 'chapter' : getCodeKind(code)}`,
    { code: formatCode(code) },
  )
}
