import type { EmptyObject } from '@domain/common/callable'
import type { ReplaceInviteCodeResponse } from '@domain/team/callables'
import type { MemberContext } from '@functions/common/createCallable'

import { createUnusedInviteCode } from './createUnusedInviteCode'
import { getOrganisationsCollection } from './references'

export async function replaceInviteCode(
  _request: EmptyObject,
  { firestore, caller }: MemberContext
): Promise<ReplaceInviteCodeResponse> {
  const inviteCode = await createUnusedInviteCode(firestore)
  await getOrganisationsCollection(firestore).doc(caller.orgId).update({ inviteCode })
  return { inviteCode }
}
