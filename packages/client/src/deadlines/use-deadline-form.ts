import { deadlineFieldsSchema } from '@kardhara/core/deadlines/deadline-inputs.ts'
import { FILER_TYPES, STATE_GROUPS } from '@kardhara/core/deadlines/deadline.ts'
import { useStore } from '@tanstack/react-form'
import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorCode } from '../api/api-errors.ts'
import { useTRPC, useTRPCClient } from '../api/trpc.ts'
import { defineClientService, useAppClient } from '../app-context.ts'
import { useMutationForm } from '../forms/use-mutation-form.ts'
import type { DeadlineFields } from '@kardhara/core/deadlines/deadline-inputs.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'

const DEADLINE_TEXT_FIELDS = [
  { name: 'form', control: 'text' },
  { name: 'period', control: 'text' },
  { name: 'title', control: 'text' },
  { name: 'originalDueOn', control: 'date' },
  { name: 'appliesTo', control: 'multiline' },
  { name: 'source', control: 'text' },
  { name: 'note', control: 'multiline' },
] as const

export type FieldControl = (typeof DEADLINE_TEXT_FIELDS)[number]['control']

const EMPTY_FIELDS: DeadlineFields = {
  form: '',
  period: '',
  title: '',
  originalDueOn: '',
  appliesTo: '',
  source: '',
  note: '',
  filerTypes: [...FILER_TYPES],
  stateGroup: 'all',
}

/** Signing in again unmounts the form, so values that an expired session could not save wait here. */
const getUnsavedFields = defineClientService(
  () => new Map<string, DeadlineFields>(),
)

/** An extension raises the revision without touching the fields. Any other newer revision must conflict. */
function getSeenRevision(opened: Deadline, latest: Deadline): number {
  const [openedFields, latestFields] = [opened, latest].map((deadline) =>
    JSON.stringify(deadlineFieldsSchema.parse(deadline)),
  )
  return openedFields === latestFields ? latest.revision : opened.revision
}

/** The form for a new deadline, or for the fields of `saved`. */
export function useDeadlineForm(saved?: Deadline) {
  const { t } = useTranslation('deadlines')
  const trpc = useTRPC()
  const api = useTRPCClient().deadlines
  const queryClient = useQueryClient()
  const client = useAppClient()
  const unsavedFields = getUnsavedFields(client)
  const unsavedKey = saved ? `${saved.id}:${saved.revision}` : 'new'

  const [opened] = useState(saved)
  const [errorCode, setErrorCode] = useState<string>()
  const [defaultValues] = useState(
    () =>
      unsavedFields.get(unsavedKey) ??
      (saved ? deadlineFieldsSchema.parse(saved) : EMPTY_FIELDS),
  )

  async function saveFields(fields: DeadlineFields) {
    try {
      await (saved
        ? api.update.mutate({
            id: saved.id,
            revision: getSeenRevision(opened ?? saved, saved),
            fields,
          })
        : api.create.mutate(fields))
    } catch (error) {
      setErrorCode(getErrorCode(error))
      if (getErrorCode(error) === 'common.signInRequired')
        unsavedFields.set(unsavedKey, fields)
      throw error
    }
    unsavedFields.delete(unsavedKey)
    client.platform.showToast(t('editor.saved'))
    void queryClient.invalidateQueries(trpc.deadlines.pathFilter())
  }

  const { form, ...submission } = useMutationForm({
    defaultValues,
    schema: deadlineFieldsSchema,
    onSubmit: saveFields,
  })
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const filerTypes = useStore(form.store, (state) => state.values.filerTypes)

  return {
    form,
    ...submission,
    hasUnsavedChanges: isDirty && !submission.isSuccess,
    hasConflict: errorCode === 'deadlines.editConflict',
    fields: DEADLINE_TEXT_FIELDS.map((field) => ({
      ...field,
      label: t(`editor.fields.${field.name}`),
      hint: t(`editor.fields.${field.name}Hint`),
    })),
    stateGroupOptions: STATE_GROUPS.map((value) => ({
      value,
      label: t(`stateGroup.${value}`),
    })),
    filerTypesError:
      filerTypes.length === 0 ? t('validation.filerTypes') : undefined,
    filerTypeToggles: FILER_TYPES.map((filerType) => ({
      label: t(`filer.${filerType}`),
      isSelected: filerTypes.includes(filerType),
      toggle: () =>
        form.setFieldValue(
          'filerTypes',
          FILER_TYPES.filter((each) =>
            each === filerType
              ? !filerTypes.includes(each)
              : filerTypes.includes(each),
          ),
        ),
    })),
  }
}

export type DeadlineFormState = ReturnType<typeof useDeadlineForm>
