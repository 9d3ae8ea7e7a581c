import type { EmptyObject } from '@domain/common/callable'
import type { SetUserRolesRequest } from '@domain/team/callables'
import { hasAnyRole, STEP_HOLDER_ROLES } from '@domain/team/roles'
import type { MemberContext } from '@functions/common/createCallable'
import { releaseUserWork } from '@functions/jobs/releaseUserWork'

import { updateMemberAccess } from './updateMemberAccess'

export async function setUserRoles(
  { userId, roles }: SetUserRolesRequest,
  context: MemberContext
): Promise<EmptyObject> {
  const user = await updateMemberAccess(context, userId, { roles })
  if (user.hadJobRole && !hasAnyRole(user, STEP_HOLDER_ROLES)) await releaseUserWork(context, user)
  return {}
}
