import { useIsFocused } from 'expo-router'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'

import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import type { ArSession } from '@/lib/spatial/useArSession'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import type { StepState } from '@domain/jobs/types'
import type { Marker } from '@domain/spatial/types'

import { selectSurfaceVisibility, type SurfaceVisibility } from './callSelectors'
import type { CallSession } from './CallSession'
import type { JobRunBinding } from './callStore'
import { captureArFrame } from './captureArFrame'
import { useCallMarkers } from './useCallMarkers'
import { useCalls } from './useCalls'
import { useSessionState } from './useSessionState'

export interface JobCall {
  /** `open` lasts from the first ring to the end, and `missed` until `dismissMissedCall`. */
  status: 'idle' | 'starting' | 'open' | 'missed'
  /** Null unless `status` is `open`. */
  session: CallSession | null
  markers: Marker[]
  surfaceVisibility: SurfaceVisibility
  /** Rejects with a `DomainError`. */
  requestExpert(): Promise<void>
  endCall(): void
  dismissMissedCall(): void
}

interface JobCallOptions {
  work: JobWork
  step: StepState
  arSession: ArSession
  isArShown: boolean
}

/** Offers the focused Job run's camera and shown step to `session`. */
function useJobRunBinding(session: CallSession | null, options: JobCallOptions): void {
  const { work, isArShown } = options
  const { stepId, order: stepOrder, title: stepTitle } = options.step
  const { controller, isAligned } = options.arSession
  const { jobId } = work.state
  const { captureRecorder } = useJobsEngine()
  const isFocused = useIsFocused()
  const map = useSpatialMap(session && work.version.spatialMapId).data ?? null

  const binding = useMemo<JobRunBinding>(
    () => ({
      videoSource: isArShown ? 'screen' : 'camera',
      stepOrder,
      stepTitle,
      isAligned,
      map,
      captureArFrame: () => captureArFrame(controller),
      saveSnapshot: (uri) =>
        captureRecorder.addMediaEvidence({ jobId, stepId }, { kind: 'photo', uri })
    }),
    [captureRecorder, controller, isAligned, isArShown, jobId, map, stepId, stepOrder, stepTitle]
  )

  // Only unmounting cleans up, because a null between two bindings would restart the capture.
  useEffect(() => {
    session?.store.setState({ jobRun: isFocused ? binding : null })
  }, [session, binding, isFocused])
  useEffect(() => () => session?.store.setState({ jobRun: null }), [session])
}

/** The user's help call about one job. */
export function useJobCall(options: JobCallOptions): JobCall {
  const { jobId } = options.work.state
  const manager = useCalls()
  const state = useStore(manager.store)
  const isOwnCall = state.session?.role === 'caller' && state.session.jobId === jobId
  const session = isOwnCall ? state.session : null
  const markers = useCallMarkers(session)
  const surfaceVisibility = useSessionState(session, (callState) =>
    callState ? selectSurfaceVisibility(callState) : 'none'
  )
  useJobRunBinding(session, options)

  function getStatus(): JobCall['status'] {
    if (session) return 'open'
    if (state.isJoining) return 'starting'
    return state.missedCall?.jobId === jobId ? 'missed' : 'idle'
  }

  return {
    status: getStatus(),
    session,
    markers,
    surfaceVisibility,
    requestExpert: () => manager.requestExpert(jobId, options.step.order),
    endCall: () => manager.leaveCall(),
    dismissMissedCall: () => manager.dismissMissedCall()
  }
}
