import { useRateField } from '@kardhara/client/rates/editing/editor-fields.ts'
import {
  FormDateField,
  FormSelectField,
  FormTextField,
} from '@/components/ui/form-fields.tsx'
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
    return <FormSelectField field={field} options={options} {...labels} />
  if (control === 'date')
    return (
      <FormDateField
        field={field}
        isClearable={name === 'effectiveTo'}
        {...labels}
      />
    )
  return (
    <FormTextField
      field={field}
      multiline={control === 'multiline'}
      autoCorrect={false}
      inputMode={control === 'decimal' ? 'decimal' : 'text'}
      {...labels}
    />
  )
}
