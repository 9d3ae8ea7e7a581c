import { formatQueryShape, listQueryShapes } from '../queryShape'

it('converts a report of the emulator to a shape without __name__', () => {
  const index = {
    name: 'projects/demo-stepmark/databases/(default)/collectionGroups/jobs/indexes/_',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'assigneeIds', arrayConfig: 'CONTAINS' },
      { fieldPath: 'orgId', order: 'ASCENDING' },
      { fieldPath: 'createdAt', order: 'DESCENDING' },
      { fieldPath: '__name__', order: 'DESCENDING' }
    ]
  }

  const shapes = listQueryShapes({ reports: [{ index, numQueries: '18' }] })

  expect(shapes.map(formatQueryShape)).toEqual([
    'jobs(assigneeIds contains, orgId, createdAt desc)'
  ])
})

it('lists no shape if the emulator has served no query', () => {
  expect(listQueryShapes({})).toEqual([])
})
