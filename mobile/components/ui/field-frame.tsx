import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { cn } from './class-names.ts'
import { Icon } from './icon.tsx'
import { Text } from './text.tsx'
import { useAnnouncement } from './use-announcement.ts'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

export interface FieldFrameProps {
  label: string
  /** Keeps the label for screen readers only, as in a composer. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  counter?: { count: number; limit: number }
  className?: string
}

export function getControlClassName(error: string | undefined): string {
  return cn(
    'min-h-12 rounded-control border bg-card px-3.5 py-2.5',
    error ? 'border-danger' : 'border-line-strong',
  )
}

/** The label above a control, and its hint, error and counter below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const { t } = useTranslation('shell')
  useAnnouncement(error)
  return (
    <View className={cn('gap-1.5', className)}>
      {!isLabelHidden && <Text className="font-medium text-sm">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            className={cn('flex-1', error && 'text-danger')}
          >
            {error ?? hint}
          </Text>
          {counter && (
            <Text
              variant="caption"
              className={cn(counter.count > counter.limit && 'text-danger')}
            >
              {t('characterCount', {
                length: counter.count,
                limit: counter.limit,
              })}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  )
}

interface PickerButtonProps {
  label: string
  text: string
  isPlaceholder: boolean
  icon: LucideIcon
  error?: string
  isDisabled?: boolean
  onPress: () => void
}

/** A control that looks like a field and opens a picker. */
export function PickerButton({
  label,
  text,
  isPlaceholder,
  icon,
  error,
  isDisabled,
  onPress,
}: PickerButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      className={cn(
        getControlClassName(error),
        'shrink grow flex-row items-center gap-2 active:bg-shell',
        isDisabled && 'opacity-50',
      )}
    >
      <Text className={cn('flex-1', isPlaceholder && 'text-muted')}>
        {text}
      </Text>
      <Icon icon={icon} size={18} />
    </Pressable>
  )
}
