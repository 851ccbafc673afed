import { createFileRoute } from '@tanstack/react-router'
import { RateLookupPage } from '#/features/rates/components/rate-lookup-page.tsx'

export const Route = createFileRoute('/rates/')({ component: RateLookupPage })
