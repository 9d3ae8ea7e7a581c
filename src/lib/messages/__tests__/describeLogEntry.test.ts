import { describeLogEntry } from '@/lib/messages/describeLogEntry'
import {
  createEvent,
  createJobRecordFixture,
  createOffer,
  createOfferEvent,
  createStepEvent,
  OPERATOR_ID
} from '@domain/jobs/__tests__/fixtures'

const record = createJobRecordFixture({
  steps: [{ reading: { unit: 'bar', min: null, max: null } }]
})

it.each([
  ['Mara assigned the job to Ana', createEvent('jobAssigned')],
  ['Ana recorded 0.5 bar on step 1', createStepEvent('readingRecorded', 1, { value: 0.5 })],
  ['Ana added a note to step 1', createStepEvent('evidenceAdded', 1)],
  [
    'Ana skipped step 1: “{{name}} <b>”',
    createStepEvent('stepSkipped', 1, { reason: '{{name}} <b>' })
  ],
  ['Ana reported a problem with a photo', createEvent('problemReported', { text: '' })],
  ['Mara reassigned 1 step to Ben', createEvent('stepsReassigned', { stepIds: ['step-1'] })],
  [
    'Ana offered steps 2–3 to Ben: “Shift over”',
    createOfferEvent(createOffer(), { note: 'Shift over' })
  ],
  [
    'The offer of step 2 to Ben expired',
    createEvent('handoffExpired', { offer: createOffer({ toOrder: 2 }) })
  ],
  ['Ana recorded something that could not be read', createStepEvent('stepCompleted', 9)]
])('returns "%s"', (expectedSentence, event) => {
  expect(describeLogEntry({ event, actorId: event.actorId }, record)).toBe(expectedSentence)
})

it('names the actor of a malformed event', () => {
  expect(describeLogEntry({ event: null, actorId: OPERATOR_ID }, record)).toMatch(/^Ana /)
})
