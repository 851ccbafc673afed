import { useResourcePicker } from '@kardhara/client/library/use-resource-picker.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Card } from '@/components/ui/card.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { Sheet } from '@/components/ui/sheet.tsx'
import { Text } from '@/components/ui/text.tsx'
import { StatusBadge } from './resource-badges.tsx'
import { ScreenStateView } from './screen-state-view.tsx'
import type { ResourcePickerProps } from '@kardhara/client/library/use-resource-picker.ts'

/** A sheet that picks one published resource. It is open while it is mounted. */
export function ResourcePicker(props: ResourcePickerProps) {
  const { t } = useTranslation('discussions')
  const { text, setText, state, pickResource } = useResourcePicker(props)

  return (
    <Sheet isOpen title={props.title} onClose={props.onClose}>
      <SearchField
        autoFocus
        label={t('picker.search')}
        value={text}
        onChangeText={setText}
      />
      {/* Tall from the start, so that the field does not move as results arrive. */}
      <View className="min-h-160 gap-2">
        {state ? (
          <ScreenStateView
            state={state}
            empty={
              <Text role="status" variant="caption">
                {t('picker.empty')}
              </Text>
            }
          >
            {(resources) =>
              resources.map((resource) => (
                <Card
                  key={resource.id}
                  role="button"
                  className="gap-1 px-3.5 py-3"
                  onPress={() => pickResource(resource)}
                >
                  <View className="flex-row flex-wrap items-center gap-2">
                    <Text variant="caption" className="shrink font-medium">
                      {formatResourceHeading(resource)}
                    </Text>
                    <StatusBadge status={resource.displayStatus} />
                  </View>
                  <Text variant="label" numberOfLines={2}>
                    {resource.title}
                  </Text>
                </Card>
              ))
            }
          </ScreenStateView>
        ) : (
          <Text variant="caption">{t('picker.hint')}</Text>
        )}
      </View>
    </Sheet>
  )
}
