import { createFileRoute, redirect } from '@tanstack/react-router'

export const Route = createFileRoute('/acts/')({
  beforeLoad: () => {
    throw redirect({ to: '/acts/$statute', params: { statute: 'cgst' } })
  },
})
