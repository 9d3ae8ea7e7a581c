import Joi from 'joi'

import { idSchema } from '@domain/common/schemas'
import type { User } from '@domain/team/types'

/** A member as a form value. It has the name, so that a restored draft can show it offline. */
export type MemberChoice = Pick<User, 'id' | 'displayName'>

export const memberChoiceSchema = Joi.object<MemberChoice>({
  id: idSchema,
  displayName: Joi.string()
})

export function createMemberChoice({ id, displayName }: User): MemberChoice {
  return { id, displayName }
}
