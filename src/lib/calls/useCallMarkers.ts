import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { getMarkerLabel, listMarkers } from '@domain/calls/sharedState'
import type { Marker } from '@domain/spatial/types'

import type { CallSession } from './CallSession'
import { useSessionState } from './useSessionState'

/** The expert's markers, oldest first. The array keeps its identity while strokes change. */
export function useCallMarkers(session: CallSession | null): Marker[] {
  const annotations = useSessionState(
    session,
    useShallow((state) => (state ? listMarkers(state.shared) : []))
  )
  return useMemo(
    () =>
      annotations.map(({ id, x, y, z }, index) => ({
        id,
        position: { x, y, z },
        label: getMarkerLabel(index),
        variant: 'annotation'
      })),
    [annotations]
  )
}
