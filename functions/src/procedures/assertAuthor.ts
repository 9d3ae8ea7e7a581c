import { DomainError } from '@domain/common/errors'
import type { Procedure } from '@domain/procedures/types'

export function assertAuthor({ id, authorId }: Procedure, userId: string): void {
  if (authorId !== userId) {
    throw new DomainError(
      'procedures.not_author',
      `User ${userId} is not the author of procedure ${id}`
    )
  }
}
