import { getProcedurePermissions } from '@/lib/procedures/getProcedurePermissions'

const USERS = {
  author: { id: 'author', roles: ['expert'] },
  demotedAuthor: { id: 'author', roles: ['operator'] },
  otherExpert: { id: 'other', roles: ['expert'] },
  manager: { id: 'other', roles: ['manager'] },
  admin: { id: 'other', roles: ['admin', 'manager'] }
}

it.each([
  ['author', 'published', ['canEdit', 'canTrain', 'canDuplicate', 'canArchive']],
  ['author', 'archived', ['canDuplicate', 'canRestore']],
  ['demotedAuthor', 'published', ['canTrain']],
  ['otherExpert', 'published', ['canTrain', 'canDuplicate']],
  ['manager', 'published', ['canCreateJob', 'canTrain']],
  ['admin', 'draft', ['canTransfer', 'canArchive']],
  ['admin', 'archived', ['canTransfer', 'canRestore']]
])('grants %s, for status %s, %j', (userName, status, expectedNames) => {
  const permissions = getProcedurePermissions({ authorId: 'author', status }, USERS[userName])

  expect(Object.keys(permissions).filter((name) => permissions[name])).toEqual(expectedNames)
})
