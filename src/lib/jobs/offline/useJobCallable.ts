import type { UseMutationResult } from '@tanstack/react-query'

import { type CallableOptions, useCallable } from '@/lib/query/useCallable'
import type { CallableAccess, CallableDefinition } from '@domain/common/callable'

import { useJobsEngine } from './useJobsEngine'

/** An online action on `jobId`, which the server receives after the user's queued work on it. */
export function useJobCallable<Request, Response>(
  definition: CallableDefinition<Request, Response, CallableAccess>,
  jobId: string,
  options: Omit<CallableOptions<Request, Response>, 'prepareRequest'> = {}
): UseMutationResult<Response, unknown, Request> {
  const { eventQueue } = useJobsEngine()
  return useCallable(definition, { ...options, prepareRequest: () => eventQueue.flushJob(jobId) })
}
