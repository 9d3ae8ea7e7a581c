import { randomInt } from 'node:crypto'

import type { Firestore } from 'firebase-admin/firestore'

import { generateInviteCode } from '@domain/team/inviteCode'

import { queryInviteByCode, queryOrganisationByCode } from './references'

/** Organisations and invites share one code space, because users enter either in one field. */
export async function createUnusedInviteCode(firestore: Firestore): Promise<string> {
  const code = generateInviteCode(randomInt)
  const [organisations, invites] = await Promise.all([
    queryOrganisationByCode(firestore, code).get(),
    queryInviteByCode(firestore, code).get()
  ])
  return organisations.empty && invites.empty ? code : createUnusedInviteCode(firestore)
}
