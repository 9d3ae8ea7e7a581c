import Joi from 'joi'

import type { CallableDefinition } from '@domain/common/callable'
import { idSchema, noteSchema } from '@domain/common/schemas'
import { siteTimeSchema } from '@domain/common/siteTime'
import { STEP_MAX_COUNT } from '@domain/procedures/limits'
import { JOB_READER_ROLES } from '@domain/team/roles'

import type { EventOutcome } from './events'
import {
  ATTENTION_REASONS,
  type AttentionReason,
  JOB_PRIORITIES,
  type JobDetails,
  type JobState
} from './types'

export const MAX_EVENTS_PER_REQUEST = 100

export interface JobRequest {
  jobId: string
}

export interface JobResponse {
  /** The job's revision after the request. */
  revision: number
}

export interface UpdateJobRequest extends JobRequest, JobDetails {}

export interface CreateJobRequest extends UpdateJobRequest {
  procedureId: string
  /** Null puts the job on the board. */
  assigneeId: string | null
}

interface AssignJobRequest extends JobRequest {
  assigneeId: string
}

interface ReassignStepsRequest extends AssignJobRequest {
  /** Those that are no longer pending keep their holder. */
  stepIds: string[]
}

interface CancelJobRequest extends JobRequest {
  reason: string
}

export interface DismissJobAttentionRequest extends JobRequest {
  reason: AttentionReason
}

export interface SubmitJobEventsRequest extends JobRequest {
  /** `WorkEvent`s. Each is validated separately, so that a malformed one blocks no other. */
  events: unknown[]
}

export interface SubmitJobEventsResponse extends JobResponse {
  /** One for each submitted event, in the same order. */
  outcomes: (EventOutcome & { eventId: string })[]
  /** The state at `revision`, which reflects every submitted event. */
  state: JobState
  serverTimeMs: number
}

export const JOB_DETAILS_SCHEMAS = {
  priority: Joi.string().valid(...JOB_PRIORITIES),
  dueSiteTime: siteTimeSchema.allow(null),
  note: noteSchema.allow('')
}

export const createJobCallable: CallableDefinition<CreateJobRequest, JobResponse> = {
  name: 'createJob',
  access: ['manager'],
  requestSchema: Joi.object({
    jobId: idSchema,
    procedureId: idSchema,
    assigneeId: idSchema.allow(null),
    ...JOB_DETAILS_SCHEMAS
  })
}

export const updateJobCallable: CallableDefinition<UpdateJobRequest, JobResponse> = {
  name: 'updateJob',
  access: ['manager'],
  requestSchema: Joi.object({ jobId: idSchema, ...JOB_DETAILS_SCHEMAS })
}

export const acceptJobCallable: CallableDefinition<JobRequest, JobResponse> = {
  name: 'acceptJob',
  access: ['operator'],
  isLatencySensitive: true,
  requestSchema: Joi.object({ jobId: idSchema })
}

export const assignJobCallable: CallableDefinition<AssignJobRequest, JobResponse> = {
  name: 'assignJob',
  access: ['manager'],
  requestSchema: Joi.object({ jobId: idSchema, assigneeId: idSchema })
}

export const reassignStepsCallable: CallableDefinition<ReassignStepsRequest, JobResponse> = {
  name: 'reassignSteps',
  access: ['manager'],
  requestSchema: Joi.object({
    jobId: idSchema,
    assigneeId: idSchema,
    stepIds: Joi.array().items(idSchema).min(1).max(STEP_MAX_COUNT).unique()
  })
}

export const cancelJobCallable: CallableDefinition<CancelJobRequest, JobResponse> = {
  name: 'cancelJob',
  access: ['manager'],
  requestSchema: Joi.object({ jobId: idSchema, reason: noteSchema })
}

export const dismissJobAttentionCallable: CallableDefinition<
  DismissJobAttentionRequest,
  JobResponse
> = {
  name: 'dismissJobAttention',
  access: ['manager'],
  requestSchema: Joi.object({ jobId: idSchema, reason: Joi.string().valid(...ATTENTION_REASONS) })
}

export const submitJobEventsCallable: CallableDefinition<
  SubmitJobEventsRequest,
  SubmitJobEventsResponse
> = {
  name: 'submitJobEvents',
  access: JOB_READER_ROLES,
  receivesQueuedWork: true,
  isLatencySensitive: true,
  requestSchema: Joi.object({
    jobId: idSchema,
    events: Joi.array().min(1).max(MAX_EVENTS_PER_REQUEST)
  })
}
