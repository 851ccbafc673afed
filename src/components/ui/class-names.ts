import { clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'
import { WEBSITE_SCALES } from '@kardhara/tokens/scales.ts'
import type { ClassValue } from 'clsx'
import type { Tone } from '@kardhara/tokens/colors.ts'

const mergeClasses = extendTailwindMerge({
  extend: {
    theme: {
      text: Object.keys(WEBSITE_SCALES.text),
      radius: Object.keys(WEBSITE_SCALES.radius),
      shadow: ['card', 'raised'],
      spacing: ['header'],
    },
  },
})

/** Joins class names. Of two conflicting Tailwind classes, the later one wins. */
export function cn(...classValues: Array<ClassValue>): string {
  return mergeClasses(clsx(classValues))
}

export const TONE_CLASSES: Record<Tone, string> = {
  neutral: 'bg-ink/6 text-muted',
  accent: 'bg-accent-tint text-accent',
  success: 'bg-success-tint text-success',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
  rate: 'bg-rate-tint text-rate',
}
