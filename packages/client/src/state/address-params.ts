const MAX_FILTER_LENGTH = 200

/** A screen's query parameters, which hold its filters on both platforms. */
export type AddressParams = Partial<Record<string, string>>

export interface ListAddress {
  params: AddressParams
  /** Merges `changes` into `params`. Undefined removes a parameter. */
  setParams: (changes: AddressParams) => void
  /** `replace` shows one page at a time. `append` shows every page up to the current one. */
  pagingMode: 'replace' | 'append'
}

/** An address can be typed by hand, so an unknown value counts as absent. */
export function parseChoiceParam<TChoice extends string>(
  value: string | undefined,
  choices: ReadonlyArray<TChoice>,
): TChoice | undefined {
  return choices.find((choice) => choice === value)
}

export function parseTextParam(
  value: string | undefined,
  maxLength = MAX_FILTER_LENGTH,
): string | undefined {
  return (
    value
      ?.replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, maxLength) || undefined
  )
}

export function parsePageParam(value = ''): number {
  return /^[1-9]\d{0,3}$/.test(value) ? Number(value) : 1
}

export function parseYearParam(value = ''): number | undefined {
  return /^(?:19|20)\d\d$/.test(value) ? Number(value) : undefined
}
