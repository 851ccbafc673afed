export interface TextStyle {
  fontSize: number
  lineHeight: number
}

/** Sizes in pixels, keyed by the suffix of their Tailwind class. */
export interface Scales {
  text: Record<string, TextStyle>
  radius: Record<string, number>
}

export const SPACING_UNIT = 4

export const WEBSITE_SCALES = {
  text: {
    xs: { fontSize: 12, lineHeight: 16 },
    sm: { fontSize: 14, lineHeight: 20 },
    base: { fontSize: 16, lineHeight: 24 },
    lg: { fontSize: 18, lineHeight: 26 },
    xl: { fontSize: 20, lineHeight: 28 },
    '2xl': { fontSize: 24, lineHeight: 32 },
    '3xl': { fontSize: 28, lineHeight: 36 },
    '4xl': { fontSize: 36, lineHeight: 42 },
    law: { fontSize: 18, lineHeight: 30 },
  },
  radius: { control: 8, card: 8, summary: 18 },
} satisfies Scales

export const PHONE_SCALES = {
  text: {
    xs: { fontSize: 12, lineHeight: 16 },
    sm: { fontSize: 13, lineHeight: 18 },
    base: { fontSize: 15, lineHeight: 22 },
    lg: { fontSize: 17, lineHeight: 24 },
    xl: { fontSize: 20, lineHeight: 26 },
    '2xl': { fontSize: 24, lineHeight: 30 },
    '3xl': { fontSize: 28, lineHeight: 34 },
    '4xl': { fontSize: 36, lineHeight: 42 },
    law: { fontSize: 17, lineHeight: 28 },
  },
  radius: { control: 12, card: 12, summary: 18, sheet: 28 },
} satisfies Scales

/** Multiplies the `law` text style for each size that the reader offers. */
export const LAW_TEXT_SCALES = {
  small: 0.89,
  medium: 1,
  large: 1.14,
  largest: 1.3,
}
