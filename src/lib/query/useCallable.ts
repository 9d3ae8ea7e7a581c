import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'

import { showError } from '@/lib/feedback/toast'
import { useServices } from '@/services/services'
import type { CallableAccess, CallableDefinition } from '@domain/common/callable'

import { COUNT_QUERY_KEY } from './useCount'

export interface CallableOptions<Request, Response> {
  /** Runs first; if it rejects, the request is not sent. */
  prepareRequest?(request: Request): Promise<void>
  onSuccess?(response: Response, request: Request): void
  /** Defaults to a toast. */
  onError?(error: unknown): void
}

/** An online-only action. It fails when there is no connection and is never queued. */
export function useCallable<Request, Response>(
  definition: CallableDefinition<Request, Response, CallableAccess>,
  { prepareRequest, onSuccess, onError = showError }: CallableOptions<Request, Response> = {}
): UseMutationResult<Response, unknown, Request> {
  const { callFunction } = useServices()
  const queryClient = useQueryClient()
  return useMutation<Response, unknown, Request>({
    async mutationFn(request) {
      await prepareRequest?.(request)
      return callFunction(definition, request)
    },
    onSuccess,
    onError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [COUNT_QUERY_KEY] })
  })
}
