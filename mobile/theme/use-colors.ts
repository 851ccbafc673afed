import { COLORS } from '@kardhara/tokens/colors.ts'
import { createContext, use } from 'react'
import type { ColorScheme, Palette } from '@kardhara/tokens/colors.ts'

export const ColorSchemeContext = createContext<ColorScheme>('light')

/** Returns the active palette, for props that take a colour and no class name. */
export function useColors(): Palette {
  return COLORS[use(ColorSchemeContext)]
}
