import { Link2, X } from 'lucide-react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiscussionForm } from '@kardhara/client/discussions/use-discussion-form.ts'
import { buildCounter } from '@kardhara/core/account/member-text.ts'
import {
  BODY_LENGTH,
  TITLE_LENGTH,
} from '@kardhara/core/discussions/discussion-inputs.ts'
import { LeaveGuard } from '#/components/data/leave-guard.tsx'
import { ResourcePicker } from '#/components/data/resource-picker.tsx'
import { ResourceRow } from '#/components/data/resource-row.tsx'
import { useOpenPath } from '#/components/data/use-open-path.ts'
import { Button, IconButton } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { TextField, TextareaField } from '#/components/ui/field.tsx'
import { Form, FormError } from '#/components/ui/form.tsx'
import { TermsField } from './terms-field.tsx'
import { PostingGate } from './posting-gate.tsx'
import { PollFields } from './poll-fields.tsx'
import type {
  DiscussionFormModel,
  DiscussionFormOptions,
} from '@kardhara/client/discussions/use-discussion-form.ts'

function LinkedResourceField({
  model: { hasResource, resource, setResource },
}: {
  model: DiscussionFormModel
}) {
  const { t } = useTranslation('discussions')
  const [isPicking, setIsPicking] = useState(false)

  return hasResource ? (
    <div
      role="group"
      aria-label={t('form.resource')}
      className="flex items-center justify-between rounded-card border pr-3"
    >
      {resource ? (
        <ResourceRow resource={resource} className="min-w-0 grow" />
      ) : (
        <p className="p-4 text-muted">{t('form.resource')}</p>
      )}
      <IconButton
        icon={X}
        label={t('form.unlinkResource')}
        onClick={() => setResource(null)}
      />
    </div>
  ) : (
    <div>
      <Button
        variant="secondary"
        icon={Link2}
        onClick={() => setIsPicking(true)}
      >
        {t('form.linkResource')}
      </Button>
      {isPicking && (
        <ResourcePicker
          title={t('form.linkResource')}
          onPick={setResource}
          onClose={() => setIsPicking(false)}
        />
      )}
    </div>
  )
}

export function DiscussionForm(
  options: Omit<DiscussionFormOptions, 'onSaved'>,
) {
  const { t } = useTranslation('discussions')
  const model = useDiscussionForm({
    ...options,
    onSaved: useOpenPath({ replace: true }),
  })
  const { form } = model

  return (
    <>
      <LeaveGuard isActive={model.hasUnsentText} />
      <PostingGate>
        <Card className="p-5">
          <Form onSubmit={model.submit}>
            <form.Field name="title">
              {(field) => (
                <TextField
                  field={field}
                  label={t('form.title')}
                  placeholder={t('form.titlePlaceholder')}
                  counter={buildCounter(field.state.value, TITLE_LENGTH)}
                  autoComplete="off"
                />
              )}
            </form.Field>
            <form.Field name="body">
              {(field) => (
                <TextareaField
                  field={field}
                  label={t('form.body')}
                  hint={t('form.bodyHint')}
                  counter={buildCounter(field.state.value, BODY_LENGTH)}
                  rows={8}
                />
              )}
            </form.Field>
            <LinkedResourceField model={model} />
            <PollFields model={model} />
            <form.Field name="acceptsTerms">
              {(field) => <TermsField field={field} />}
            </form.Field>
            <FormError message={model.errorMessage} />
            <Button
              type="submit"
              isLoading={model.isPending}
              className="min-w-24 self-end"
            >
              {t(options.discussion ? 'form.save' : 'form.post')}
            </Button>
          </Form>
        </Card>
      </PostingGate>
    </>
  )
}
