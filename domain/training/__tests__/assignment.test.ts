import {
  applyTrainingRun,
  getAssignmentState,
  getQualification,
  sortAssignments
} from '@domain/training/assignment'

import { createRunFixture, STARTED_AT } from './fixtures'

const ASSIGNMENT = {
  id: 'assignment-1',
  userId: 'trainee',
  procedureId: 'procedure-1',
  siteTimeZone: 'America/Los_Angeles',
  dueDate: '2027-01-10',
  passScore: 80,
  status: 'open',
  bestScore: null,
  passedAt: null,
  assignedAt: STARTED_AT
}

describe('applyTrainingRun', () => {
  it.each([
    [75, 'open'],
    [80, 'passed']
  ])('with score %d leaves the assignment %s', (score, status) => {
    const assignment = applyTrainingRun(ASSIGNMENT, createRunFixture({ score }))

    expect(assignment).toMatchObject({ bestScore: score, status })
  })

  it.each([
    ['an unfinished run', { isFinished: false }],
    ['a practice run', { assignmentId: null }],
    ["another user's run", { userId: 'other' }],
    ['a run of another procedure', { procedureId: 'other' }]
  ])('ignores %s', (_name, fields) => {
    expect(applyTrainingRun(ASSIGNMENT, createRunFixture(fields))).toBe(ASSIGNMENT)
  })

  it('keeps a pass after a lower score', () => {
    const passedAssignment = applyTrainingRun(ASSIGNMENT, createRunFixture())

    expect(applyTrainingRun(passedAssignment, createRunFixture({ score: 10 }))).toBe(
      passedAssignment
    )
  })
})

it.each([
  ['2027-01-11T07:59Z', 'due'],
  ['2027-01-11T08:00Z', 'overdue']
])("at %s is %s, by the site's midnight", (time, expectedState) => {
  expect(getAssignmentState(ASSIGNMENT, Date.parse(time))).toBe(expectedState)
})

it('sorts overdue before due before passed', () => {
  const assignments = [
    { ...ASSIGNMENT, id: 'passed', dueDate: '2026-12-01', status: 'passed', passedAt: STARTED_AT },
    { ...ASSIGNMENT, id: 'due' },
    { ...ASSIGNMENT, id: 'overdue', dueDate: '2027-01-01' }
  ]

  const sortedIds = sortAssignments(assignments, STARTED_AT).map(({ id }) => id)

  expect(sortedIds).toEqual(['overdue', 'due', 'passed'])
})

it.each([
  ['none', null],
  ['due', { ...ASSIGNMENT, previousId: null }],
  ['refresher_due', { ...ASSIGNMENT, previousId: 'assignment-0' }],
  ['trained', { ...ASSIGNMENT, status: 'passed' }]
])('gives the qualification %s', (expectedQualification, assignment) => {
  expect(getQualification(assignment, STARTED_AT)).toBe(expectedQualification)
})
