import { Text as StyledText } from 'react-native-css/components'
import { cn } from './class-names.ts'
import type { ComponentProps } from 'react'

const VARIANT_CLASSES = {
  title: 'font-semibold text-2xl text-ink',
  heading: 'font-semibold text-lg text-ink',
  body: 'font-sans text-base text-ink',
  label: 'font-medium text-base text-ink',
  caption: 'font-sans text-sm text-muted',
  overline: 'font-semibold text-xs uppercase tracking-[0.6px] text-muted',
  law: 'font-serif text-law text-ink',
  code: 'font-mono text-base text-ink',
  /** A span that inherits the style of the enclosing `Text`. */
  inline: '',
}

export interface TextProps extends ComponentProps<typeof StyledText> {
  variant?: keyof typeof VARIANT_CLASSES
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  const isHeading = variant === 'title' || variant === 'heading'
  return (
    <StyledText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      className={cn(VARIANT_CLASSES[variant], className)}
      {...props}
    />
  )
}
