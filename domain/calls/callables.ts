import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { idSchema } from '@domain/common/schemas'
import { JOB_READER_ROLES, STEP_HOLDER_ROLES } from '@domain/team/roles'

import { annotationIdListSchema, annotationListSchema, stepOrderSchema } from './schemas'
import type { AnnotationBatch, HelpCall, IceServer, SignalingMessage } from './types'

export interface CallRequest {
  callId: string
}

export interface StartHelpCallRequest extends CallRequest {
  jobId: string
  stepOrder: number
}

export interface LeaveCallRequest extends CallRequest {
  /** Undoes the expert's answer instead of ending the call. */
  isWithdrawal?: boolean
}

type AppendAnnotationsRequest = CallRequest & AnnotationBatch

interface IceServersResponse {
  /** The TURN credentials in it are short-lived, and only participants receive them. */
  iceServers: IceServer[]
}

export interface JoinCallResponse extends IceServersResponse {
  call: HelpCall
}

export interface AnswerCallResponse extends JoinCallResponse {
  /** The offer and the candidates that the caller sent while the call rang. */
  signalingMessages: SignalingMessage[]
}

const callRequestSchema = Joi.object<CallRequest>({ callId: idSchema })

export const startHelpCallCallable: CallableDefinition<StartHelpCallRequest, JoinCallResponse> = {
  name: 'startHelpCall',
  isLatencySensitive: true,
  access: STEP_HOLDER_ROLES,
  requestSchema: Joi.object({ callId: idSchema, jobId: idSchema, stepOrder: stepOrderSchema })
}

export const answerHelpCallCallable: CallableDefinition<CallRequest, AnswerCallResponse> = {
  name: 'answerHelpCall',
  isLatencySensitive: true,
  access: ['expert'],
  requestSchema: callRequestSchema
}

export const declineHelpCallCallable: CallableDefinition<CallRequest, EmptyObject> = {
  name: 'declineHelpCall',
  access: ['expert'],
  requestSchema: callRequestSchema
}

export const watchHelpCallCallable: CallableDefinition<CallRequest, JoinCallResponse> = {
  name: 'watchHelpCall',
  access: ['manager'],
  requestSchema: callRequestSchema
}

export const rejoinHelpCallCallable: CallableDefinition<CallRequest, JoinCallResponse> = {
  name: 'rejoinHelpCall',
  access: STEP_HOLDER_ROLES,
  requestSchema: callRequestSchema
}

/** A participant's heartbeat. */
export const renewHelpCallCallable: CallableDefinition<CallRequest, IceServersResponse> = {
  name: 'renewHelpCall',
  access: JOB_READER_ROLES,
  requestSchema: callRequestSchema
}

export const leaveHelpCallCallable: CallableDefinition<LeaveCallRequest, EmptyObject> = {
  name: 'leaveHelpCall',
  access: JOB_READER_ROLES,
  requestSchema: Joi.object({ callId: idSchema, isWithdrawal: Joi.boolean().optional() })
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
