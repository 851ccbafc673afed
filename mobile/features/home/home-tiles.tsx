import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Pressable, View } from 'react-native-css/components'
import { TONE_FILL_CLASSES, cn } from '@/components/ui/class-names.ts'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { DESTINATION_ICONS } from '@/features/shell/destination-icons.ts'
import { openPath } from '@/navigation/open-path.ts'
import type { HomeModel } from '@kardhara/client/home/use-home.ts'

/** Fits the longest label at the default text size. */
const MIN_TILE_WIDTH = 80
/** Each divides the twelve tiles into full rows. */
const COLUMN_COUNTS = [6, 4, 3]

export function HomeTiles({ tiles }: Pick<HomeModel, 'tiles'>) {
  const { t } = useTranslation('home')
  const { width, fontScale } = useWindowDimensions()
  const columnCount =
    COLUMN_COUNTS.find(
      (count) => width / count >= MIN_TILE_WIDTH * fontScale,
    ) ?? 2
  return (
    <View
      role="navigation"
      aria-label={t('browse')}
      className="-mx-2.5 flex-row flex-wrap gap-y-3.5"
    >
      {tiles.map(({ name, path, label, tone }) => (
        <Pressable
          key={name}
          role="link"
          onPress={() => openPath(path)}
          className="items-center gap-1.5 active:opacity-60"
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
        >
          <View
            className={cn(
              'h-13 w-13 items-center justify-center rounded-[16px]',
              TONE_FILL_CLASSES[tone],
            )}
          >
            <Icon icon={DESTINATION_ICONS[name]} color={tone} size={24} />
          </View>
          <Text className="text-center font-medium text-xs">{label}</Text>
        </Pressable>
      ))}
    </View>
  )
}
