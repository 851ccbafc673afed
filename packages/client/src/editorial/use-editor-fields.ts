import { RELATIONS_BY_STATUS } from '@kardhara/core/editorial/resource-form.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPCClient } from '../api/trpc.ts'
import { EDITOR_STEPS, defineEditorSteps } from './editor-layout.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { DeepKeys } from '@tanstack/react-form'
import type { EditorStep, FieldSpec, ListSpec } from './editor-layout.ts'
import type { ResourceFormState } from './use-resource-form.ts'

export interface EditorField extends Omit<FieldSpec, 'name'> {
  name: string
  label: string
  error: string | undefined
  /** For a `resource` field, the name of the chosen resource. */
  text: string
  isChecked: boolean
  setValue: (value: string | boolean) => void
}

export interface EditorList {
  name: string
  title: string
  addLabel: string
  addItem: () => void
  items: Array<{
    label: string
    fields: Array<EditorField>
    removeLabel: string
    removeItem: () => void
  }>
}

function useTargetLabels(values: ResourceForm): Map<string, string> {
  const trpcClient = useTRPCClient()
  const linkedPaths = [
    ...values.links,
    ...values.statusCauses,
    ...values.appealedFrom,
  ].map((item) => item.path)
  const paths = [
    ...new Set([
      ...linkedPaths,
      ...values.amendmentNotes.map((note) => note.sourcePath),
    ]),
  ].filter(Boolean)
  const { data: targets = [] } = useQuery({
    queryKey: ['editorTargets', paths],
    queryFn: () => trpcClient.editorial.resolvePaths.mutate({ paths }),
    enabled: paths.length > 0,
    placeholderData: keepPreviousData,
  })
  return new Map(
    targets.map((target) => [
      target.path,
      target.number && target.type !== 'case_law'
        ? formatResourceHeading(target)
        : target.title,
    ]),
  )
}

/** Binds the current step's fields to the form. */
export function useEditorFields({
  form,
  values,
  getErrorKey,
  invalidFieldNames,
}: ResourceFormState) {
  const { t, i18n } = useTranslation(['editorial', 'common'])
  const [step, setStep] = useState<EditorStep>('details')
  const targetLabels = useTargetLabels(values)
  const steps = defineEditorSteps(values, t)

  function dropDisallowedCauses() {
    const allowedRelations = RELATIONS_BY_STATUS[form.getFieldValue('status')]
    form.setFieldValue('statusCauses', (causes) =>
      causes.filter((cause) => allowedRelations.includes(cause.relation)),
    )
  }

  function bindField(spec: FieldSpec, namePrefix = ''): EditorField {
    const name = `${namePrefix}${spec.name}` as DeepKeys<ResourceForm>
    const value = form.getFieldValue(name) as string | boolean
    const errorKey = getErrorKey(name)
    return {
      ...spec,
      name,
      label: t(`fields.${spec.name}`),
      error: errorKey && i18n.t(errorKey, { defaultValue: errorKey }),
      text:
        (spec.kind === 'resource' && targetLabels.get(String(value))) ||
        String(value),
      isChecked: value === true,
      setValue(newValue) {
        form.setFieldValue(name, newValue)
        if (name === 'status') dropDisallowedCauses()
      },
    }
  }

  function bindList({ name, emptyItem, fields }: ListSpec): EditorList {
    return {
      name,
      title: t(`lists.${name}.title`),
      addLabel: t(`lists.${name}.add`),
      addItem: () => form.pushFieldValue(name, emptyItem),
      items: values[name].map((_item, index) => {
        const label = t(`lists.${name}.item`, { number: index + 1 })
        return {
          label,
          fields: fields.map((spec) => bindField(spec, `${name}[${index}].`)),
          removeLabel: t('removeItem', { label }),
          removeItem: () => void form.removeFieldValue(name, index),
        }
      }),
    }
  }

  function openFirstInvalidStep() {
    const invalidNames = invalidFieldNames.map((name) => name.split('[')[0])
    const invalidStep = EDITOR_STEPS.find((name) =>
      [...steps[name].fields, ...steps[name].lists].some((spec) =>
        invalidNames.includes(spec.name),
      ),
    )
    if (invalidStep) setStep(invalidStep)
  }

  return {
    step,
    setStep,
    nextStep: EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1],
    stepOptions: EDITOR_STEPS.map((value) => ({
      value,
      label: t(`steps.${value}`),
    })),
    fields: steps[step].fields.map((spec) => bindField(spec)),
    lists: steps[step].lists.map(bindList),
    openFirstInvalidStep,
  }
}
