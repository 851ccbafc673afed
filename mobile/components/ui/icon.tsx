import { useColors } from '@/theme/use-colors.ts'
import type { ColorName } from '@kardhara/tokens/colors.ts'
import type { LucideIcon } from 'lucide-react-native'

interface IconProps {
  icon: LucideIcon
  color?: ColorName
  fill?: ColorName
  size?: number
}

/** A decorative icon. The enclosing control supplies the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'muted',
  fill,
  size = 20,
}: IconProps) {
  const colors = useColors()
  return (
    <Glyph
      aria-hidden
      size={size}
      strokeWidth={1.8}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={{ flexShrink: 0 }}
    />
  )
}
