import { FormDateField, FormTextField } from '@/components/ui/form-fields.tsx'
import type { FieldControl } from '@kardhara/client/deadlines/use-deadline-form.ts'
import type { AnyFieldApi } from '@tanstack/react-form'

interface DeadlineFieldProps {
  control: FieldControl
  field: AnyFieldApi
  label: string
  hint: string
}

export function DeadlineField({ control, ...props }: DeadlineFieldProps) {
  return control === 'date' ? (
    <FormDateField {...props} />
  ) : (
    <FormTextField multiline={control === 'multiline'} {...props} />
  )
}
