import type { Procedure } from '@domain/procedures/types'
import { hasAnyRole } from '@domain/team/roles'
import type { User } from '@domain/team/types'

export interface ProcedurePermissions {
  canEdit: boolean
  canCreateJob: boolean
  canTrain: boolean
  canDuplicate: boolean
  canTransfer: boolean
  canArchive: boolean
  canRestore: boolean
}

/** Decides which actions to offer. The server checks each one again. */
export function getProcedurePermissions(
  { authorId, status }: Pick<Procedure, 'authorId' | 'status'>,
  user: Pick<User, 'id' | 'roles'>
): ProcedurePermissions {
  const isExpert = hasAnyRole(user, ['expert'])
  const isAdmin = hasAnyRole(user, ['admin'])
  const isAuthor = isExpert && user.id === authorId
  const isArchived = status === 'archived'

  return {
    canEdit: isAuthor && !isArchived,
    canCreateJob: hasAnyRole(user, ['manager']) && status === 'published',
    canTrain: status === 'published',
    canDuplicate: isExpert,
    canTransfer: isAdmin,
    canArchive: (isAuthor || isAdmin) && !isArchived,
    canRestore: (isAuthor || isAdmin) && isArchived
  }
}
