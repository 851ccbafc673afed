import { MARK } from '@kardhara/tokens/mark.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Path, Rect, Svg } from 'react-native-svg'
import { Text } from '@/components/ui/text.tsx'

const MARK_SIZE = 34

export function Wordmark() {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg
        aria-hidden
        style={{ flexShrink: 0 }}
        width={MARK_SIZE}
        height={MARK_SIZE}
        viewBox={`0 0 ${MARK.size} ${MARK.size}`}
      >
        <Rect
          width={MARK.size}
          height={MARK.size}
          rx={MARK.cornerRadius}
          fill={MARK.background}
        />
        {MARK.strokes.map(({ path, color }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={MARK.strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Text
        variant="title"
        className="font-serif-semibold"
        maxFontSizeMultiplier={1.2}
      >
        {t('appName')}
      </Text>
    </View>
  )
}
