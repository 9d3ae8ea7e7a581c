import type { EmptyObject } from '@domain/common/callable'
import { DomainError } from '@domain/common/errors'
import type { TransferProcedureRequest } from '@domain/procedures/callables'
import { hasAnyRole } from '@domain/team/roles'
import type { MemberContext } from '@functions/common/createCallable'
import { requireDocument } from '@functions/common/documents'
import { getUsersCollection } from '@functions/team/references'

import { getProcedureReference } from './references'

export function transferProcedure(
  { procedureId, authorId }: TransferProcedureRequest,
  { firestore, caller, getNowMs }: MemberContext
): Promise<EmptyObject> {
  const procedureReference = getProcedureReference(firestore, procedureId)
  const authorReference = getUsersCollection(firestore).doc(authorId)

  return firestore.runTransaction(async (transaction) => {
    const procedure = requireDocument(await transaction.get(procedureReference), caller.orgId)
    const author = requireDocument(await transaction.get(authorReference), caller.orgId)
    if (!author.active || !hasAnyRole(author, ['expert'])) {
      throw new DomainError(
        'procedures.author_not_expert',
        `authorId (${authorId}) is not an active expert`
      )
    }
    if (authorId !== procedure.authorId) {
      transaction.update(procedureReference, { authorId, updatedAt: getNowMs() })
    }
    return {}
  })
}
