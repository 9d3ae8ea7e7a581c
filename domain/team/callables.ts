import Joi from 'joi'

import type { CallableDefinition, EmptyObject } from '@domain/common/callable'
import { idSchema } from '@domain/common/schemas'

import {
  type CreateOrganisationForm,
  createOrganisationFormSchema,
  type InviteForm,
  inviteFormSchema,
  type JoinOrganisationForm,
  joinOrganisationFormSchema,
  rolesSchema
} from './schemas'
import { type Invite, type Language, LANGUAGES, type Role } from './types'

export interface CreateOrganisationRequest extends CreateOrganisationForm {
  language: Language
}

export interface JoinOrganisationRequest extends JoinOrganisationForm {
  language: Language
}

export interface MembershipResponse {
  orgId: string
}

export interface CreateInviteRequest extends InviteForm {
  inviteId: string
}

export interface RevokeInviteRequest {
  inviteId: string
}

export interface ReplaceInviteCodeResponse {
  inviteCode: string
}

export interface SetUserRolesRequest {
  userId: string
  roles: Role[]
}

export interface SetUserActiveRequest {
  userId: string
  active: boolean
}

export interface AccountIds {
  userIds: string[]
}

/** The limit of one Firebase Auth lookup. */
export const ACCOUNT_LOOKUP_MAX_COUNT = 100

const languageSchema = Joi.valid(...LANGUAGES)

export const createOrganisationCallable: CallableDefinition<
  CreateOrganisationRequest,
  MembershipResponse,
  'signedIn'
> = {
  name: 'createOrganisation',
  access: 'signedIn',
  requestSchema: createOrganisationFormSchema.append<CreateOrganisationRequest>({
    language: languageSchema
  })
}

export const joinOrganisationCallable: CallableDefinition<
  JoinOrganisationRequest,
  MembershipResponse,
  'signedIn'
> = {
  name: 'joinOrganisation',
  access: 'signedIn',
  requestSchema: joinOrganisationFormSchema.append<JoinOrganisationRequest>({
    language: languageSchema
  })
}

export const createInviteCallable: CallableDefinition<CreateInviteRequest, Invite> = {
  name: 'createInvite',
  access: ['admin'],
  requestSchema: inviteFormSchema.append<CreateInviteRequest>({ inviteId: idSchema })
}

export const revokeInviteCallable: CallableDefinition<RevokeInviteRequest, EmptyObject> = {
  name: 'revokeInvite',
  access: ['admin'],
  requestSchema: Joi.object({ inviteId: idSchema })
}

export const replaceInviteCodeCallable: CallableDefinition<EmptyObject, ReplaceInviteCodeResponse> =
  {
    name: 'replaceInviteCode',
    access: ['admin'],
    requestSchema: Joi.object({})
  }

export const setUserRolesCallable: CallableDefinition<SetUserRolesRequest, EmptyObject> = {
  name: 'setUserRoles',
  access: ['admin'],
  requestSchema: Joi.object({ userId: idSchema, roles: rolesSchema })
}

export const setUserActiveCallable: CallableDefinition<SetUserActiveRequest, EmptyObject> = {
  name: 'setUserActive',
  access: ['admin'],
  requestSchema: Joi.object({ userId: idSchema, active: Joi.boolean() })
}

export const deleteAccountCallable: CallableDefinition<EmptyObject, EmptyObject, 'signedIn'> = {
  name: 'deleteAccount',
  access: 'signedIn',
  requestSchema: Joi.object({})
}

/** Public, because a device cannot obtain an ID token for a deleted account. */
export const findDeletedAccountsCallable: CallableDefinition<AccountIds, AccountIds, 'public'> = {
  name: 'findDeletedAccounts',
  access: 'public',
  requestSchema: Joi.object({
    userIds: Joi.array().items(idSchema.optional()).min(1).max(ACCOUNT_LOOKUP_MAX_COUNT)
  })
}
