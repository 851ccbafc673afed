import { Notice } from './notice.tsx'

export function FormError({ message }: { message: string | undefined }) {
  return message ? (
    <Notice role="alert" tone="danger" message={message} />
  ) : null
}
