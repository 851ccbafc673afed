import { PHONE_SCALES } from '@kardhara/tokens/scales.ts'
import { clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'
import type { Tone } from '@kardhara/tokens/colors.ts'
import type { ClassValue } from 'clsx'

const mergeClassNames = extendTailwindMerge({
  // Weights are font families here, so `font-semibold` replaces `font-sans`.
  override: { theme: { 'font-weight': [] } },
  extend: {
    theme: {
      text: Object.keys(PHONE_SCALES.text),
      radius: Object.keys(PHONE_SCALES.radius),
    },
  },
})

/** Joins class names. The later of two conflicting classes wins. */
export function cn(...classNames: Array<ClassValue>): string {
  return mergeClassNames(clsx(classNames))
}

export const TONE_FILL_CLASSES: Record<Tone, string> = {
  neutral: 'bg-shell',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  rate: 'bg-rate-tint',
}

export const TONE_TEXT_CLASSES: Record<Tone, string> = {
  neutral: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  rate: 'text-rate',
}
