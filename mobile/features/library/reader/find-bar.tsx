import { MAX_FIND_LENGTH } from '@kardhara/client/library/use-find.ts'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native-css/components'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useColors } from '@/theme/use-colors.ts'
import type { Find } from '@kardhara/client/library/use-find.ts'

export function FindBar({ find }: { find: Find }) {
  const { t } = useTranslation('reader')
  const colors = useColors()

  return (
    <View className="flex-row items-center border-t border-b border-line bg-card pr-1.5 pl-4">
      <TextInput
        autoFocus
        aria-label={t('find.label')}
        placeholder={t('find.label')}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_FIND_LENGTH}
        maxFontSizeMultiplier={1.4}
        value={find.query}
        onChangeText={find.changeQuery}
        className="min-h-12 min-w-0 flex-1 font-sans text-[16px] text-ink web:outline-none"
      />
      <Text
        aria-live="polite"
        variant="caption"
        maxFontSizeMultiplier={1.2}
        className="px-1"
      >
        {find.summary}
      </Text>
      <IconButton
        icon={ChevronUp}
        label={t('find.previous')}
        isDisabled={!find.hasMatches}
        onPress={() => find.moveBy(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('find.next')}
        isDisabled={!find.hasMatches}
        onPress={() => find.moveBy(1)}
      />
      <IconButton
        icon={X}
        label={t('find.close')}
        onPress={() => find.setIsOpen(false)}
      />
    </View>
  )
}
