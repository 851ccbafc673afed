import { cn } from './class-names.ts'
import { Notice } from './notice.tsx'
import type { ComponentProps } from 'react'

/** A column of fields. `onSubmit` replaces the browser's own validation and submission. */
export function Form({
  onSubmit,
  className,
  ...props
}: Omit<ComponentProps<'form'>, 'onSubmit'> & { onSubmit: () => void }) {
  return (
    <form
      noValidate
      // Before hydration, any other method would send the fields to the server.
      method="dialog"
      className={cn('flex flex-col gap-4', className)}
      onSubmit={(event) => {
        event.preventDefault()
        // React bubbles a dialog's events through its portal into an enclosing form.
        event.stopPropagation()
        onSubmit()
      }}
      {...props}
    />
  )
}

export function FormError({ message }: { message: string | undefined }) {
  if (!message) return null
  return (
    <Notice role="alert" tone="danger">
      {message}
    </Notice>
  )
}
