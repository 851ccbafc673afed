import { Popover as PopoverPrimitive } from 'radix-ui'
import { cn } from './class-names.ts'
import { useFocusReturn } from './use-focus-return.ts'
import type { ComponentProps, ReactElement } from 'react'

interface PanelProps extends ComponentProps<typeof PopoverPrimitive.Content> {
  label: string
}

function Panel({ label, className, ...props }: PanelProps) {
  return (
    <PopoverPrimitive.Portal>
      <PopoverPrimitive.Content
        aria-label={label}
        sideOffset={6}
        collisionPadding={12}
        className={cn('floating-panel w-80 p-4', className)}
        {...props}
      />
    </PopoverPrimitive.Portal>
  )
}

export function Popover({
  trigger,
  ...props
}: PanelProps & { trigger: ReactElement }) {
  return (
    <PopoverPrimitive.Root>
      <PopoverPrimitive.Trigger asChild>{trigger}</PopoverPrimitive.Trigger>
      <Panel {...props} />
    </PopoverPrimitive.Root>
  )
}

/** An open popover beside `anchor`, for pages with too many triggers to give each its own. */
export function AnchoredPopover({
  anchor,
  onClose,
  ...props
}: PanelProps & { anchor: HTMLElement; onClose: () => void }) {
  const returnFocus = useFocusReturn()
  return (
    <PopoverPrimitive.Root open onOpenChange={onClose}>
      <PopoverPrimitive.Anchor virtualRef={{ current: anchor }} />
      <Panel onCloseAutoFocus={returnFocus} {...props} />
    </PopoverPrimitive.Root>
  )
}
