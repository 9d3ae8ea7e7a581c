import { restoreRunPosition } from '@/lib/jobs/run/runPosition'
import {
  createStateFixture,
  createStepEvent,
  JOB_ID,
  OPERATOR_ID
} from '@domain/jobs/__tests__/fixtures'

const STORED_POSITION = { jobId: JOB_ID, view: 'list', order: 3, defaultOrder: 1 }

it('ignores the position in another job', () => {
  const storedPosition = { ...STORED_POSITION, jobId: 'other-job' }

  const position = restoreRunPosition(storedPosition, createStateFixture(), OPERATOR_ID)

  expect(position).toMatchObject({ view: 'ar', order: 1 })
})

it("keeps only the view once the user's current step has changed", () => {
  const state = createStateFixture({ events: [createStepEvent('stepCompleted', 1)] })

  const position = restoreRunPosition(STORED_POSITION, state, OPERATOR_ID)

  expect(position).toMatchObject({ view: 'list', order: 2 })
})
