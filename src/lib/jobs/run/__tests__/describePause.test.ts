import { describePause } from '@/lib/jobs/run/describePause'
import {
  createEvent,
  createJobRecordFixture,
  createStepEvent,
  OPERATOR_ID
} from '@domain/jobs/__tests__/fixtures'
import { raiseAttention } from '@domain/jobs/attention'

const { job, state } = createJobRecordFixture({
  events: [createStepEvent('stepStarted', 1), createEvent('jobPaused')]
})
const pausedAt = state.lastStatusChange.occurredAt

function describeWithProblem(raisedAt) {
  const item = { reason: 'problem_reported', raisedAt, userId: OPERATOR_ID, detail: 'Gas smell' }
  return describePause({ job: raiseAttention(job, item), state })
}

it('quotes the problem that paused the job', () => {
  expect(describeWithProblem(pausedAt)).toBe('Ana reported a problem: “Gas smell”')
})

it('ignores a problem from before the pause', () => {
  expect(describeWithProblem(pausedAt - 1)).toBe('Ana paused the job')
})
