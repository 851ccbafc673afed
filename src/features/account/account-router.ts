import {
  appearanceInput,
  displayNameInput,
  emailInput,
  verifyCodeInput,
} from '@kardhara/core/account/account-inputs.ts'
import {
  createRouter,
  deviceProcedure,
  memberProcedure,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { deleteAccount } from './account-deletion-service.ts'
import { getProfile } from './profile-service.ts'
import { endSession, renewSession } from './session-service.ts'
import { createCodeSender, verifyCode } from './sign-in-service.ts'
import { updateUser } from './user-store.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createAccountRouter(dependencies: Dependencies) {
  const { database } = dependencies
  const sendCode = createCodeSender(dependencies)

  return createRouter({
    requestCode: publicProcedure
      .input(emailInput)
      .mutation(({ ctx, input }) => sendCode(input.email, ctx.clientAddress)),

    verifyCode: deviceProcedure
      .input(verifyCodeInput)
      .mutation(async ({ ctx, input }) => ({
        token: await verifyCode(dependencies, input, ctx.deviceId),
      })),

    renewSession: memberProcedure.mutation(async ({ ctx }) => ({
      token: await renewSession(dependencies, ctx.user),
    })),

    profile: memberProcedure.query(({ ctx }) =>
      getProfile(database, ctx.user.id),
    ),

    setDisplayName: memberProcedure
      .input(displayNameInput)
      .mutation(async ({ ctx, input }) => {
        await updateUser(database, ctx.user.id, input)
        return { token: await renewSession(dependencies, ctx.user) }
      }),

    setReadingSettings: memberProcedure
      .input(appearanceInput)
      .mutation(({ ctx, input }) =>
        updateUser(database, ctx.user.id, { readingSettings: input }),
      ),

    signOut: memberProcedure.mutation(({ ctx }) =>
      endSession(dependencies, ctx.user.sessionId),
    ),

    delete: memberProcedure.mutation(({ ctx }) =>
      deleteAccount(dependencies, ctx.user.id),
    ),
  })
}
