import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { useAppClient } from '../app-context.ts'
import { useIsOnline } from '../state/use-is-online.ts'
import { listEditorNotices } from './editor-notices.ts'
import { buildEditorPath } from './editor-paths.ts'
import { diffForms } from './unsaved-edit.ts'
import { useEditorFields } from './use-editor-fields.ts'
import { useResourceForm } from './use-resource-form.ts'
import type { ResourceForm } from '@kardhara/core/editorial/resource-form.ts'
import type { editorialStrings } from '../strings/editorial.ts'
import type { EditorAction } from './editor-notices.ts'
import type { EditorSource, EditorView } from './use-editor-source.ts'

interface Operation {
  name: keyof typeof editorialStrings.operations
  /** The values that the call saves. Changes beyond them stay in the form afterwards. */
  savedValues: ResourceForm
  /** Resolves to the resource afterwards, or to null once it is deleted. */
  call: () => Promise<EditorView | null>
}

/** `replacePath` moves to another address without adding to the history. */
export function useResourceEditor(
  source: EditorSource,
  replacePath: (path: string) => void,
) {
  const { t, i18n } = useTranslation('editorial')
  const { trpc, trpcClient, queryClient, platform } = useAppClient()
  const translateError = useErrorTranslator()
  const isOnline = useIsOnline()
  const formState = useResourceForm(source)
  const fieldState = useEditorFields(formState)
  const [unconfirmedOperation, setUnconfirmedOperation] = useState<Operation>()
  const [nextPath, setNextPath] = useState<string>()
  const { view, savedForm } = source
  const { form, values, isDirty, invalidFieldNames } = formState
  const api = trpcClient.editorial

  // Navigating in an effect lets the unsaved-changes guard see the saved form first.
  const navigate = useEffectEvent(replacePath)
  useEffect(() => {
    if (nextPath) navigate(nextPath)
  }, [nextPath])

  const mutation = useMutation({
    mutationFn: (operation: Operation) => operation.call(),
    onSuccess(newView, { name, savedValues }) {
      platform.showToast(t(`operations.${name}.done`))
      if (!newView) {
        formState.discardChanges()
        setNextPath('/editor')
        return
      }
      queryClient.setQueryData(
        trpc.editorial.get.queryKey({ id: newView.id }),
        newView,
      )
      formState.rebaseForm(
        newView.form,
        newView.version,
        diffForms(savedValues, form.state.values),
      )
      if (!view)
        setNextPath(
          buildEditorPath({ id: newView.id, type: newView.form.type }),
        )
    },
    onSettled() {
      setUnconfirmedOperation(undefined)
      void queryClient.invalidateQueries()
    },
  })

  const target = view && { id: view.id, version: formState.baseVersion ?? '' }

  function submitForm(name: 'save' | 'publish' | 'update') {
    if (invalidFieldNames.length > 0) {
      formState.showErrors()
      fieldState.openFirstInvalidStep()
      return
    }
    const operation = {
      name,
      savedValues: values,
      call: () =>
        api.save.mutate({ target, form: values, publish: name !== 'save' }),
    }
    if (name === 'save') mutation.mutate(operation)
    else setUnconfirmedOperation(operation)
  }

  function defineAction(
    name: Operation['name'],
    call: (
      versionedId: NonNullable<typeof target>,
    ) => Promise<EditorView | null>,
  ): EditorAction {
    return {
      label: t(`operations.${name}.label`),
      run: () =>
        target &&
        setUnconfirmedOperation({
          name,
          savedValues: savedForm,
          call: () => call(target),
        }),
    }
  }

  const closeReview = defineAction(
    view?.pendingImport ? 'discardImport' : 'closeReview',
    (input) => api.closeReview.mutate(input),
  )
  const applyImport = defineAction('applyImport', async ({ id }) => {
    await api.publish.mutate({
      items: [{ id, revision: view?.revision ?? 0 }],
      push: 'summary',
    })
    return api.get.query({ id })
  })
  const unpublish = defineAction('unpublish', (input) =>
    api.unpublish.mutate(input),
  )
  const deleteDraft = defineAction('delete', (input) =>
    api.deleteDraft.mutate(input).then(() => null),
  )
  const mainOperationName = view?.isPublished ? 'update' : 'publish'

  return {
    ...fieldState,
    view,
    title: view
      ? formatResourceHeading(savedForm)
      : t('newTitle', { type: i18n.t(`common:type.${values.type}`) }),
    isDirty,
    clearStoredChanges: formState.clearStoredChanges,
    isBusy: mutation.isPending,
    isDisabled: mutation.isPending || !isOnline,
    validForm: invalidFieldNames.length === 0 ? values : null,
    notices: listEditorNotices(t, {
      view,
      formState,
      errorMessage: mutation.error ? translateError(mutation.error) : undefined,
      closeReview: closeReview.run,
      applyPendingImport: applyImport.run,
    }),
    mainAction: {
      label: t(`operations.${mainOperationName}.label`),
      isAvailable: isDirty || !view?.isPublished,
      run: () => submitForm(mainOperationName),
    },
    secondAction: view?.isPublished
      ? unpublish
      : { label: t('operations.save.label'), run: () => submitForm('save') },
    deleteAction: view?.isDeletable ? deleteDraft : undefined,
    history: (view?.changes ?? []).map(
      ({ id, action, editorName, changedFields, createdAt }, index) => ({
        id,
        title: editorName
          ? t('history.byEditor', {
              action: t(`changeAction.${action}`),
              editorName,
            })
          : t(`changeAction.${action}`),
        subtitle: [
          formatTimestamp(createdAt),
          ...changedFields.map((field) =>
            t(`changedFields.${field}`, {
              defaultValue: t(`fields.${field}`, { defaultValue: '' }),
            }),
          ),
        ]
          .filter(Boolean)
          .join(' · '),
        restoreAction:
          index > 0
            ? defineAction('restore', (input) =>
                api.restore.mutate({ ...input, changeId: id }),
              )
            : undefined,
      }),
    ),
    confirmation: unconfirmedOperation && {
      title: t(`operations.${unconfirmedOperation.name}.question`),
      message: t(`operations.${unconfirmedOperation.name}.effect`),
      confirmLabel: t(`operations.${unconfirmedOperation.name}.label`),
      isDestructive: ['unpublish', 'delete', 'discardImport'].includes(
        unconfirmedOperation.name,
      ),
      showsPush: ['publish', 'update'].includes(unconfirmedOperation.name),
      confirm: () => mutation.mutate(unconfirmedOperation),
      cancel: () => setUnconfirmedOperation(undefined),
    },
  }
}

export type ResourceEditor = ReturnType<typeof useResourceEditor>
