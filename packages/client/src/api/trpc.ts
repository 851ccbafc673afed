import { createTRPCContext } from '@trpc/tanstack-react-query'
import type { TRPCLink } from '@trpc/client'
import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server'
import type { AppRouter } from '../../../../src/app-router.ts'

export type { AppRouter }
export type ApiLink = TRPCLink<AppRouter>
export type ApiInputs = inferRouterInputs<AppRouter>
export type ApiOutputs = inferRouterOutputs<AppRouter>

export const { TRPCProvider, useTRPC, useTRPCClient } =
  createTRPCContext<AppRouter>()
