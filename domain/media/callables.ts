import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { numberSchema } from '@domain/common/schemas'
import { JOB_READER_ROLES } from '@domain/team/roles'

import { mediaKeySchema } from './mediaKey'

export const MAX_SIGNED_DOWNLOAD_COUNT = 50

export interface MediaKeyRequest {
  key: string
}

export interface SignUploadRequest extends MediaKeyRequest {
  sizeBytes: number
}

export interface SignedUpload {
  url: string
  /** The upload must send exactly these headers. */
  headers: Record<string, string>
}

export interface SignDownloadsRequest {
  keys: string[]
}

export interface SignDownloadsResponse {
  /** In the order of `keys`; null for a file whose upload is not confirmed yet. */
  urls: (string | null)[]
}

export const signUploadCallable: CallableDefinition<SignUploadRequest, SignedUpload> = {
  name: 'signUpload',
  access: JOB_READER_ROLES,
  receivesQueuedWork: true,
  requestSchema: Joi.object({ key: mediaKeySchema, sizeBytes: numberSchema.integer().min(1) })
}

export const confirmUploadCallable: CallableDefinition<MediaKeyRequest, EmptyObject> = {
  name: 'confirmUpload',
  access: JOB_READER_ROLES,
  receivesQueuedWork: true,
  requestSchema: Joi.object({ key: mediaKeySchema })
}

export const deleteUploadCallable: CallableDefinition<MediaKeyRequest, EmptyObject> = {
  ...confirmUploadCallable,
  name: 'deleteUpload'
}

export const signDownloadsCallable: CallableDefinition<
  SignDownloadsRequest,
  SignDownloadsResponse
> = {
  name: 'signDownloads',
  access: 'member',
  requestSchema: Joi.object({
    keys: Joi.array().min(1).max(MAX_SIGNED_DOWNLOAD_COUNT).items(mediaKeySchema.optional())
  })
}
