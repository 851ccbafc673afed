import {
  registerInput,
  topicChangeInput,
} from '@kardhara/core/alerts/alert-inputs.ts'
import {
  createRouter,
  deviceProcedure,
  memberProcedure,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { changeMemberTopics } from './topic-service.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createAlertRouter(dependencies: Dependencies) {
  const { pushChannel, settings } = dependencies

  return createRouter({
    webPushKey: publicProcedure.query(
      () => settings.WEB_PUSH_PUBLIC_KEY ?? null,
    ),

    register: deviceProcedure
      .input(registerInput)
      .mutation(({ ctx, input }) =>
        pushChannel.register(ctx.deviceId, input.token, input.topics),
      ),

    unregister: deviceProcedure.mutation(({ ctx }) =>
      pushChannel.unregister(ctx.deviceId),
    ),

    changeTopics: memberProcedure
      .input(topicChangeInput)
      .mutation(({ ctx, input }) =>
        changeMemberTopics(dependencies, ctx.user.id, input),
      ),
  })
}
