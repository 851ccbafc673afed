import { COLORS } from '@kardhara/tokens/colors.ts'
import type { ColorScheme } from '@kardhara/tokens/colors.ts'

/** A page cannot override `prefers-color-scheme`, so it sets the variables itself. */
export function applyTheme(scheme: ColorScheme): void {
  const { style } = document.documentElement
  style.colorScheme = scheme
  for (const [name, color] of Object.entries(COLORS[scheme])) {
    style.setProperty(`--color-${name}`, color)
  }
}
