import { LegalScreen } from '@/features/account/legal-screen.tsx'

export default function PrivacyScreen() {
  return <LegalScreen name="privacy" />
}
