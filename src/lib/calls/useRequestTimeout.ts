import { useEffect } from 'react'
import { useStore } from 'zustand'

import { showError } from '@/lib/feedback/toast'
import { clearRequests } from '@domain/calls/sharedState'
import { DomainError } from '@domain/common/errors'

import type { CallSession } from './CallSession'

export const REQUEST_TIMEOUT_MS = 10_000

/** Fails the expert's tool or marker request if the caller's device does not respond to it. */
export function useRequestTimeout({ store }: CallSession): void {
  const request = useStore(store, ({ shared }) => shared.requestedTool ?? shared.requestedPoint)

  useEffect(() => {
    if (request === null) return
    const timer = setTimeout(() => {
      store.setState(({ shared }) => ({ shared: clearRequests(shared) }))
      showError(new DomainError('calls.no_response', `No response in ${REQUEST_TIMEOUT_MS} ms`))
    }, REQUEST_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [request, store])
}
