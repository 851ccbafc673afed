import {
  EMPTY_VERSION_FIELDS,
  versionFieldsSchema,
} from '@kardhara/core/rates/rate-editor-inputs.ts'
import { useStore } from '@tanstack/react-form'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../../api/trpc.ts'
import { useMutationForm } from '../../forms/use-mutation-form.ts'
import { useScreenState } from '../../state/screen-state.ts'
import { useConfirmation } from '../../state/use-confirmation.ts'
import {
  FORM_SOURCE_OPTIONS,
  useEditCompletion,
} from './use-edit-completion.ts'
import type { VersionFields } from '@kardhara/core/rates/rate-editor-inputs.ts'
import type { EditableRateVersion } from '@kardhara/core/rates/rate-review.ts'

const MAIN_FIELD_NAMES = [
  'codeText',
  'treatment',
  'description',
  'ratePct',
  'cessPct',
  'effectiveFrom',
  'effectiveTo',
  'notification',
  'condition',
] as const
export const ENTRY_FIELD_NAMES = [
  'schedule',
  'serial',
  'item',
  'principalNotification',
] as const

function toFields(version: EditableRateVersion): VersionFields {
  return {
    codeText: version.codeText,
    description: version.description,
    condition: version.condition ?? '',
    treatment: versionFieldsSchema.shape.treatment.parse(version.treatment),
    ratePct: version.ratePct ?? '',
    cessPct: version.cessPct ?? '',
    effectiveFrom: version.effectiveFrom,
    effectiveTo: version.effectiveTo ?? '',
    notification: version.sourceLabel,
    principalNotification:
      version.principalPath === version.sourcePath
        ? ''
        : version.principalLabel,
    schedule: version.schedule ?? '',
    serial: version.serial ?? '',
    item: version.item ?? '',
  }
}

export function useSavedVersion(id: string) {
  const query = useQuery(
    useTRPC().rates.editor.getVersion.queryOptions({ id }, FORM_SOURCE_OPTIONS),
  )
  return useScreenState(query)
}

/** The form for a new version, or for `saved`. */
export function useVersionForm(saved?: EditableRateVersion) {
  const { t } = useTranslation(['rateEditor', 'common'])
  const api = useTRPCClient().rates.editor
  const confirmation = useConfirmation()
  const { isComplete, complete } = useEditCompletion()
  const editor = useMutationForm({
    defaultValues: saved ? toFields(saved) : EMPTY_VERSION_FIELDS,
    schema: versionFieldsSchema,
    async onSubmit(fields) {
      await api.saveVersion.mutate({ id: saved?.id, fields })
      complete(t('versions.saved'))
    },
  })
  const isDirty = useStore(editor.form.store, (state) => !state.isDefaultValue)
  const isTaxable = useStore(
    editor.form.store,
    (state) => state.values.treatment === 'taxable',
  )

  return {
    ...editor,
    confirmation,
    isComplete,
    hasUnsavedChanges: isDirty && !isComplete,
    mainFieldNames: MAIN_FIELD_NAMES.filter(
      (name) => isTaxable || name !== 'ratePct',
    ),
    requestDeletion:
      saved &&
      (() =>
        confirmation.request({
          title: t('versions.deleteTitle'),
          message: t('versions.deleteMessage'),
          confirmLabel: t('common:actions.delete'),
          async run() {
            await api.deleteVersion.mutate({ id: saved.id })
            complete(t('versions.deleted'))
          },
        })),
  }
}
