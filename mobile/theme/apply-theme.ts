import { COLORS } from '@kardhara/tokens/colors.ts'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'
import type { ColorScheme } from '@kardhara/tokens/colors.ts'

/** Makes class names, the keyboard and system pickers follow `scheme`. */
export function applyTheme(scheme: ColorScheme, isSystemScheme: boolean): void {
  Appearance.setColorScheme(isSystemScheme ? 'unspecified' : scheme)
  void setBackgroundColorAsync(COLORS[scheme].canvas)
}
