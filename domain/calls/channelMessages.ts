import Joi from 'joi'

import { DomainError } from '@domain/common/errors'
import { idSchema, numberSchema, parseInput } from '@domain/common/schemas'
import type { NormalizedPoint, Size } from '@domain/spatial/types'

import { REQUEST_FAILURE_CODES, type RequestFailureCode } from './errorCodes'
import {
  annotationIdListSchema,
  annotationListSchema,
  annotationSchema,
  normalizedPointSchema,
  stepOrderSchema
} from './schemas'
import type { Annotation, CallRole, SpeakerRole } from './types'

export const CALL_TOOLS = ['draw', 'marker', 'freeze'] as const
export type CallTool = (typeof CALL_TOOLS)[number]

export type VideoSource = 'screen' | 'camera'

export interface CallerStatus {
  /**
   * `starting`: the capture is opening or awaits consent. `paused`: the caller has left the app or
   * Job run. `off`: they deny or decline video.
   */
  video: VideoSource | 'starting' | 'paused' | 'off'
  /** Every device crops the video to this aspect ratio, and normalises strokes to the result. */
  videoSize: Size
  stepOrder: number
  stepTitle: string
}

export interface FrozenFrame extends Size {
  id: string
  /** A JPEG `data:` URI. */
  uri: string
}

/** What the expert annotates. */
export type CallSurface =
  | { type: 'video'; tool: 'draw' }
  | { type: 'map'; tool: 'marker' }
  | { type: 'frame'; tool: 'marker' | 'freeze'; frame: FrozenFrame }

/** The state that every participant derives from the messages of the annotation channel. */
export interface SharedState {
  /** Null until the caller has sent it. */
  callerStatus: CallerStatus | null
  surface: CallSurface
  /** The tool whose surface the caller's device is preparing. */
  requestedTool: CallTool | null
  /** The point of the frozen frame at which the caller's device is placing a marker. */
  requestedPoint: NormalizedPoint | null
  /** The visible annotations, oldest first. */
  annotations: Annotation[]
  /** Includes removed annotations, as the call document does. */
  annotationCount: number
  /** Strokes that are on the caller's shared screen, and therefore in the video. */
  capturedStrokeIds: string[]
  isMuted: Record<SpeakerRole, boolean>
}

/** Requests that the caller's device answers. */
export type CallerRequest =
  | { type: 'toolRequested'; tool: CallTool }
  | { type: 'markerRequested'; frameId: string; point: NormalizedPoint }
  | { type: 'snapshotRequested' }

export type ChannelMessage =
  | CallerRequest
  | { type: 'stateSynced'; state: SharedState }
  | { type: 'callerStatusChanged'; status: CallerStatus }
  | { type: 'surfaceChanged'; surface: CallSurface }
  /** Sent repeatedly with the same annotation id while a stroke grows. */
  | { type: 'annotationUpdated'; annotation: Annotation; isFinal: boolean }
  | { type: 'annotationsRemoved'; ids: string[] }
  | { type: 'strokeCaptured'; id: string }
  | { type: 'muteChanged'; isMuted: boolean }
  | { type: 'snapshotSaved' }
  | { type: 'requestFailed'; code: RequestFailureCode }

const sizeSchema = Joi.object({ width: numberSchema.positive(), height: numberSchema.positive() })
const toolSchema = Joi.valid(...CALL_TOOLS)

const callerStatusSchema = Joi.object({
  video: Joi.valid('screen', 'camera', 'starting', 'paused', 'off'),
  videoSize: sizeSchema,
  stepOrder: stepOrderSchema,
  stepTitle: Joi.string()
})

const surfaceSchema = Joi.alternatives(
  Joi.object({ type: 'video', tool: 'draw' }),
  Joi.object({ type: 'map', tool: 'marker' }),
  Joi.object({
    type: 'frame',
    tool: Joi.valid('marker', 'freeze'),
    frame: sizeSchema.keys({ id: idSchema, uri: Joi.string().pattern(/^data:image\/jpeg;base64,/) })
  })
)

const sharedStateSchema = Joi.object({
  callerStatus: callerStatusSchema.allow(null),
  surface: surfaceSchema,
  requestedTool: toolSchema.allow(null),
  requestedPoint: normalizedPointSchema.allow(null),
  annotations: annotationListSchema,
  annotationCount: numberSchema.integer().min(0),
  capturedStrokeIds: annotationIdListSchema,
  isMuted: Joi.object({ caller: Joi.boolean(), expert: Joi.boolean() })
})

type MessageKeys = Partial<Record<ChannelMessage['type'], Joi.SchemaMap>>

function createMessageSchema(keysByType: MessageKeys): Joi.Schema<ChannelMessage> {
  const cases = Object.entries(keysByType).map(([type, keys]) => ({
    is: type,
    then: Joi.object({ ...keys, type })
  }))
  return Joi.alternatives().conditional('.type', { switch: cases })
}

const SPEAKER_MESSAGE_KEYS: MessageKeys = {
  annotationUpdated: { annotation: annotationSchema, isFinal: Joi.boolean() },
  annotationsRemoved: { ids: annotationIdListSchema },
  muteChanged: { isMuted: Joi.boolean() },
  toolRequested: { tool: toolSchema },
  snapshotRequested: {}
}

const MESSAGE_SCHEMAS: Record<CallRole, Joi.Schema<ChannelMessage>> = {
  caller: createMessageSchema({
    ...SPEAKER_MESSAGE_KEYS,
    stateSynced: { state: sharedStateSchema },
    callerStatusChanged: { status: callerStatusSchema },
    surfaceChanged: { surface: surfaceSchema },
    strokeCaptured: { id: idSchema },
    snapshotSaved: {},
    requestFailed: { code: Joi.valid(...REQUEST_FAILURE_CODES) }
  }),
  expert: createMessageSchema({
    ...SPEAKER_MESSAGE_KEYS,
    markerRequested: { frameId: idSchema, point: normalizedPointSchema }
  }),
  viewer: Joi.forbidden()
}

function parseMessageJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new DomainError('common.invalid_request', `The message is not JSON: ${error}`)
  }
}

/** Throws `common.invalid_request` if `text` is malformed or `senderRole` may not send it. */
export function parseChannelMessage(text: string, senderRole: CallRole): ChannelMessage {
  return parseInput(MESSAGE_SCHEMAS[senderRole], parseMessageJson(text))
}
