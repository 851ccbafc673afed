import { useRateField } from '@kardhara/client/rates/editing/editor-fields.ts'
import {
  SelectField,
  TextField,
  TextareaField,
} from '#/components/ui/field.tsx'
import type { RateFieldName } from '@kardhara/client/rates/editing/editor-fields.ts'
import type { AnyFieldApi } from '@tanstack/react-form'

export function RateField({
  name,
  field,
}: {
  name: RateFieldName
  field: AnyFieldApi
}) {
  const { control, options, ...labels } = useRateField(name)
  if (control === 'select')
    return <SelectField field={field} options={options} {...labels} />
  if (control === 'multiline')
    return (
      <TextareaField
        field={field}
        rows={3}
        className="sm:col-span-2"
        {...labels}
      />
    )
  return (
    <TextField
      field={field}
      type={control === 'date' ? 'date' : 'text'}
      inputMode={control === 'decimal' ? 'decimal' : undefined}
      {...labels}
    />
  )
}
