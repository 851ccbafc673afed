import { openPath } from '@/navigation/open-path.ts'
import { Button } from './button.tsx'
import type { ButtonProps } from './button.tsx'

export function LinkButton({
  path,
  ...props
}: Omit<ButtonProps, 'onPress' | 'role'> & { path: string }) {
  return (
    <Button
      role="link"
      variant="secondary"
      onPress={() => openPath(path)}
      {...props}
    />
  )
}
