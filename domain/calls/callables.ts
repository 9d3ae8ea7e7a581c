import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { idSchema, numberSchema } from '@domain/common/schemas'
import { JOB_READER_ROLES, STEP_HOLDER_ROLES } from '@domain/team/roles'

import { MAX_PARTICIPANT_COUNT, MAX_SIGNALING_PAYLOAD_LENGTH } from './limits'
import { annotationIdListSchema, annotationListSchema, stepOrderSchema } from './schemas'
import type { AnnotationBatch, HelpCall, IceServer, OutgoingSignalingMessage } from './types'

export interface CallRequest {
  callId: string
}

export interface StartHelpCallRequest extends CallRequest {
  jobId: string
  stepOrder: number
}

export interface JoinCallRequest extends CallRequest {
  /** Stored by the transaction that admits the sender, which saves a signaling round trip. */
  offers: OutgoingSignalingMessage[]
}

type AppendAnnotationsRequest = CallRequest & AnnotationBatch

interface IceServersResponse {
  /** The TURN credentials in it are short-lived, and only participants receive them. */
  iceServers: IceServer[]
}

export interface JoinCallResponse extends IceServersResponse {
  call: HelpCall
}

const callRequestSchema = Joi.object<CallRequest>({ callId: idSchema })

const joinCallRequestSchema = Joi.object<JoinCallRequest>({
  callId: idSchema,
  offers: Joi.array()
    .max(MAX_PARTICIPANT_COUNT)
    .items({
      toId: idSchema,
      sequenceNumber: numberSchema.integer(),
      payload: Joi.string().max(MAX_SIGNALING_PAYLOAD_LENGTH)
    })
})

export const startHelpCallCallable: CallableDefinition<StartHelpCallRequest, JoinCallResponse> = {
  name: 'startHelpCall',
  access: STEP_HOLDER_ROLES,
  requestSchema: Joi.object({ callId: idSchema, jobId: idSchema, stepOrder: stepOrderSchema })
}

export const answerHelpCallCallable: CallableDefinition<JoinCallRequest, JoinCallResponse> = {
  name: 'answerHelpCall',
  access: ['expert'],
  requestSchema: joinCallRequestSchema
}

export const declineHelpCallCallable: CallableDefinition<CallRequest, EmptyObject> = {
  name: 'declineHelpCall',
  access: ['expert'],
  requestSchema: callRequestSchema
}

export const watchHelpCallCallable: CallableDefinition<JoinCallRequest, JoinCallResponse> = {
  name: 'watchHelpCall',
  access: ['manager'],
  requestSchema: joinCallRequestSchema
}

export const rejoinHelpCallCallable: CallableDefinition<JoinCallRequest, JoinCallResponse> = {
  name: 'rejoinHelpCall',
  access: STEP_HOLDER_ROLES,
  requestSchema: joinCallRequestSchema
}

/** A participant's heartbeat. */
export const renewHelpCallCallable: CallableDefinition<CallRequest, IceServersResponse> = {
  name: 'renewHelpCall',
  access: JOB_READER_ROLES,
  requestSchema: callRequestSchema
}

export const leaveHelpCallCallable: CallableDefinition<CallRequest, EmptyObject> = {
  name: 'leaveHelpCall',
  access: JOB_READER_ROLES,
  requestSchema: callRequestSchema
}

export const appendAnnotationsCallable: CallableDefinition<AppendAnnotationsRequest, EmptyObject> =
  {
    name: 'appendAnnotations',
    access: STEP_HOLDER_ROLES,
    requestSchema: Joi.object({
      callId: idSchema,
      annotations: annotationListSchema,
      removedIds: annotationIdListSchema
    })
  }
