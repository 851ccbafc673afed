import { Ellipsis } from 'lucide-react'
import { DropdownMenu } from 'radix-ui'
import { IconButton } from './button.tsx'
import { cn } from './class-names.ts'
import type { LucideIcon } from 'lucide-react'
import type { ReactElement } from 'react'

export interface MenuItem {
  label: string
  icon?: LucideIcon
  onSelect: () => void
  isDestructive?: boolean
  disabled?: boolean
}

interface MenuProps {
  label: string
  items: ReadonlyArray<MenuItem>
  /** Replaces the default "⋯" button. */
  trigger?: ReactElement
}

export function Menu({ label, items, trigger }: MenuProps) {
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>
        {trigger ?? <IconButton label={label} icon={Ellipsis} />}
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          sideOffset={6}
          collisionPadding={12}
          className="floating-panel min-w-44 p-1"
        >
          {items.map(({ icon: Icon, ...item }) => (
            <DropdownMenu.Item
              key={item.label}
              disabled={item.disabled}
              onSelect={item.onSelect}
              className={cn(
                'menu-item outline-none',
                item.isDestructive && 'text-danger',
              )}
            >
              {Icon && <Icon />}
              {item.label}
            </DropdownMenu.Item>
          ))}
        </DropdownMenu.Content>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  )
}
