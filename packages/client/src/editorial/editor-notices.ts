import type { TFunction } from 'i18next'

import type { Tone } from '@kardhara/tokens/colors.ts'
import type { EditorView } from './use-editor-source.ts'
import type { ResourceFormState } from './use-resource-form.ts'

export interface EditorAction {
  label: string
  run: () => void
}

export interface EditorNotice {
  tone: Tone
  title: string
  message?: string
  actions: Array<EditorAction>
}

interface NoticeInputs {
  view: EditorView | undefined
  formState: ResourceFormState
  errorMessage: string | undefined
  closeReview: () => void
  applyPendingImport: () => void
}

export function listEditorNotices(
  t: TFunction<'editorial'>,
  {
    view,
    formState,
    errorMessage,
    closeReview,
    applyPendingImport,
  }: NoticeInputs,
) {
  const {
    hasConflict,
    isDirty,
    isRestored,
    areErrorsShown,
    invalidFieldNames,
    keepChanges,
    discardChanges,
  } = formState
  const notices: Array<EditorNotice> = []

  if (hasConflict) {
    notices.push({
      tone: 'danger',
      title: t('conflict.title'),
      message: isDirty ? t('conflict.message') : undefined,
      actions: [
        { label: t('conflict.takeTheirs'), run: discardChanges },
        ...(isDirty
          ? [{ label: t('conflict.keepMine'), run: keepChanges }]
          : []),
      ],
    })
  } else if (errorMessage) {
    notices.push({
      tone: 'danger',
      title: t('notSaved'),
      message: errorMessage,
      actions: [],
    })
  }
  if (areErrorsShown && invalidFieldNames.length > 0) {
    notices.push({
      tone: 'danger',
      title: t('invalidFields', { count: invalidFieldNames.length }),
      actions: [],
    })
  }
  if (isRestored && !hasConflict) {
    notices.push({
      tone: 'accent',
      title: t('restored'),
      actions: [{ label: t('discardChanges'), run: discardChanges }],
    })
  }
  if (view?.pendingImport) {
    notices.push({
      tone: 'warning',
      title: t('pending.title', { count: view.pendingImport.resourceCount }),
      message: view.reviewReason ?? t('pending.message'),
      actions: [
        { label: t('pending.apply'), run: applyPendingImport },
        { label: t('pending.discard'), run: closeReview },
      ],
    })
  } else if (view?.reviewReason) {
    notices.push({
      tone: 'warning',
      title: t('sections.review'),
      message: view.reviewReason,
      actions: [{ label: t('markReviewed'), run: closeReview }],
    })
  }
  return notices
}
