import { MAX_EVIDENCE_PER_STEP } from '../types'
import { createPhotoEvidence, createStateFixture, createStepEvent, getRejection } from './fixtures'

const READING = { unit: 'bar', min: 1, max: 2 }

const createCompletion = (order, fields = {}) => createStepEvent('stepCompleted', order, fields)
const createReading = (value) => createStepEvent('readingRecorded', 1, { value })
const createPhotoEvent = () =>
  createStepEvent('evidenceAdded', 1, { evidence: createPhotoEvidence() })
const createNoteEvents = (length) =>
  Array.from({ length }, () => createStepEvent('evidenceAdded', 1))

describe('evidence', () => {
  const steps = [{ evidenceRequired: 'photo' }]

  it('of another kind does not satisfy the requirement', () => {
    const state = createStateFixture({ steps, events: createNoteEvents(1) })

    expect(getRejection(state, createCompletion(1))).toBe('evidence_required')
  })

  it('of the required kind allows completion', () => {
    const state = createStateFixture({ steps, events: [createPhotoEvent()] })

    expect(getRejection(state, createCompletion(1))).toBeNull()
  })

  it.each([
    [60_400, null],
    [61_000, 'video_too_long']
  ])('with a video of %i ms gets the rejection %s', (durationMs, expectedRejection) => {
    const evidence = { kind: 'video', fileKey: 'video.mp4', durationMs }

    expect(
      getRejection(createStateFixture(), createStepEvent('evidenceAdded', 1, { evidence }))
    ).toBe(expectedRejection)
  })

  it('can be added to a finished step', () => {
    const state = createStateFixture({ events: [createCompletion(1), createPhotoEvent()] })

    expect(state.steps[0].evidenceCounts.photo).toBe(1)
  })

  it('cannot be a blank note', () => {
    const event = createStepEvent('evidenceAdded', 1, { evidence: { kind: 'note', text: ' ' } })

    expect(getRejection(createStateFixture(), event)).toBe('note_required')
  })

  it('is rejected past the limit', () => {
    const state = createStateFixture({ events: createNoteEvents(MAX_EVIDENCE_PER_STEP) })

    expect(getRejection(state, createPhotoEvent())).toBe('evidence_limit_reached')
  })

  it('leaves the last slot to the required kind', () => {
    const state = createStateFixture({ steps, events: createNoteEvents(MAX_EVIDENCE_PER_STEP - 1) })

    expect(getRejection(state, createStepEvent('evidenceAdded', 1))).toBe('evidence_limit_reached')
    expect(getRejection(state, createPhotoEvent())).toBeNull()
  })
})

describe('a reading', () => {
  it('is required before completion', () => {
    const state = createStateFixture({ steps: [{ reading: READING }] })

    expect(getRejection(state, createCompletion(1))).toBe('reading_required')
  })

  it('is rejected on a step that takes none', () => {
    expect(getRejection(createStateFixture(), createReading(1))).toBe('reading_not_expected')
  })

  it('out of limits is kept on a normal step', () => {
    const state = createStateFixture({
      steps: [{ reading: READING }],
      events: [createReading(0), createCompletion(1)]
    })

    expect(state.steps[0]).toMatchObject({ status: 'done', readingValue: 0 })
  })

  it.each([
    [0.99, 'reading_out_of_limits'],
    [1, null],
    [2, null],
    [2.01, 'reading_out_of_limits']
  ])('of %d on a danger step gives the completion rejection %s', (value, expectedReason) => {
    const state = createStateFixture({
      steps: [{ warning: 'danger', reading: READING }],
      events: [createReading(value)]
    })

    expect(getRejection(state, createCompletion(1))).toBe(expectedReason)
  })

  it('cannot change after completion', () => {
    const state = createStateFixture({
      steps: [{ reading: READING }],
      events: [createReading(1), createCompletion(1)]
    })

    expect(getRejection(state, createReading(2))).toBe('step_not_pending')
  })
})
