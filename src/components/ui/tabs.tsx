import { Tabs as TabsPrimitive } from 'radix-ui'
import { Badge } from './badge.tsx'
import { cn } from './class-names.ts'
import type { ReactNode } from 'react'
import type { ChoiceProps } from './chips.tsx'

/** `children` is the panel of the selected tab. */
export function Tabs<TValue extends string>({
  label,
  options,
  value,
  onChange,
  className,
  children,
}: ChoiceProps<TValue> & { children: ReactNode }) {
  return (
    <TabsPrimitive.Root
      value={value}
      onValueChange={(selectedValue) => onChange(selectedValue as TValue)}
      className={cn('flex min-w-0 flex-col gap-4', className)}
    >
      <TabsPrimitive.List
        aria-label={label}
        className="flex overflow-x-auto border-b"
      >
        {options.map((option) => (
          <TabsPrimitive.Trigger
            key={option.value}
            value={option.value}
            className="tab"
          >
            {option.label}{' '}
            {option.count !== undefined && <Badge>{option.count}</Badge>}
          </TabsPrimitive.Trigger>
        ))}
      </TabsPrimitive.List>
      <TabsPrimitive.Content value={value} className="flex flex-col gap-4">
        {children}
      </TabsPrimitive.Content>
    </TabsPrimitive.Root>
  )
}
