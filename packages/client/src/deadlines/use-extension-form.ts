import { extensionSchema } from '@kardhara/core/deadlines/deadline-inputs.ts'
import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../api/trpc.ts'
import { useMutationForm } from '../forms/use-mutation-form.ts'
import type {
  Deadline,
  ExtensionContent,
} from '@kardhara/core/deadlines/deadline.ts'

const EXTENSION_FIELDS = [
  { name: 'dueOn', control: 'date' },
  { name: 'source', control: 'text' },
  { name: 'appliesTo', control: 'multiline' },
] as const

export function useExtensionForm(
  { id, revision }: Deadline,
  onPublished: () => void,
) {
  const { t } = useTranslation('deadlines')
  const trpc = useTRPC()
  const api = useTRPCClient().deadlines
  const queryClient = useQueryClient()
  const extensionForm = useMutationForm({
    defaultValues: { dueOn: '', appliesTo: '', source: '' },
    schema: extensionSchema,
    onSubmit: publishExtension,
  })

  async function publishExtension(extension: ExtensionContent): Promise<void> {
    await api.extend.mutate({ id, revision, extension })
    await queryClient.invalidateQueries(trpc.deadlines.pathFilter())
    extensionForm.form.reset()
    onPublished()
  }

  const fields = EXTENSION_FIELDS.map((field) => ({
    ...field,
    label: t(`editor.extensions.${field.name}`),
    hint: t(`editor.extensions.${field.name}Hint`),
  }))
  return { ...extensionForm, fields }
}
