import { revalidateLogic, useForm } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import type { z } from 'zod'

interface MutationFormOptions<TValues> {
  defaultValues: TValues
  schema: z.ZodType<TValues, TValues>
  /** Receives the values as `schema` normalizes them. If it rejects, the form keeps its text. */
  onSubmit: (values: TValues) => Promise<unknown>
}

/** A form that sends one call. It validates on submit, and from then on as the user types. */
export function useMutationForm<TValues>({
  defaultValues,
  schema,
  onSubmit,
}: MutationFormOptions<TValues>) {
  const translateError = useErrorTranslator()
  const mutation = useMutation({
    mutationFn: (values: TValues) => onSubmit(values),
  })
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: {
      onChange() {
        if (mutation.isError) mutation.reset()
      },
    },
    onSubmit: ({ value }) =>
      mutation.mutateAsync(schema.parse(value)).catch(() => undefined),
  })

  return {
    form,
    submit() {
      if (!form.state.isSubmitting) void form.handleSubmit()
    },
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
    errorMessage: mutation.error ? translateError(mutation.error) : undefined,
    clearError: mutation.reset,
  }
}
