import { randomUUID } from 'node:crypto'

import type { CallFunction } from '@/services/backend'
import { createInProcessServer, type InProcessServer } from '@dev/functions/createInProcessServer'
import { TEST_LOGINS, type TestLogin, type TestLoginName } from '@dev/seed/testLogins'
import {
  createInviteCallable,
  createOrganisationCallable,
  joinOrganisationCallable,
  setUserRolesCallable
} from '@domain/team/callables'
import { createUserDocument } from '@functions/team/createUserDocument'
import { getUsersCollection } from '@functions/team/references'

export interface SeedAccount extends TestLogin {
  id: string
  callFunction: CallFunction
}

export interface SeedOrganisation {
  id: string
  server: InProcessServer
  /** The in-process server's time is `Date.now() + clock.offsetMs`; set it to create history. */
  clock: { offsetMs: number }
  members: Record<TestLoginName, SeedAccount>
  /** Uploads by media key, so that each asset is sent once. */
  uploads: Map<string, Promise<void>>
}

export async function createAccount(
  server: InProcessServer,
  login: TestLogin
): Promise<SeedAccount> {
  const { email, password } = login
  const { uid: id } = await server.auth.createUser({ email, password })
  return { ...login, id, callFunction: server.createClient({ id, email }) }
}

const ORGANISATION_NAME = 'Clearwell Water'

interface Membership {
  server: InProcessServer
  admin: SeedAccount
  orgId: string
}

export async function inviteMember(account: SeedAccount, { admin }: Membership): Promise<void> {
  const { email, roles, displayName } = account
  const inviteId = randomUUID()
  const { code } = await admin.callFunction(createInviteCallable, { inviteId, email, roles })
  await account.callFunction(joinOrganisationCallable, { code, displayName, language: 'en' })
}

/** For parallel tests: a join runs queries that make the emulator lock whole collections. */
async function insertMember(account: SeedAccount, { server, orgId }: Membership): Promise<void> {
  const { id, email, displayName, roles } = account
  const user = createUserDocument(
    { ...server, userId: id, email },
    { displayName, language: 'en' },
    { orgId, orgName: ORGANISATION_NAME, roles, isAwaitingRole: false }
  )
  await getUsersCollection(server.firestore).doc(id).create(user)
}

/** Creates an organisation with every test login. `emailDomain` keeps organisations apart. */
export async function createOrganisation(
  emailDomain: string,
  addMember = insertMember
): Promise<SeedOrganisation> {
  const clock = { offsetMs: 0 }
  const server = createInProcessServer({ getNowMs: () => Date.now() + clock.offsetMs })

  function createLoginAccount(name: TestLoginName): Promise<SeedAccount> {
    const login = TEST_LOGINS[name]
    return createAccount(server, { ...login, email: login.email.replace(/@.*/, `@${emailDomain}`) })
  }

  const admin = await createLoginAccount('admin')
  const { orgId } = await admin.callFunction(createOrganisationCallable, {
    orgName: ORGANISATION_NAME,
    displayName: admin.displayName,
    language: 'en'
  })
  await admin.callFunction(setUserRolesCallable, { userId: admin.id, roles: admin.roles })

  async function createMember(name: TestLoginName): Promise<SeedAccount> {
    const account = await createLoginAccount(name)
    await addMember(account, { server, admin, orgId })
    return account
  }

  const members = {
    admin,
    manager: await createMember('manager'),
    expert: await createMember('expert'),
    secondExpert: await createMember('secondExpert'),
    operator: await createMember('operator'),
    secondOperator: await createMember('secondOperator'),
    trainee: await createMember('trainee')
  }
  return { id: orgId, server, clock, members, uploads: new Map() }
}
