import {
  excludesCode,
  getCodeKind,
  namesCode,
} from '@kardhara/core/rates/code-coverage.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

/** Goods outside GST take no rate from the entry for their heading or chapter. */
function putsOutsideGst(
  { treatment, condition, codes }: RateVersion,
  code: string,
): boolean {
  return (
    treatment === 'outside' &&
    condition === null &&
    codes.some((named) => code.startsWith(named))
  )
}

/** Selects the versions of every levy that name `code`, a code above or below it, or its chapter. */
export function selectNamedVersions<TVersion extends RateVersion>(
  versions: ReadonlyArray<TVersion>,
  code: string,
  on: IsoDate,
): Array<TVersion> {
  const named = versions.filter(
    (version) => isInEffect(version, on) && namesCode(version, code),
  )
  if (!named.some((version) => putsOutsideGst(version, code))) return named
  // An entry that names the very item would be the notification that brings it into GST.
  return named.filter(
    (version) =>
      putsOutsideGst(version, code) ||
      (code.length > 4 && version.codes.includes(code)),
  )
}

/** Selects the "any Chapter", "Chapter 99" and residual entries that `named` lacks, the residual ones last. */
export function selectGeneralVersions(
  versions: ReadonlyArray<RateVersion>,
  named: ReadonlyArray<RateVersion>,
  code: string,
  on: IsoDate,
): Array<RateVersion> {
  if (named.some((version) => putsOutsideGst(version, code))) return []
  const kind = getCodeKind(code)
  const general = versions
    .filter(
      (version) =>
        version.codeScope !== 'listed' &&
        version.kind === kind &&
        isInEffect(version, on) &&
        !excludesCode(version, code) &&
        !named.includes(version),
    )
    // Their lists of drugs and equipment would outweigh the rest of every answer.
    .map((version) => ({
      ...version,
      notes: version.levy === 'reverse_charge' ? version.notes : [],
    }))
  return [
    ...general.filter(({ codeScope }) => codeScope === 'any'),
    ...general.filter(
      ({ codeScope, levy }) => codeScope === 'residual' && levy === 'gst',
    ),
  ]
}
