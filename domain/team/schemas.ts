import Joi from 'joi'

import { emailSchema } from '@domain/auth/schemas'
import { nameSchema } from '@domain/common/schemas'

import { inviteCodeSchema } from './inviteCode'
import { normalizeRoles } from './roles'
import { type Invite, ROLES, type User } from './types'

type ProfileForm = Pick<User, 'displayName'>

export interface CreateOrganisationForm extends ProfileForm {
  orgName: string
}

export interface JoinOrganisationForm extends ProfileForm {
  code: string
}

export type InviteForm = Pick<Invite, 'email' | 'roles'>

export const rolesSchema = Joi.array()
  .items(Joi.valid(...ROLES).optional())
  .min(1)
  .max(ROLES.length)
  .custom(normalizeRoles)

const profileFormSchema = Joi.object<ProfileForm>({ displayName: nameSchema })

export const createOrganisationFormSchema = profileFormSchema.append<CreateOrganisationForm>({
  orgName: nameSchema
})

export const joinOrganisationFormSchema = profileFormSchema.append<JoinOrganisationForm>({
  code: inviteCodeSchema
})

export const inviteFormSchema = Joi.object<InviteForm>({ email: emailSchema, roles: rolesSchema })
