import { TEST_PASSWORD } from '@dev/environment'
import { type Role, ROLES } from '@domain/team/types'

export interface TestLogin {
  displayName: string
  email: string
  password: string
  roles: Role[]
}

function createLogin(displayName: string, mailbox: string, roles: Role[]): TestLogin {
  return { displayName, email: `${mailbox}@example.com`, password: TEST_PASSWORD, roles }
}

export const TEST_LOGINS = {
  admin: createLogin('Amara Okafor', 'admin', [...ROLES]),
  manager: createLogin('Helen Marsh', 'manager', ['manager']),
  expert: createLogin('Tomasz Wolski', 'expert', ['expert']),
  secondExpert: createLogin('Ingrid Halvorsen', 'expert2', ['expert']),
  operator: createLogin('Diego Ferraro', 'operator', ['operator']),
  secondOperator: createLogin('Nadia Rahman', 'operator2', ['operator']),
  trainee: createLogin('Callum Reid', 'trainee', ['trainee'])
}

export type TestLoginName = keyof typeof TEST_LOGINS
