export type ColorScheme = 'light' | 'dark'

const LIGHT_COLORS = {
  canvas: '#f9f8f3',
  shell: '#f2f0e5',
  card: '#ffffff',
  line: '#dfdeda',
  /** Outlines that identify a control, which need a contrast of 3:1. */
  'line-strong': '#8b8880',
  ink: '#1c1b16',
  muted: '#63615b',
  /** Text on a solid fill of `ink` or of any hue. */
  inverse: '#ffffff',
  accent: '#0052cc',
  'accent-tint': '#e6eefa',
  success: '#065f46',
  'success-tint': '#e2f2ea',
  warning: '#92400e',
  'warning-tint': '#fcf0d9',
  /** The margin rule of an amended clause. */
  'warning-line': '#d99a2b',
  danger: '#9f1239',
  'danger-tint': '#fbe7eb',
  rate: '#5b21b6',
  'rate-tint': '#f0eafb',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Palette = Record<ColorName, string>

const DARK_COLORS: Palette = {
  canvas: '#171614',
  shell: '#121110',
  card: '#1f1e1b',
  line: '#35332f',
  'line-strong': '#726f67',
  ink: '#f2f0e8',
  muted: '#a8a59c',
  inverse: '#171614',
  accent: '#93c5fd',
  'accent-tint': '#222d3b',
  success: '#6ee7b7',
  'success-tint': '#1e3129',
  warning: '#fcd34d',
  'warning-tint': '#372f1a',
  'warning-line': '#b8922f',
  danger: '#fda4af',
  'danger-tint': '#3a2427',
  rate: '#c4b5fd',
  'rate-tint': '#2e293d',
}

export const COLORS: Record<ColorScheme, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
}

/** The colours that carry a meaning. Each has a `-tint` for fills. */
export const HUES = ['accent', 'success', 'warning', 'danger', 'rate'] as const
export type Hue = (typeof HUES)[number]
export type Tone = Hue | 'neutral'
