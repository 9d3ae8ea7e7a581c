import { isDeepEqual } from '@domain/common/isDeepEqual'

import type { CallerStatus, CallSurface, ChannelMessage, SharedState } from './channelMessages'
import { MAX_ANNOTATION_COUNT } from './limits'
import type { Annotation, CallRole, HelpCall, MarkerAnnotation, StrokeAnnotation } from './types'

export const VIDEO_SURFACE: CallSurface = { type: 'video', tool: 'draw' }

/** Letters let the speakers name a marker, and set it apart from the numbered steps. */
const MARKER_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ'

export const INITIAL_SHARED_STATE: SharedState = {
  callerStatus: null,
  surface: VIDEO_SURFACE,
  requestedTool: null,
  requestedPoint: null,
  annotations: [],
  annotationCount: 0,
  capturedStrokeIds: [],
  isMuted: { caller: false, expert: false }
}

/** Restores the recorded markers, for a caller who rejoins. Strokes have no frame any more. */
export function createSharedState({ annotations, removedMarkerIds }: HelpCall): SharedState {
  return {
    ...INITIAL_SHARED_STATE,
    annotations: annotations.filter(
      ({ id, type }) => type === 'marker' && !removedMarkerIds.includes(id)
    ),
    annotationCount: annotations.length
  }
}

export function getFrameId({ surface }: SharedState): string | null {
  return surface.type === 'frame' ? surface.frame.id : null
}

export function listStrokes({ annotations }: SharedState): StrokeAnnotation[] {
  return annotations.filter((annotation) => annotation.type === 'stroke')
}

export function listMarkers({ annotations }: SharedState): MarkerAnnotation[] {
  return annotations.filter((annotation) => annotation.type === 'marker')
}

/** `index` is the marker's index in `listMarkers`. */
export function getMarkerLabel(index: number): string {
  return MARKER_LETTERS.charAt(index % MARKER_LETTERS.length)
}

export function clearRequests(state: SharedState): SharedState {
  return { ...state, requestedTool: null, requestedPoint: null }
}

/** A stroke is meaningful only on the picture that it was drawn on. */
function removeStrokes(state: SharedState): SharedState {
  return { ...state, annotations: listMarkers(state), capturedStrokeIds: [] }
}

function setCallerStatus(state: SharedState, callerStatus: CallerStatus): SharedState {
  const isSameVideo =
    state.callerStatus?.video === callerStatus.video &&
    isDeepEqual(state.callerStatus.videoSize, callerStatus.videoSize)
  const areStrokesValid = isSameVideo || state.surface.type === 'frame'
  return { ...(areStrokesValid ? state : removeStrokes(state)), callerStatus }
}

function upsertAnnotation(state: SharedState, annotation: Annotation): SharedState {
  const { annotations, annotationCount } = state
  if (annotation.type === 'stroke' && annotation.frameId !== getFrameId(state)) return state

  if (annotations.some(({ id }) => id === annotation.id)) {
    return {
      ...state,
      annotations: annotations.map((item) => (item.id === annotation.id ? annotation : item))
    }
  }
  if (annotationCount >= MAX_ANNOTATION_COUNT) return state
  return {
    ...state,
    annotations: [...annotations, annotation],
    annotationCount: annotationCount + 1
  }
}

export function applyChannelMessage(
  state: SharedState,
  message: ChannelMessage,
  senderRole: CallRole
): SharedState {
  switch (message.type) {
    case 'stateSynced':
      // The expert reports their own microphone, and that message may arrive first.
      return {
        ...message.state,
        isMuted: { ...state.isMuted, caller: message.state.isMuted.caller }
      }
    case 'callerStatusChanged':
      return setCallerStatus(state, message.status)
    case 'toolRequested':
      return { ...state, requestedTool: message.tool }
    case 'markerRequested':
      return { ...state, requestedPoint: message.point }
    case 'surfaceChanged':
      return { ...clearRequests(removeStrokes(state)), surface: message.surface }
    case 'requestFailed':
      return clearRequests(state)
    case 'annotationUpdated':
      return upsertAnnotation(state, message.annotation)
    case 'annotationsRemoved':
      return {
        ...state,
        annotations: state.annotations.filter(({ id }) => !message.ids.includes(id))
      }
    case 'strokeCaptured':
      return { ...state, capturedStrokeIds: [...state.capturedStrokeIds, message.id] }
    case 'muteChanged':
      return { ...state, isMuted: { ...state.isMuted, [senderRole]: message.isMuted } }
    default:
      return state
  }
}
