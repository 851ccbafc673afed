import { settlementFieldsSchema } from '@kardhara/core/rates/rate-editor-inputs.ts'
import { useStore } from '@tanstack/react-form'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../../api/trpc.ts'
import { useMutationForm } from '../../forms/use-mutation-form.ts'
import { useScreenState } from '../../state/screen-state.ts'
import { useConfirmation } from '../../state/use-confirmation.ts'
import {
  buildInstructionCard,
  parseInstructionKey,
} from './instruction-cards.ts'
import {
  FORM_SOURCE_OPTIONS,
  useEditCompletion,
} from './use-edit-completion.ts'
import type { RestatementFields } from '@kardhara/core/rates/rate-editor-inputs.ts'
import type {
  EntryRestatement,
  InstructionKey,
} from '@kardhara/core/rates/rate-review.ts'
import type { ApiOutputs } from '../../api/trpc.ts'

export type InstructionDetail = ApiOutputs['rates']['editor']['getInstruction']

const NUMBER_FIELD_NAMES = ['action', 'schedule', 'serial', 'item'] as const
const CELL_FIELD_NAMES = [
  'codeText',
  'printedRate',
  'description',
  'condition',
] as const
const EMPTY_CELLS = {
  codeText: '',
  description: '',
  printedRate: '',
  condition: '',
}

function toFields({
  schedule,
  serial,
  item,
  cells,
}: EntryRestatement): RestatementFields {
  return {
    action: cells ? 'set' : 'omit',
    schedule: schedule ?? '',
    serial,
    item: item ?? '',
    ...(cells ?? EMPTY_CELLS),
  }
}

export function useInstructionDetail(params: Partial<InstructionKey>) {
  const { getInstruction } = useTRPC().rates.editor
  const query = useQuery(
    getInstruction.queryOptions(
      parseInstructionKey(params),
      FORM_SOURCE_OPTIONS,
    ),
  )
  return useScreenState(query)
}

/** The form in which an editor states how the entries read after an instruction. */
export function useSettlementForm(review: InstructionDetail) {
  const { t } = useTranslation('rateEditor')
  const api = useTRPCClient().rates.editor
  const confirmation = useConfirmation()
  const { isComplete, complete } = useEditCompletion()
  const { key, reason, effectiveFrom } = review
  const editor = useMutationForm({
    defaultValues: {
      effectiveFrom,
      restatements: (reason ? review.namedEntries : review.restatements).map(
        toFields,
      ),
    },
    schema: settlementFieldsSchema,
    async onSubmit(fields) {
      await api.settleInstruction.mutate({ key, fields })
      complete(t('instructions.settledToast'))
    },
  })
  const { form } = editor
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const restatements = useStore(
    form.store,
    (state) => state.values.restatements,
  )

  const requestReopening = () =>
    confirmation.request({
      title: t('instructions.reopenTitle'),
      message: t('instructions.reopenMessage'),
      confirmLabel: t('instructions.reopen'),
      async run() {
        await api.reopenInstruction.mutate(key)
        complete(t('instructions.reopenedToast'))
      },
    })

  return {
    ...editor,
    confirmation,
    isComplete,
    hasUnsavedChanges: isDirty && !isComplete,
    card: buildInstructionCard(t, review),
    submitLabel: t(
      restatements.length > 0
        ? 'instructions.settle'
        : 'instructions.settleWithoutChange',
    ),
    requestReopening: reason ? undefined : requestReopening,
    addEntry: () =>
      form.pushFieldValue(
        'restatements',
        toFields({
          schedule: null,
          serial: '',
          item: null,
          cells: EMPTY_CELLS,
        }),
      ),
    entries: restatements.map(({ action }, index) => ({
      title: t('instructions.entry', { number: index + 1 }),
      removeLabel: t('instructions.removeEntry', { number: index + 1 }),
      remove: () => void form.removeFieldValue('restatements', index),
      fields: [
        ...NUMBER_FIELD_NAMES,
        ...(action === 'set' ? CELL_FIELD_NAMES : []),
      ].map((name) => ({
        name,
        path: `restatements[${index}].${name}` as const,
      })),
    })),
  }
}
