import { createMemberIndexFields } from '@domain/team/memberIndexFields'
import type { User } from '@domain/team/types'
import type { SignedInContext } from '@functions/common/createCallable'

export type Membership = Pick<User, 'orgId' | 'orgName' | 'roles' | 'isAwaitingRole'>

export function createUserDocument(
  context: SignedInContext,
  { displayName, language }: Pick<User, 'displayName' | 'language'>,
  membership: Membership
): User {
  const email = context.email.toLowerCase()
  return {
    ...membership,
    ...createMemberIndexFields({ displayName, email }),
    id: context.userId,
    displayName,
    email,
    language,
    active: true,
    hadJobRole: false,
    createdAt: context.getNowMs()
  }
}
