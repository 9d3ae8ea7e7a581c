import type { AccountIds } from '@domain/team/callables'
import type { ServerDependencies } from '@functions/common/dependencies'

/** Returns the `userIds` that have no Auth account. A disabled account still exists. */
export async function findDeletedAccounts(
  { userIds }: AccountIds,
  { auth }: ServerDependencies
): Promise<AccountIds> {
  const { users } = await auth.getUsers(userIds.map((uid) => ({ uid })))
  const existingIds = new Set(users.map(({ uid }) => uid))
  return { userIds: userIds.filter((userId) => !existingIds.has(userId)) }
}
