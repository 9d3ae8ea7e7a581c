import { findIndexProblems } from '../findIndexProblems'

function createShape(collectionGroup, fieldPaths, order = 'ASCENDING') {
  return { collectionGroup, fields: fieldPaths.map((fieldPath) => ({ fieldPath, order })) }
}

function createExemption(collectionGroup, fieldPath) {
  return { collectionGroup, fieldPath, indexes: [] }
}

function findShapeProblems(shape, config = {}) {
  return findIndexProblems([shape], { indexes: [], fieldOverrides: [], ...config })
}

const ORDERED_SHAPE = createShape('users', ['orgId', 'sortName'])
const EQUALITY_SHAPE = createShape('events', ['event.type', 'orgId', 'status'])

it('accepts a query with a composite index', () => {
  expect(findShapeProblems(ORDERED_SHAPE, { indexes: [ORDERED_SHAPE] })).toEqual([])
})

it.each([
  ['collection', createShape('sites', ['orgId', 'sortName'])],
  ['direction', createShape('users', ['orgId', 'sortName'], 'DESCENDING')],
  ['field order', createShape('users', ['sortName', 'orgId'])],
  ['field count', createShape('users', ['orgId', 'sortName', 'createdAt'])]
])('reports a query whose index has another %s', (_name, index) => {
  expect(findShapeProblems(ORDERED_SHAPE, { indexes: [index] })).toEqual([
    'users(orgId, sortName) has no composite index'
  ])
})

it.each([
  ['single-field', createShape('helpCalls', ['expiresAt'])],
  ['listed equality-only', EQUALITY_SHAPE],
  ['listed test-only', createShape('pushRequests', ['kind', 'orgId'])]
])('accepts a %s query without a composite index', (_name, shape) => {
  expect(findShapeProblems(shape)).toEqual([])
})

it.each(['status', 'event', '*'])('reports an equality-only query if %s is exempt', (fieldPath) => {
  const fieldOverrides = [createExemption('events', fieldPath)]

  expect(findShapeProblems(EQUALITY_SHAPE, { fieldOverrides })).toEqual([
    `events(event.type, orgId, status) uses the exempt field ${fieldPath}`
  ])
})

it('ignores exemptions of other fields and collections', () => {
  const fieldOverrides = [createExemption('events', 'org'), createExemption('state', '*')]

  expect(findShapeProblems(EQUALITY_SHAPE, { fieldOverrides })).toEqual([])
})

it('accepts an exempt field in a composite index', () => {
  const config = {
    indexes: [ORDERED_SHAPE],
    fieldOverrides: [createExemption('users', 'sortName')]
  }

  expect(findShapeProblems(ORDERED_SHAPE, config)).toEqual([])
})
