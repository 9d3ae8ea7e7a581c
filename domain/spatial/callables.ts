import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { idSchema, numberSchema } from '@domain/common/schemas'
import { mediaKeySchema } from '@domain/media/mediaKey'

import { poseSchema } from './schemas'
import type { Pose, SpatialMap } from './types'

export type SaveSpatialMapRequest = Pick<SpatialMap, 'id' | 'equipmentId' | 'fileKey' | 'coverage'>

export const saveSpatialMapCallable: CallableDefinition<SaveSpatialMapRequest, EmptyObject> = {
  name: 'saveSpatialMap',
  access: ['expert'],
  requestSchema: Joi.object({
    id: idSchema,
    equipmentId: idSchema,
    fileKey: mediaKeySchema,
    coverage: numberSchema.min(0).max(100)
  })
}

export interface ReportTagMovedRequest {
  equipmentId: string
}

export const reportTagMovedCallable: CallableDefinition<ReportTagMovedRequest, EmptyObject> = {
  name: 'reportTagMoved',
  access: ['admin', 'expert', 'operator'],
  requestSchema: Joi.object({ equipmentId: idSchema })
}

export interface SaveTagPoseRequest {
  equipmentId: string
  tagPose: Pose
}

export const saveTagPoseCallable: CallableDefinition<SaveTagPoseRequest, EmptyObject> = {
  name: 'saveTagPose',
  access: ['expert'],
  requestSchema: Joi.object({ equipmentId: idSchema, tagPose: poseSchema })
}
