import { useDiscussionForm } from '@kardhara/client/discussions/use-discussion-form.ts'
import { buildCounter } from '@kardhara/core/account/member-text.ts'
import {
  BODY_LENGTH,
  TITLE_LENGTH,
} from '@kardhara/core/discussions/discussion-inputs.ts'
import { router, useLocalSearchParams } from 'expo-router'
import Link2 from 'lucide-react-native/icons/link-2'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LeaveGuard } from '@/components/data/leave-guard.tsx'
import { ResourcePicker } from '@/components/data/resource-picker.tsx'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FormError } from '@/components/ui/form-error.tsx'
import { FormTextField } from '@/components/ui/form-fields.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { DiscussionLoader } from './discussion-loader.tsx'
import { PollFields } from './poll-fields.tsx'
import { PostingGate } from './posting-gate.tsx'
import { TermsField } from './terms-field.tsx'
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
  const unlinkProps = {
    icon: X,
    label: t('form.unlinkResource'),
    onPress: () => setResource(null),
  }

  if (resource)
    return (
      <ResourceRow
        resource={resource}
        actions={<IconButton color="muted" {...unlinkProps} />}
      />
    )
  if (hasResource) return <Button variant="secondary" {...unlinkProps} />
  return (
    <>
      <Button
        variant="secondary"
        icon={Link2}
        label={t('form.linkResource')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ResourcePicker
          title={t('form.linkResource')}
          onPick={setResource}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}

function DiscussionFormScreen(options: DiscussionFormOptions) {
  const { t } = useTranslation('discussions')
  const model = useDiscussionForm(options)
  const { form } = model

  return (
    <Screen
      title={t(options.discussion ? 'editTitle' : 'newTitle')}
      footer={
        <PostingGate>
          <FormError message={model.errorMessage} />
          <Button
            label={t(options.discussion ? 'form.save' : 'form.post')}
            isPending={model.isPending}
            onPress={model.submit}
          />
        </PostingGate>
      }
    >
      <form.Field name="title">
        {(field) => (
          <FormTextField
            field={field}
            label={t('form.title')}
            placeholder={t('form.titlePlaceholder')}
            counter={buildCounter(field.state.value, TITLE_LENGTH)}
          />
        )}
      </form.Field>
      <form.Field name="body">
        {(field) => (
          <FormTextField
            multiline
            field={field}
            label={t('form.body')}
            hint={t('form.bodyHint')}
            counter={buildCounter(field.state.value, BODY_LENGTH)}
          />
        )}
      </form.Field>
      <LinkedResourceField model={model} />
      <PollFields model={model} />
      <form.Field name="acceptsTerms">
        {(field) => <TermsField field={field} />}
      </form.Field>
      <LeaveGuard isActive={model.hasUnsentText} />
    </Screen>
  )
}

export function NewDiscussionScreen() {
  const { resource } = useLocalSearchParams<{ resource?: string }>()
  return (
    <DiscussionFormScreen resourceParam={resource} onSaved={router.replace} />
  )
}

export function EditDiscussionScreen() {
  return (
    <DiscussionLoader>
      {(discussion) => (
        <DiscussionFormScreen
          discussion={discussion}
          onSaved={router.dismissTo}
        />
      )}
    </DiscussionLoader>
  )
}
