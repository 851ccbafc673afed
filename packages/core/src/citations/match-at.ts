/** Runs a sticky (`y` flag) `pattern` at exactly `index`. */
export function matchAt(
  pattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  pattern.lastIndex = index
  return pattern.exec(text)
}

/** Runs a `$`-anchored `pattern` on at most `length` characters before `index`, which bounds its cost. */
export function matchBefore(
  pattern: RegExp,
  text: string,
  index: number,
  length: number,
): RegExpExecArray | null {
  return pattern.exec(text.slice(Math.max(0, index - length), index))
}
