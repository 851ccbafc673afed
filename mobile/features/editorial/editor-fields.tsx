import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ResourcePicker } from '@/components/data/resource-picker.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { DateField } from '@/components/ui/date-field.tsx'
import { FieldFrame, PickerButton } from '@/components/ui/field-frame.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { SelectField } from '@/components/ui/select.tsx'
import { SwitchRow } from '@/components/ui/switch-row.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import type {
  EditorField,
  EditorList,
} from '@kardhara/client/editorial/use-editor-fields.ts'

function ResourceField({
  field: { label, hint, error, text, setValue },
}: {
  field: EditorField
}) {
  const { t } = useTranslation('editorial')
  const [isPicking, setIsPicking] = useState(false)
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className="flex-row items-center">
        <PickerButton
          label={label}
          text={text || t('chooseResource')}
          isPlaceholder={!text}
          icon={Search}
          error={error}
          onPress={() => setIsPicking(true)}
        />
        {text ? (
          <IconButton
            icon={X}
            label={t('clearField', { label })}
            onPress={() => setValue('')}
          />
        ) : null}
      </View>
      {isPicking && (
        <ResourcePicker
          title={label}
          onPick={(resource) => setValue(resource.path)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  )
}

function Field({ field }: { field: EditorField }) {
  const { kind, label, hint, error, text, setValue } = field
  const frameProps = { label, hint, error, value: text }
  switch (kind) {
    case 'resource':
      return <ResourceField field={field} />
    case 'switch':
      return (
        <SwitchRow
          label={label}
          description={hint}
          value={field.isChecked}
          onChange={setValue}
          className="px-0"
        />
      )
    case 'select':
      return (
        <SelectField
          {...frameProps}
          options={field.options ?? []}
          onChange={setValue}
        />
      )
    case 'date':
      return <DateField {...frameProps} isClearable onChange={setValue} />
    case 'url':
      return (
        <TextField
          {...frameProps}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={setValue}
        />
      )
    case 'document':
      return (
        <TextField
          {...frameProps}
          multiline
          autoCorrect={false}
          inputClassName="h-72 font-serif"
          onChangeText={setValue}
        />
      )
    default:
      return (
        <TextField
          {...frameProps}
          multiline={kind === 'paragraph'}
          inputClassName={kind === 'paragraph' ? 'min-h-20' : undefined}
          autoCorrect={false}
          onChangeText={setValue}
        />
      )
  }
}

export function EditorFields({ fields }: { fields: Array<EditorField> }) {
  return (
    <View className="gap-4">
      {fields.map((field) => (
        <Field key={field.name} field={field} />
      ))}
    </View>
  )
}

export function EditorListSection({ list }: { list: EditorList }) {
  return (
    <Section title={list.title}>
      {list.items.map(({ label, fields, removeLabel, removeItem }) => (
        <Card key={label} className="pt-1">
          <View role="group" aria-label={label}>
            <View className="flex-row items-center justify-between">
              <Text variant="overline">{label}</Text>
              <IconButton
                icon={Trash}
                label={removeLabel}
                onPress={removeItem}
                className="-mr-3"
              />
            </View>
            <EditorFields fields={fields} />
          </View>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={list.addLabel}
        onPress={list.addItem}
      />
    </Section>
  )
}
