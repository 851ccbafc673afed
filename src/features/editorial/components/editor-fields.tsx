import { Plus, Trash2, X } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Section } from '#/components/data/page.tsx'
import { ResourcePicker } from '#/components/data/resource-picker.tsx'
import { Button, IconButton } from '#/components/ui/button.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { Field } from '#/components/ui/field.tsx'
import { CONTROL_CLASSES, Input, Textarea } from '#/components/ui/input.tsx'
import { Select } from '#/components/ui/select.tsx'
import { Switch } from '#/components/ui/switch.tsx'
import type {
  EditorField,
  EditorList,
} from '@kardhara/client/editorial/use-editor-fields.ts'
import type { AriaAttributes, ChangeEvent } from 'react'

type ControlProps = AriaAttributes & { id: string; field: EditorField }

function ResourceControl({ field, ...controlProps }: ControlProps) {
  const { t } = useTranslation('editorial')
  const [isPicking, setIsPicking] = useState(false)
  const text = field.text || t('chooseResource')
  return (
    <div className="flex items-center gap-1">
      <button
        type="button"
        {...controlProps}
        aria-label={`${field.label}: ${text}`}
        onClick={() => setIsPicking(true)}
        className={cn(
          CONTROL_CLASSES,
          'truncate text-left',
          !field.text && 'text-muted',
        )}
      >
        {text}
      </button>
      {field.text && (
        <IconButton
          icon={X}
          label={t('clearField', { label: field.label })}
          onClick={() => field.setValue('')}
        />
      )}
      {isPicking && (
        <ResourcePicker
          title={field.label}
          onPick={(resource) => field.setValue(resource.path)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </div>
  )
}

function Control({ field, ...controlProps }: ControlProps) {
  const textProps = {
    ...controlProps,
    value: field.text,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      field.setValue(event.target.value),
  }
  switch (field.kind) {
    case 'resource':
      return <ResourceControl field={field} {...controlProps} />
    case 'select':
      return (
        <Select
          {...controlProps}
          options={field.options ?? []}
          value={field.text}
          onChange={field.setValue}
        />
      )
    case 'paragraph':
      return (
        <Textarea
          {...textProps}
          rows={2}
          className="field-sizing-content max-h-60 min-h-9"
        />
      )
    case 'document':
      return (
        <Textarea
          {...textProps}
          rows={20}
          className="font-serif text-base leading-relaxed"
        />
      )
    default:
      return <Input {...textProps} type={field.kind} />
  }
}

export function EditorFields({ fields }: { fields: Array<EditorField> }) {
  return (
    <div className="grid min-w-0 grow gap-4 sm:grid-cols-2">
      {fields.map((field) => {
        const { name, kind, label, hint, error } = field
        if (kind === 'switch') {
          return (
            <Switch
              key={name}
              label={label}
              description={hint}
              isChecked={field.isChecked}
              onChange={field.setValue}
              className="col-span-full"
            />
          )
        }
        const isWide =
          kind === 'paragraph' || kind === 'document' || kind === 'url'
        return (
          <Field
            key={name}
            label={label}
            hint={hint}
            error={error}
            className={cn(isWide && 'col-span-full')}
          >
            {(controlProps) => <Control field={field} {...controlProps} />}
          </Field>
        )
      })}
    </div>
  )
}

export function EditorListSection({ list }: { list: EditorList }) {
  return (
    <Section title={list.title}>
      {list.items.map(({ label, fields, removeLabel, removeItem }) => (
        <div
          key={label}
          role="group"
          aria-label={label}
          className="flex gap-2 rounded-card border p-3"
        >
          <EditorFields fields={fields} />
          <IconButton
            icon={Trash2}
            label={removeLabel}
            onClick={removeItem}
            className="mt-6.5"
          />
        </div>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        onClick={list.addItem}
        className="self-start"
      >
        {list.addLabel}
      </Button>
    </Section>
  )
}
