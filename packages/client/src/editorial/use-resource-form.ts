import { resourceFormSchema } from '@kardhara/core/editorial/resource-form.ts'
import { useForm, useStore } from '@tanstack/react-form'
import { useEffect, useMemo, useState } from 'react'
import { usePlatform } from '../app-context.ts'
import { diffForms } from './unsaved-edit.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { EditorSource } from './use-editor-source.ts'

/** Holds the form's values, the saved version that they are based on, and their copy on the device. */
export function useResourceForm({
  view,
  savedForm,
  storageKey,
  unsavedEdit,
}: EditorSource) {
  const { storage } = usePlatform()
  const [base, setBase] = useState({
    form: savedForm,
    version: unsavedEdit ? unsavedEdit.baseVersion : view?.version,
    initialValues: { ...savedForm, ...unsavedEdit?.changes },
    isRestored: unsavedEdit !== null,
  })
  const [areErrorsShown, setAreErrorsShown] = useState(false)
  const form = useForm({ defaultValues: base.initialValues })
  const values = useStore(form.store, (state) => state.values)
  const changes = useMemo(
    () => diffForms(base.form, values),
    [base.form, values],
  )
  const isDirty = Object.keys(changes).length > 0

  useEffect(() => {
    const write = isDirty
      ? storage.setItem(
          storageKey,
          JSON.stringify({ baseVersion: base.version, changes }),
        )
      : storage.removeItem(storageKey)
    // With storage full, the text is still in the form and leaving still asks first.
    write.catch(() => undefined)
  }, [storage, storageKey, isDirty, base.version, changes])

  function rebaseForm(
    baseForm: ResourceForm,
    version: string | undefined,
    keptChanges: Partial<ResourceForm> = {},
  ) {
    const initialValues = { ...baseForm, ...keptChanges }
    setBase({ form: baseForm, version, initialValues, isRestored: false })
    setAreErrorsShown(false)
    form.reset(initialValues)
  }

  const issuesByField: Partial<Record<string, Array<{ message: string }>>> =
    form.parseValuesWithSchema(resourceFormSchema)?.fields ?? {}
  return {
    form,
    values,
    isDirty,
    isRestored: base.isRestored && isDirty,
    baseVersion: base.version,
    hasConflict: view?.version !== base.version,
    invalidFieldNames: Object.keys(issuesByField),
    getErrorKey: (fieldName: string) =>
      areErrorsShown ? issuesByField[fieldName]?.[0]?.message : undefined,
    areErrorsShown,
    showErrors: () => setAreErrorsShown(true),
    rebaseForm,
    clearStoredChanges: () => void storage.removeItem(storageKey),
    discardChanges: () => rebaseForm(savedForm, view?.version),
    /** Takes the other editor's version, with this editor's changed fields on top. */
    keepChanges: () => rebaseForm(savedForm, view?.version, changes),
  }
}

export type ResourceFormState = ReturnType<typeof useResourceForm>
