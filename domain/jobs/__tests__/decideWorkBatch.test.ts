import { applyPendingEvents } from '../applyPendingEvents'
import {
  CREATED_AT,
  createEvent,
  createPhotoEvidence,
  createStateFixture,
  createStepEvent,
  decideBatch,
  MANAGER_ID,
  MINUTE_MS,
  OPERATOR_ID,
  ORG_ID,
  RECEIVED_AT,
  TEAMMATE_ID
} from './fixtures'

const state = createStateFixture()
const listResults = ({ response }) =>
  response.outcomes.map((outcome) => outcome.rejectionReason ?? outcome.status)

describe('decideWorkBatch', () => {
  const mixedEvents = [
    createStepEvent('stepStarted', 1),
    createStepEvent('stepStarted', 1),
    createEvent('jobSignedOff'),
    createStepEvent('stepCompleted', 1)
  ]

  it('returns one outcome per event, in order', () => {
    expect(listResults(decideBatch(state, mixedEvents))).toEqual([
      'applied',
      'redundant',
      'steps_pending',
      'applied'
    ])
  })

  it('increments the revision only for applied events', () => {
    expect(decideBatch(state, mixedEvents).response.revision).toBe(state.revision + 2)
  })

  it('logs every event with the next sequence number', () => {
    expect(decideBatch(state, mixedEvents).entries.map((entry) => entry.sequenceNumber)).toEqual([
      1, 2, 3, 4
    ])
  })

  it('answers a retry with the stored outcomes and changes nothing', () => {
    const first = decideBatch(state, mixedEvents)

    const retry = decideBatch(first.state, mixedEvents, { loggedEntries: first.entries })

    expect(retry).toEqual({ ...first, entries: [] })
  })

  it('applies an event once if a batch holds it twice', () => {
    const event = createStepEvent('evidenceAdded', 1)

    expect(decideBatch(state, [event, event]).state.steps[0].evidenceCounts.note).toBe(1)
  })

  it('makes the caller the actor', () => {
    const event = createStepEvent('stepCompleted', 1, { actorId: OPERATOR_ID })

    expect(listResults(decideBatch(state, [event], { callerId: TEAMMATE_ID }))).toEqual([
      'not_holder'
    ])
  })

  it.each([
    [TEAMMATE_ID, true, 'not_holder'],
    [MANAGER_ID, false, 'applied']
  ])('uses the roles of %s and ignores isByManager %s', (callerId, isByManager, expectedResult) => {
    const doneState = createStateFixture({ events: [createStepEvent('stepCompleted', 1)] })
    const event = createStepEvent('stepReopened', 1, { isByManager })

    expect(listResults(decideBatch(doneState, [event], { callerId }))).toEqual([expectedResult])
  })

  const createEvidenceEvent = (evidence) => createStepEvent('evidenceAdded', 1, { evidence })

  describe.each([
    ['null', null],
    ['a string', 'stepCompleted'],
    ['an id with a path separator', createStepEvent('stepStarted', 1, { id: 'a/b' })],
    ['a missing field', createEvent('stepCompleted')],
    ['an online-only type', createEvent('jobCancelled')],
    ['an overlong note', createEvidenceEvent({ kind: 'note', text: 'x'.repeat(2001) })],
    ["another user's file", createEvidenceEvent(createPhotoEvidence({ id: TEAMMATE_ID }))],
    ["another organisation's file", createEvidenceEvent(createPhotoEvidence({ orgId: 'org-2' }))],
    [
      'a file that is not evidence',
      createEvidenceEvent({ kind: 'photo', fileKey: `${ORG_ID}/${OPERATOR_ID}/step/a.jpg` })
    ],
    [
      'a photo file as a video',
      createEvidenceEvent({ ...createPhotoEvidence(), kind: 'video', durationMs: 1 })
    ],
    [
      "a problem with another user's photo",
      createEvent('problemReported', { photoKey: createPhotoEvidence({ id: TEAMMATE_ID }).fileKey })
    ]
  ])('given %s', (_, input) => {
    const inputs = [input, createStepEvent('stepCompleted', 1)]
    const decision = decideBatch(state, inputs)

    it('rejects it and applies the next event', () => {
      expect(listResults(decision)).toEqual(['invalid_event', 'applied'])
    })

    it('keeps its content in the log', () => {
      expect(JSON.parse(decision.entries[0].malformedJson)).toEqual(input)
    })

    it('recognises its retry', () => {
      expect(
        decideBatch(decision.state, inputs, { loggedEntries: decision.entries }).entries
      ).toEqual([])
    })
  })

  describe('clamps occurredAt', () => {
    const createNote = (occurredAt) => createStepEvent('evidenceAdded', 1, { occurredAt })
    const laterState = decideBatch(state, [createNote(CREATED_AT + 9 * MINUTE_MS)]).state
    const getLoggedTime = (decision) => decision.entries[0].event.occurredAt

    it('to receivedAt', () => {
      expect(getLoggedTime(decideBatch(state, [createNote(RECEIVED_AT + 1)]))).toBe(RECEIVED_AT)
    })

    it('to the creation of the job', () => {
      expect(getLoggedTime(decideBatch(state, [createNote(-1.5)]))).toBe(CREATED_AT)
    })

    it("to the user's previous event", () => {
      expect(getLoggedTime(decideBatch(laterState, [createNote(CREATED_AT)]))).toBe(
        CREATED_AT + 9 * MINUTE_MS
      )
    })

    it("regardless of another user's events", () => {
      const decision = decideBatch(laterState, [createNote(CREATED_AT)], { callerId: TEAMMATE_ID })

      expect(getLoggedTime(decision)).toBe(CREATED_AT)
    })
  })
})

describe('applyPendingEvents', () => {
  const notes = [createStepEvent('evidenceAdded', 1), createStepEvent('evidenceAdded', 1)]

  it("keeps the server's revision", () => {
    expect(applyPendingEvents(state, notes).revision).toBe(state.revision)
  })

  it('continues after a rejected event', () => {
    const result = applyPendingEvents(state, [createEvent('jobSignedOff'), ...notes])

    expect(result.steps[0].evidenceCounts.note).toBe(2)
  })

  it('does not repeat an event that the server state already reflects', () => {
    const serverState = decideBatch(state, notes.slice(0, 1)).state

    expect(applyPendingEvents(serverState, notes).steps[0].evidenceCounts.note).toBe(2)
  })
})
