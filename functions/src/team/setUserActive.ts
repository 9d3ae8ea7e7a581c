import type { EmptyObject } from '@domain/common/callable'
import type { SetUserActiveRequest } from '@domain/team/callables'
import type { MemberContext } from '@functions/common/createCallable'
import { releaseUserWork } from '@functions/jobs/releaseUserWork'
import { withdrawOpenAssignments } from '@functions/training/withdrawOpenAssignments'

import { updateMemberAccess } from './updateMemberAccess'

export async function setUserActive(
  { userId, active }: SetUserActiveRequest,
  context: MemberContext
): Promise<EmptyObject> {
  const user = await updateMemberAccess(context, userId, { active })
  if (!active) {
    await Promise.all([
      releaseUserWork(context, user),
      withdrawOpenAssignments(context.firestore, userId)
    ])
  }
  return {}
}
