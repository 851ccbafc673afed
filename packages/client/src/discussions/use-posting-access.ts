import { z } from 'zod'
import { useProfile } from '../account/use-profile.ts'
import { useSession } from '../account/use-session.ts'

/** Whether this person may post, and the rule for a form's `acceptsTerms` field. */
export function usePostingAccess() {
  const { isLoaded, member } = useSession()
  const { data: profile } = useProfile()
  const needsTerms = profile?.hasAcceptedTerms === false

  function getStatus() {
    if (!isLoaded) return 'loading'
    if (!member?.displayName) return 'guest'
    return profile?.isSuspended ? 'suspended' : 'allowed'
  }

  return {
    status: getStatus(),
    needsTerms,
    termsSchema: z
      .boolean()
      .refine(
        (isAccepted) => isAccepted || !needsTerms,
        'discussions:errors.termsRequired',
      ),
  } as const
}
