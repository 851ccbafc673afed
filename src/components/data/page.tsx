import { useId } from 'react'
import { cn } from '../ui/class-names.ts'
import { PageHead } from './page-head.tsx'
import type { ReactNode } from 'react'
import type { PageHeadProps } from './page-head.tsx'

const WIDTH_CLASSES = {
  form: 'max-w-160',
  column: 'max-w-180',
  wide: 'max-w-280',
  full: 'max-w-none',
}

interface PageFrameProps {
  width?: keyof typeof WIDTH_CLASSES
  className?: string
  children?: ReactNode
}

/** The gutters and width of a page, for screens that draw their own heading. */
export function PageFrame({
  width = 'wide',
  className,
  children,
}: PageFrameProps) {
  return (
    <div className="px-4 pt-5 pb-12 md:px-8 md:pt-7 print:p-0">
      <div
        className={cn(
          'mx-auto flex flex-col gap-5',
          WIDTH_CLASSES[width],
          className,
        )}
      >
        {children}
      </div>
    </div>
  )
}

interface PageHeaderProps {
  title: string
  description?: string
  actions?: ReactNode
}

export function PageHeader({ title, description, actions }: PageHeaderProps) {
  return (
    <div className="flex flex-wrap items-start justify-between gap-x-6 gap-y-3">
      <div className="flex min-w-0 grow basis-48 flex-col gap-1">
        <h1 className="text-2xl font-semibold tracking-tight">{title}</h1>
        {description && <p className="max-w-2xl text-muted">{description}</p>}
      </div>
      {actions && (
        <div className="flex flex-wrap items-center gap-2 print:hidden">
          {actions}
        </div>
      )}
    </div>
  )
}

/** A whole screen: document head, heading, and its children in a column. */
export function Page({
  title,
  description,
  isPrivate,
  actions,
  children,
  ...frameProps
}: PageFrameProps & PageHeaderProps & PageHeadProps) {
  return (
    <PageFrame {...frameProps}>
      <PageHead title={title} description={description} isPrivate={isPrivate} />
      <PageHeader title={title} description={description} actions={actions} />
      {children}
    </PageFrame>
  )
}

interface SectionProps {
  title: string
  action?: ReactNode
  className?: string
  children: ReactNode
}

export function Section({ title, action, className, children }: SectionProps) {
  const headingId = useId()
  return (
    <section
      aria-labelledby={headingId}
      className={cn('flex min-w-0 flex-col gap-3', className)}
    >
      <div className="flex items-center justify-between gap-3">
        <h2 id={headingId} className="text-base font-semibold">
          {title}
        </h2>
        {action}
      </div>
      {children}
    </section>
  )
}
