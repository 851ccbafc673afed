import { initTRPC } from '@trpc/server'
import { AppError } from '@kardhara/core/errors/app-error.ts'
import { createCommonError } from '@kardhara/core/errors/common-errors.ts'
import { mapTransportError } from './error-mapping.ts'
import { assertStorableInput } from './input-guard.ts'
import type { RequestContext } from './context.ts'

const trpc = initTRPC.context<RequestContext>().create({
  // Keeps stack traces out of replies whatever NODE_ENV says.
  isDev: false,
  errorFormatter({ shape, error }) {
    const appError = error.cause instanceof AppError ? error.cause : undefined
    return {
      ...shape,
      message:
        error.code === 'INTERNAL_SERVER_ERROR'
          ? 'Internal server error.'
          : shape.message,
      data: {
        ...shape.data,
        appCode: appError?.code ?? null,
        params: appError?.params ?? {},
      },
    }
  },
})

export const createRouter = trpc.router

export const publicProcedure = trpc.procedure
  .use(async ({ next }) => {
    const result = await next()
    if (!result.ok) throw mapTransportError(result.error)
    return result
  })
  .use(async ({ getRawInput, next }) => {
    assertStorableInput(await getRawInput())
    return next()
  })

export const deviceProcedure = publicProcedure.use(({ ctx, next }) => {
  if (!ctx.deviceId)
    throw createCommonError(
      'deviceIdRequired',
      'The x-device-id header must be a UUID.',
    )
  return next({ ctx: { deviceId: ctx.deviceId } })
})

export async function requireUser(context: RequestContext) {
  const user = await context.getUser()
  if (!user)
    throw createCommonError(
      'signInRequired',
      'The authorization header must hold a valid session token.',
    )
  return user
}

export function assertEditor(user: { isEditor: boolean }): void {
  if (!user.isEditor)
    throw createCommonError(
      'editorsOnly',
      'This call requires the editor flag.',
    )
}

export const memberProcedure = publicProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { user: await requireUser(ctx) } }),
)

export const editorProcedure = memberProcedure.use(({ ctx, next }) => {
  assertEditor(ctx.user)
  return next()
})
