import type { EmptyObject } from '@domain/common/callable'
import type { SetUserRolesRequest } from '@domain/team/callables'
import type { MemberContext } from '@functions/common/createCallable'

import { updateMemberAccess } from './updateMemberAccess'

export async function setUserRoles(
  { userId, roles }: SetUserRolesRequest,
  context: MemberContext
): Promise<EmptyObject> {
  await updateMemberAccess(context, userId, { roles })
  return {}
}
