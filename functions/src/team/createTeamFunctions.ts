import { onDocumentWritten } from 'firebase-functions/v2/firestore'

import {
  createInviteCallable,
  createOrganisationCallable,
  deleteAccountCallable,
  findDeletedAccountsCallable,
  joinOrganisationCallable,
  replaceInviteCodeCallable,
  revokeInviteCallable,
  setUserActiveCallable,
  setUserRolesCallable
} from '@domain/team/callables'
import type { User } from '@domain/team/types'
import {
  createCallable,
  createPublicCallable,
  createSignedInCallable
} from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { createInvite } from './createInvite'
import { createOrganisation } from './createOrganisation'
import { deleteAccount } from './deleteAccount'
import { findDeletedAccounts } from './findDeletedAccounts'
import { handleUserWritten } from './handleUserWritten'
import { joinOrganisation } from './joinOrganisation'
import { replaceInviteCode } from './replaceInviteCode'
import { revokeInvite } from './revokeInvite'
import { setUserActive } from './setUserActive'
import { setUserRoles } from './setUserRoles'

export function createTeamFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    createOrganisation: createSignedInCallable(
      dependencies,
      createOrganisationCallable,
      createOrganisation
    ),
    joinOrganisation: createSignedInCallable(
      dependencies,
      joinOrganisationCallable,
      joinOrganisation
    ),
    deleteAccount: createSignedInCallable(dependencies, deleteAccountCallable, deleteAccount),
    findDeletedAccounts: createPublicCallable(
      dependencies,
      findDeletedAccountsCallable,
      findDeletedAccounts
    ),
    createInvite: createCallable(dependencies, createInviteCallable, createInvite),
    revokeInvite: createCallable(dependencies, revokeInviteCallable, revokeInvite),
    replaceInviteCode: createCallable(dependencies, replaceInviteCodeCallable, replaceInviteCode),
    setUserRoles: createCallable(dependencies, setUserRolesCallable, setUserRoles),
    setUserActive: createCallable(dependencies, setUserActiveCallable, setUserActive),
    handleUserWritten: onDocumentWritten({ document: 'users/{userId}', retry: true }, (event) => {
      const before = event.data?.before.data() as User | undefined
      const after = event.data?.after.data() as User | undefined
      return handleUserWritten({ userId: event.params.userId, before, after }, dependencies)
    })
  }
}
