import { LegalScreen } from '@/features/account/legal-screen.tsx'

export default function TermsScreen() {
  return <LegalScreen name="terms" />
}
