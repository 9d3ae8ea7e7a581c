import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { listMarkers } from '@domain/calls/sharedState'
import type { Marker } from '@domain/spatial/types'

import type { CallSession } from './CallSession'
import { useSessionState } from './useSessionState'

/** Letters let the speakers name a marker, and set it apart from the numbered steps. */
const MARKER_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ'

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
        label: MARKER_LETTERS.charAt(index % MARKER_LETTERS.length),
        variant: 'annotation'
      })),
    [annotations]
  )
}
