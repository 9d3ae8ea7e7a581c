import type { EmptyObject } from '@domain/common/callable'
import type { SetProcedureArchivedRequest } from '@domain/procedures/callables'
import { hasAnyRole } from '@domain/team/roles'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'

import { assertAuthor } from './assertAuthor'
import { getProcedureReference } from './references'

export function setProcedureArchived(
  { procedureId, isArchived }: SetProcedureArchivedRequest,
  { firestore, caller, getNowMs }: MemberContext
): Promise<EmptyObject> {
  const procedureReference = getProcedureReference(firestore, procedureId)

  return firestore.runTransaction(async (transaction) => {
    const procedure = requireDocument(await transaction.get(procedureReference), caller.orgId)
    if (!hasAnyRole(caller, ['admin'])) assertAuthor(procedure, caller.id)

    const restoredStatus = procedure.version > 0 ? 'published' : 'draft'
    const status = isArchived ? 'archived' : restoredStatus
    if (status !== procedure.status) {
      transaction.update(procedureReference, { status, updatedAt: getNowMs() })
    }
    return {}
  })
}
