import { useSignIn } from '@kardhara/client/account/use-sign-in.ts'
import { Dialog } from '#/components/ui/dialog.tsx'
import { SignInSteps } from './sign-in-steps.tsx'

/** Signs in without leaving the page, so that a form beneath keeps its text. */
export function SignInDialog({ onClose }: { onClose: () => void }) {
  const signIn = useSignIn(onClose)
  return (
    <Dialog
      isOpen
      title={signIn.heading}
      onClose={onClose}
      className="max-w-100"
    >
      <SignInSteps signIn={signIn} />
    </Dialog>
  )
}
