import { displayNameInput } from '@kardhara/core/account/account-inputs.ts'
import { useAppClient } from '../app-context.ts'
import { useMutationForm } from '../forms/use-mutation-form.ts'
import { useSession } from './use-session.ts'

export function useDisplayNameForm(onSaved?: () => void) {
  const { session, trpc, trpcClient, queryClient } = useAppClient()
  const { member } = useSession()

  return useMutationForm({
    defaultValues: { displayName: member?.displayName ?? '' },
    schema: displayNameInput,
    async onSubmit(values) {
      const { token } = await trpcClient.account.setDisplayName.mutate(values)
      await session.setToken(token)
      queryClient.setQueryData(
        trpc.account.profile.queryKey(),
        (profile) => profile && { ...profile, ...values },
      )
      void queryClient.invalidateQueries(trpc.discussions.pathFilter())
      onSaved?.()
    },
  })
}
