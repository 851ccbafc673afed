import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useTRPC, useTRPCClient } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { usePagedQuery } from '../state/use-paged-query.ts'

/** The editors' list of reported answers. */
export function useAnswerReports() {
  const trpc = useTRPC()
  const client = useTRPCClient()
  const queryClient = useQueryClient()
  const platform = usePlatform()
  const translateError = useErrorTranslator()
  const queryKey = trpc.assistant.listReports.pathKey()

  const list = usePagedQuery({
    queryKey,
    fetchPage: (page) => client.assistant.listReports.query({ page }),
  })
  const resolution = useMutation(
    trpc.assistant.resolveReport.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(),
      onError: (error) => platform.showToast(translateError(error)),
    }),
  )

  return {
    list,
    resolve: (id: string) => resolution.mutate({ id }),
    resolvingId: resolution.isPending ? resolution.variables.id : null,
  }
}
