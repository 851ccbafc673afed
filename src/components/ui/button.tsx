import { cva } from 'class-variance-authority'
import { LoaderCircle } from 'lucide-react'
import { PathLink } from '../data/path-link.tsx'
import { cn } from './class-names.ts'
import type { VariantProps } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react'
import type { ComponentProps } from 'react'

export const getButtonClasses = cva(
  'inline-flex shrink-0 items-center justify-center gap-2 rounded-control font-sans text-sm font-medium transition-colors select-none disabled:opacity-50 pointer-coarse:min-h-11 pointer-coarse:min-w-11',
  {
    variants: {
      variant: {
        primary:
          'bg-ink text-inverse not-disabled:hover:bg-ink/85 active:bg-ink/75',
        secondary:
          'border bg-card text-ink not-disabled:hover:bg-shell active:bg-line',
        ghost:
          'text-muted not-disabled:hover:bg-ink/6 not-disabled:hover:text-ink active:bg-ink/10',
        danger:
          'bg-danger text-inverse not-disabled:hover:bg-danger/85 active:bg-danger/75',
      },
      size: {
        sm: 'min-h-8 px-2.5',
        md: 'min-h-9 px-3.5',
        lg: 'min-h-11 px-5',
        icon: 'size-9',
      },
    },
    defaultVariants: { variant: 'primary', size: 'md' },
  },
)

interface ButtonOptions extends VariantProps<typeof getButtonClasses> {
  icon?: LucideIcon
}

type ButtonProps = ComponentProps<'button'> &
  ButtonOptions & { isLoading?: boolean }

export function Button({
  variant,
  size,
  icon: Icon,
  isLoading = false,
  disabled,
  className,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      disabled={disabled || isLoading}
      aria-busy={isLoading || undefined}
      className={cn(getButtonClasses({ variant, size }), className)}
      {...props}
    >
      {isLoading ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      {children}
    </button>
  )
}

export function IconButton({
  label,
  ...props
}: ButtonProps & { label: string; icon: LucideIcon }) {
  return (
    <Button
      variant="ghost"
      size="icon"
      aria-label={label}
      title={label}
      {...props}
    />
  )
}

export function ButtonLink({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...props
}: ComponentProps<typeof PathLink> & ButtonOptions) {
  return (
    <PathLink
      className={cn(getButtonClasses({ variant, size }), className)}
      {...props}
    >
      {Icon && <Icon />}
      {children}
    </PathLink>
  )
}
