import { LegalScreen } from '@/features/account/legal-screen.tsx'

export default function ContactScreen() {
  return <LegalScreen name="contact" />
}
