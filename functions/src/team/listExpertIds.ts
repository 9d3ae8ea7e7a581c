import type { Firestore } from 'firebase-admin/firestore'

import { queryActiveMembers } from './references'

/** Lists the active experts of an organisation. */
export async function listExpertIds(firestore: Firestore, orgId: string): Promise<string[]> {
  const experts = queryActiveMembers(firestore, orgId).where('roles', 'array-contains', 'expert')
  return (await experts.select().get()).docs.map(({ id }) => id)
}
