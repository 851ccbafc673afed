export const APPEARANCE_CHOICES = {
  textSize: ['small', 'medium', 'large', 'largest'],
  typeface: ['serif', 'sans'],
  theme: ['system', 'light', 'dark'],
} as const

type Choices = typeof APPEARANCE_CHOICES
export type Appearance = { [TName in keyof Choices]: Choices[TName][number] }

export const DEFAULT_APPEARANCE: Appearance = {
  textSize: 'medium',
  typeface: 'serif',
  theme: 'system',
}
