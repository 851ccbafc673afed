import { createFileRoute } from '@tanstack/react-router'
import { SignInPage } from '#/features/account/components/sign-in-page.tsx'

export const Route = createFileRoute('/sign-in')({ component: SignInPage })
