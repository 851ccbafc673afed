import { Navigate } from '@tanstack/react-router'
import { Plus, X } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  useInstructionDetail,
  useSettlementForm,
} from '@kardhara/client/rates/editing/use-settlement-form.ts'
import { RATE_EDITOR_PATH } from '@kardhara/client/rates/editing/instruction-cards.ts'
import { ConfirmationDialog } from '#/components/data/confirmation-dialog.tsx'
import { LeaveGuard } from '#/components/data/leave-guard.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Button, IconButton } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Form, FormError } from '#/components/ui/form.tsx'
import { InstructionList } from './instruction-list.tsx'
import { RateField } from './rate-field.tsx'
import { RateFormPage } from './rate-form-page.tsx'
import type { InstructionDetail } from '@kardhara/client/rates/editing/use-settlement-form.ts'

function SettlementForm({ review }: { review: InstructionDetail }) {
  const { t } = useTranslation('rateEditor', { keyPrefix: 'instructions' })
  const { form, ...editor } = useSettlementForm(review)
  if (editor.isComplete)
    return <Navigate to={RATE_EDITOR_PATH} replace ignoreBlocker />

  return (
    <Form onSubmit={editor.submit}>
      <InstructionList cards={[editor.card]} />
      <p className="text-muted">
        {t('explanation')}{' '}
        <PathLink path={review.source.path} className="link underline">
          {t('openSource')}
        </PathLink>
      </p>
      <div className="sm:w-1/2">
        <form.Field name="effectiveFrom">
          {(field) => <RateField name="effectiveFrom" field={field} />}
        </form.Field>
      </div>
      {editor.entries.map(({ title, fields, removeLabel, remove }) => (
        <Card
          key={title}
          role="group"
          aria-label={title}
          className="grid gap-4 sm:grid-cols-2"
        >
          <div className="flex items-center justify-between sm:col-span-2">
            <h2 className="font-semibold">{title}</h2>
            <IconButton icon={X} label={removeLabel} onClick={remove} />
          </div>
          {fields.map(({ name, path }) => (
            <form.Field key={path} name={path}>
              {(field) => <RateField name={name} field={field} />}
            </form.Field>
          ))}
        </Card>
      ))}
      <FormError message={editor.errorMessage} />
      <div className="flex flex-wrap gap-3">
        <Button
          variant="secondary"
          icon={Plus}
          className="mr-auto"
          onClick={editor.addEntry}
        >
          {t('addEntry')}
        </Button>
        {editor.requestReopening && (
          <Button variant="secondary" onClick={editor.requestReopening}>
            {t('reopen')}
          </Button>
        )}
        <Button type="submit" isLoading={editor.isPending}>
          {editor.submitLabel}
        </Button>
      </div>
      <ConfirmationDialog {...editor.confirmation} />
      <LeaveGuard isActive={editor.hasUnsavedChanges} />
    </Form>
  )
}

function SettlementLoader() {
  // The parameters empty while the router leaves this page, which must not start another request.
  const [params] = useState(useQueryParams()[0])
  return (
    <ScreenStateView state={useInstructionDetail(params)}>
      {(review) => <SettlementForm review={review} />}
    </ScreenStateView>
  )
}

export function SettlementPage() {
  const { t } = useTranslation('rateEditor')
  return (
    <RateFormPage title={t('instructions.title')}>
      <SettlementLoader />
    </RateFormPage>
  )
}
