import { applyJobEvent } from '../applyJobEvent'
import {
  createEvent,
  createOpenJobRecord,
  createStateFixture,
  createStepEvent,
  TEAMMATE_ID
} from './fixtures'

const completion = createStepEvent('stepCompleted', 1)
const createState = (...events) => createStateFixture({ steps: [{}], events })

const STATES = {
  open: createOpenJobRecord({ steps: [{}] }).state,
  accepted: createState(),
  in_progress: createState(completion),
  paused: createState(completion, createEvent('jobPaused')),
  done: createState(completion, createEvent('jobSignedOff')),
  cancelled: createState(createEvent('jobCancelled'))
}

const EVENTS = [
  createEvent('jobAccepted', { actorId: TEAMMATE_ID }),
  createEvent('jobAssigned', { assigneeId: TEAMMATE_ID }),
  createStepEvent('stepStarted', 1),
  createEvent('jobPaused'),
  createEvent('jobResumed'),
  createEvent('problemReported'),
  createEvent('jobSignedOff'),
  createEvent('jobCancelled'),
  createEvent('jobEdited')
]

/** The resulting status or rejection reason, in the order of `STATES`. */
// prettier-ignore
const EXPECTED_RESULTS = {
  //                open                accepted           in_progress      paused           done             cancelled
  jobAccepted:     ['accepted',         'already_taken',   'already_taken', 'already_taken', 'already_taken', 'job_cancelled'],
  jobAssigned:     ['accepted',         'already_taken',   'already_taken', 'already_taken', 'already_taken', 'job_cancelled'],
  stepStarted:     ['job_not_accepted', 'in_progress',     'in_progress',   'paused',        'job_done',      'job_cancelled'],
  jobPaused:       ['job_not_accepted', 'job_not_started', 'paused',        'paused',        'job_done',      'job_cancelled'],
  jobResumed:      ['job_not_accepted', 'job_not_started', 'in_progress',   'in_progress',   'job_done',      'job_cancelled'],
  problemReported: ['job_not_accepted', 'accepted',        'paused',        'paused',        'job_done',      'job_cancelled'],
  jobSignedOff:    ['job_not_accepted', 'steps_pending',   'done',          'job_paused',    'done',          'job_cancelled'],
  jobCancelled:    ['cancelled',        'cancelled',       'cancelled',     'cancelled',     'job_done',      'cancelled'],
  jobEdited:       ['open',             'accepted',        'in_progress',   'paused',        'job_done',      'job_cancelled']
}

describe.each(EVENTS)('$type', (event) => {
  const cases = Object.keys(STATES).map((status, index) => [
    status,
    EXPECTED_RESULTS[event.type][index]
  ])

  it.each(cases)('on a job that is %s gives %s', (status, expectedResult) => {
    const result = applyJobEvent(STATES[status], event)

    expect(result.rejectionReason ?? result.state.status).toBe(expectedResult)
  })
})
