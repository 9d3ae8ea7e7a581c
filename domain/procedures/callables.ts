import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { idSchema, noteSchema, numberSchema } from '@domain/common/schemas'

import { procedureTitleSchema } from './schemas'

export interface PublishProcedureRequest {
  procedureId: string
  expectedDraftRevision: number
  /** May be empty. */
  changeNote: string
}

export interface PublishProcedureResponse {
  version: number
}

export const publishProcedureCallable: CallableDefinition<
  PublishProcedureRequest,
  PublishProcedureResponse
> = {
  name: 'publishProcedure',
  access: ['expert'],
  requestSchema: Joi.object({
    procedureId: idSchema,
    expectedDraftRevision: numberSchema.integer().min(0),
    changeNote: noteSchema.allow('')
  })
}

export interface SetProcedureArchivedRequest {
  procedureId: string
  isArchived: boolean
}

export const setProcedureArchivedCallable: CallableDefinition<
  SetProcedureArchivedRequest,
  EmptyObject
> = {
  name: 'setProcedureArchived',
  access: ['expert', 'admin'],
  requestSchema: Joi.object({ procedureId: idSchema, isArchived: Joi.boolean() })
}

export interface DuplicateProcedureRequest {
  sourceProcedureId: string
  /** The client-generated id of the copy. */
  procedureId: string
  equipmentId: string
  title: string
}

export const duplicateProcedureCallable: CallableDefinition<
  DuplicateProcedureRequest,
  EmptyObject
> = {
  name: 'duplicateProcedure',
  access: ['expert'],
  requestSchema: Joi.object({
    sourceProcedureId: idSchema,
    procedureId: idSchema.invalid(Joi.ref('sourceProcedureId')),
    equipmentId: idSchema,
    title: procedureTitleSchema
  })
}

export interface TransferProcedureRequest {
  procedureId: string
  /** The new author. */
  authorId: string
}

export const transferProcedureCallable: CallableDefinition<TransferProcedureRequest, EmptyObject> =
  {
    name: 'transferProcedure',
    access: ['admin'],
    requestSchema: Joi.object({ procedureId: idSchema, authorId: idSchema })
  }
