import { type ReactNode, useEffect, useMemo } from 'react'
import { useStore } from 'zustand'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { CallManager } from '@/lib/calls/CallManager'
import { CallsContext } from '@/lib/calls/useCalls'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { useVoiceSuspension } from '@/lib/voice/voiceSuspension'
import { useServices } from '@/services/services'

/** Keeps a call going from screen to screen, and ends it at sign-out. */
export function CallsProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const { id: userId } = useCurrentUser()
  const { eventQueue } = useJobsEngine()
  const manager = useMemo(
    () => new CallManager({ services, userId, flushJob: (jobId) => eventQueue.flushJob(jobId) }),
    [services, userId, eventQueue]
  )

  useVoiceSuspension(
    useStore(manager.store, ({ session, isJoining }) => isJoining || session !== null)
  )
  useEffect(() => () => manager.leaveCall(), [manager])

  return <CallsContext value={manager}>{children}</CallsContext>
}
