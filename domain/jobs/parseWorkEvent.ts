import Joi from 'joi'

import { idSchema, noteSchema, numberSchema, VALIDATION_OPTIONS } from '@domain/common/schemas'
import { mediaKeySchema, parseMediaKey } from '@domain/media/mediaKey'
import type { User } from '@domain/team/types'

import type { WorkEvent } from './events'

export type EventSubmitter = Pick<User, 'id' | 'orgId' | 'roles'>

/** Blank text is well-formed; `applyJobEvent` rejects it with a specific reason. */
const textSchema = noteSchema.allow('')

const evidenceSchema = Joi.alternatives(
  Joi.object({ kind: 'note', text: textSchema }),
  Joi.object({ kind: 'photo', fileKey: mediaKeySchema }),
  Joi.object({ kind: 'video', fileKey: mediaKeySchema, durationMs: numberSchema.min(0) })
)

function createEventSchema(payloadSchemas: Joi.SchemaMap = {}): Joi.ObjectSchema<WorkEvent> {
  return Joi.object({
    id: idSchema,
    type: Joi.string(),
    actorId: Joi.string().optional(),
    // Any clock value is accepted, because the log clamps it.
    occurredAt: numberSchema.custom(Math.round),
    seenRevision: numberSchema.integer().min(0),
    ...payloadSchemas
  })
}

const EVENT_SCHEMAS: Record<WorkEvent['type'], Joi.ObjectSchema<WorkEvent>> = {
  stepStarted: createEventSchema({ stepId: idSchema }),
  evidenceAdded: createEventSchema({ stepId: idSchema, evidence: evidenceSchema }),
  readingRecorded: createEventSchema({ stepId: idSchema, value: numberSchema }),
  stepCompleted: createEventSchema({ stepId: idSchema }),
  stepSkipped: createEventSchema({ stepId: idSchema, reason: textSchema }),
  stepReopened: createEventSchema({
    stepId: idSchema,
    reason: textSchema,
    isByManager: Joi.boolean()
  }),
  jobPaused: createEventSchema(),
  jobResumed: createEventSchema(),
  problemReported: createEventSchema({
    stepId: idSchema.allow(null),
    text: textSchema,
    photoKey: mediaKeySchema.allow(null)
  }),
  jobSignedOff: createEventSchema()
}

const typeFieldSchema = Joi.object<Pick<WorkEvent, 'type'>>({
  type: Joi.valid(...Object.keys(EVENT_SCHEMAS))
}).unknown()

const idFieldSchema = Joi.object<Pick<WorkEvent, 'id'>>({ id: idSchema }).unknown()

function parseOrNull<Value>(schema: Joi.Schema<Value>, input: unknown): Value | null {
  const result = schema.validate(input, VALIDATION_OPTIONS)
  return result.error ? null : result.value
}

function isOwnEvidenceKey(key: string, kind: 'photo' | 'video', caller: EventSubmitter): boolean {
  const { orgId, uploaderId, purpose, contentType } = parseMediaKey(key)
  return (
    orgId === caller.orgId &&
    uploaderId === caller.id &&
    purpose === 'evidence' &&
    contentType.startsWith(kind === 'photo' ? 'image/' : 'video/')
  )
}

function hasValidMediaKey(event: WorkEvent, caller: EventSubmitter): boolean {
  if (event.type === 'problemReported' && event.photoKey !== null) {
    return isOwnEvidenceKey(event.photoKey, 'photo', caller)
  }
  if (event.type === 'evidenceAdded' && event.evidence.kind !== 'note') {
    return isOwnEvidenceKey(event.evidence.fileKey, event.evidence.kind, caller)
  }
  return true
}

/** Returns the id of a submitted event even if the rest of it is malformed. */
export function parseEventId(input: unknown): string | null {
  return parseOrNull(idFieldSchema, input)?.id ?? null
}

/**
 * Returns `input` as an event of `caller`, whatever actor it names. Returns null if it is malformed
 * or refers to a file that is not the caller's own evidence.
 */
export function parseWorkEvent(input: unknown, caller: EventSubmitter): WorkEvent | null {
  const typeField = parseOrNull(typeFieldSchema, input)
  const event = typeField && parseOrNull(EVENT_SCHEMAS[typeField.type], input)
  if (!event || !hasValidMediaKey(event, caller)) return null
  if (event.type !== 'stepReopened') return { ...event, actorId: caller.id }
  return { ...event, actorId: caller.id, isByManager: caller.roles.includes('manager') }
}
