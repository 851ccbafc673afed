import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, useWindowDimensions } from 'react-native'
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
} from 'react-native-css/components'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './icon-button.tsx'
import { Text } from './text.tsx'
import { ToastHost } from './toast.tsx'
import type { ReactNode } from 'react'

interface SheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  role?: 'dialog' | 'alertdialog'
  /** Pinned below the scrolling content. */
  footer?: ReactNode
  children: ReactNode
}

const SLIDE_DURATION_MS = 220

/** Not an `entering` animation, which restores the initial layout even if content or the keyboard has changed it. */
function SlideInView({ children }: { children: ReactNode }) {
  const offset = useSharedValue(useWindowDimensions().height)
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }))

  useEffect(() => {
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }))
  }, [offset])

  return (
    <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
      {children}
    </Animated.View>
  )
}

export function Sheet({
  isOpen,
  onClose,
  title,
  role = 'dialog',
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // The modal itself is not animated, because iOS cannot present one while another is still closing.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={isOpen}
      onRequestClose={onClose}
      role={role}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 bg-[#0000006b]"
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="grow"
          style={{ minHeight: insets.top + 32 }}
        />
        <SlideInView>
          <View
            onAccessibilityEscape={onClose}
            className="w-full max-w-160 shrink self-center rounded-t-sheet bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pt-3 pr-2 pb-1 pl-4">
              <Text variant="heading" className="flex-1" numberOfLines={3}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('actions.close')}
                color="muted"
                onPress={onClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pt-1 pb-4"
            >
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-4 pb-4">{footer}</View> : null}
          </View>
        </SlideInView>
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  )
}
