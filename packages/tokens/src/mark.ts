import { COLORS } from './colors.ts'

/** The logo: a K whose arms flow like a stream, as round-capped strokes on a square. */
export const MARK = {
  size: 64,
  cornerRadius: 15,
  background: COLORS.light.accent,
  strokeWidth: 7,
  strokes: [
    { path: 'M29 31C38 33 35 49 47 49', color: COLORS.dark.accent },
    { path: 'M18 15V49M18 35C34 35 31 15 46 15', color: COLORS.light.inverse },
  ],
}
