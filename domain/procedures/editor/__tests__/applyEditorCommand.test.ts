import { createKeyframeFixture } from '@domain/procedures/__tests__/support/fixtures'
import { getSelectedStep } from '@domain/procedures/editor/editorState'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { applyCommands, createStateFixture } from './support/editor'

const anchor = { x: 1, y: 2, z: 3 }
const keyframe = createKeyframeFixture()

function applyToStep(fields, ...commands) {
  return applyCommands(createStateFixture([fields]), ...commands).draft.steps[0]
}

describe('step list commands, with step 2 of 3 selected', () => {
  const state = applyCommands(createStateFixture([{ id: 'a' }, { id: 'b' }, { id: 'c' }]), {
    type: 'goToStep',
    order: 2
  })
  const pastedSteps = ['x', 'y'].map((id) => ({ id, title: id, body: '' }))

  it.each([
    [{ type: 'selectStep', stepId: 'c' }, 'abc', 'c'],
    [{ type: 'previousStep' }, 'abc', 'a'],
    [{ type: 'nextStep', newStepId: 'x' }, 'abc', 'c'],
    [{ type: 'addStep', newStepId: 'x' }, 'abxc', 'x'],
    [{ type: 'appendStep', newStepId: 'x' }, 'abcx', 'x'],
    [{ type: 'insertSteps', steps: pastedSteps }, 'abxyc', 'x'],
    [{ type: 'duplicateStep', stepId: 'a', newStepId: 'x' }, 'axbc', 'x'],
    [{ type: 'deleteStep', stepId: 'a' }, 'bc', 'b'],
    [{ type: 'deleteStep', stepId: 'b' }, 'ac', 'c'],
    [{ type: 'moveStepUp', stepId: 'b' }, 'bac', 'b'],
    [{ type: 'moveStepDown', stepId: 'b' }, 'acb', 'b'],
    [{ type: 'moveStep', stepId: 'c', toIndex: 0 }, 'cab', 'c']
  ])('%j gives the steps %s and selects %s', (command, expectedIds, expectedSelectedId) => {
    const nextState = applyCommands(state, command)

    expect(nextState.draft.steps).toMatchObject(
      [...expectedIds].map((id, index) => ({ id, order: index + 1 }))
    )
    expect(getSelectedStep(nextState).id).toBe(expectedSelectedId)
  })

  it.each([
    { type: 'editStep', stepId: 'b', changes: { title: 'Edited' } },
    { type: 'addStep', newStepId: 'x' },
    { type: 'deleteStep', stepId: 'b' },
    { type: 'moveStepDown', stepId: 'b' }
  ])('$type keeps the identity of an unchanged step', (command) => {
    expect(applyCommands(state, command).draft.steps[0]).toBe(state.draft.steps[0])
  })
})

describe('step list boundaries', () => {
  it.each([0, 1])('nextStep adds a step after the last of %i', (stepCount) => {
    const state = applyCommands(createStateFixture(stepCount), { type: 'nextStep', newStepId: 'x' })

    expect(getSelectedStep(state)).toMatchObject({ id: 'x', order: stepCount + 1, title: '' })
  })

  it('selects nothing after the only step is deleted', () => {
    expect(getSelectedStep(applyCommands(createStateFixture(1), { type: 'deleteStep' }))).toBeNull()
  })

  it.each(['previousStep', 'moveStepUp', 'moveStepDown', 'confirmAnchor', 'undo', 'redo'])(
    '%s returns the same state when it has no effect',
    (type) => {
      const state = createStateFixture(1)

      expect(applyCommands(state, { type })).toBe(state)
    }
  )
})

describe('anchor commands', () => {
  it('placeAnchor stores a confirmed anchor with its close-up', () => {
    const step = applyToStep(
      { isAnchorConfirmed: false },
      { type: 'placeAnchor', anchor, keyframe }
    )

    expect(step).toMatchObject({ anchor, keyframe, isAnchorConfirmed: true })
  })

  it('placeAnchor removes the close-up of the previous position', () => {
    expect(applyToStep({ keyframe }, { type: 'placeAnchor', anchor }).keyframe).toBeNull()
  })

  it('placeAtTag uses the current position of the tag', () => {
    const tagPose = { ...IDENTITY_POSE, position: anchor }

    expect(applyToStep({}, { type: 'placeAtTag', tagPose }).anchor).toEqual(anchor)
  })

  it('nudgeAnchor moves the anchor and keeps the close-up', () => {
    const step = applyToStep(
      { anchor, keyframe },
      { type: 'nudgeAnchor', offset: { x: 0.01, y: 0, z: 0 } }
    )

    expect(step).toMatchObject({ anchor: { ...anchor, x: 1.01 }, keyframe })
  })

  it.each([
    ['confirmAnchor', [true, false]],
    ['confirmAllAnchors', [true, true]]
  ])('%s sets isAnchorConfirmed to %j', (type, expectedFlags) => {
    const state = applyCommands(createStateFixture(Array(2).fill({ isAnchorConfirmed: false })), {
      type
    })

    expect(state.draft.steps.map((step) => step.isAnchorConfirmed)).toEqual(expectedFlags)
  })
})

describe('media commands', () => {
  it.each([
    ['addMedia', 'video', ['photo', 'video']],
    ['addMedia', 'photo', ['photo']],
    ['removeMedia', 'photo', []]
  ])('%s of %s gives %j', (type, mediaKey, expectedKeys) => {
    expect(applyToStep({ mediaKeys: ['photo'] }, { type, mediaKey }).mediaKeys).toEqual(
      expectedKeys
    )
  })
})

describe('dictation commands', () => {
  it('dictateNote appends to the body of a titled step', () => {
    const step = applyToStep({ body: 'Lock it.' }, { type: 'dictateNote', text: ' Tag it. ' })

    expect(step).toMatchObject({ title: 'Step 1', body: 'Lock it.\nTag it.' })
  })

  it('dictateNote titles an untitled step with the first sentence of a long note', () => {
    const text =
      'Close the suction valve. Turn it clockwise until it stops and hang your own lock on it.'

    expect(applyToStep({ title: '' }, { type: 'dictateNote', text })).toMatchObject({
      title: 'Close the suction valve.',
      body: text
    })
  })

  it('dictateTitle keeps its overflow at the start of the body', () => {
    const title = 'x'.repeat(78)

    const step = applyToStep(
      { body: 'Lock it.' },
      { type: 'dictateTitle', text: `${title} slowly` }
    )

    expect(step).toMatchObject({ title, body: 'slowly\nLock it.' })
  })
})

describe('refused commands', () => {
  it.each([
    ['too_many_steps', 200, { type: 'addStep', newStepId: 'x' }],
    ['title_too_long', 1, { type: 'setTitle', title: 'x'.repeat(81) }],
    [
      'too_many_prerequisites',
      1,
      { type: 'setPrerequisites', category: 'tools', items: Array(31).fill('Rag') }
    ],
    ['step_title_too_long', 1, { type: 'editStep', changes: { title: 'x'.repeat(81) } }],
    ['step_body_too_long', [{ body: 'x'.repeat(1999) }], { type: 'dictateNote', text: 'More' }],
    ['step_too_many_media', [{ mediaKeys: [...'abcdef'] }], { type: 'addMedia', mediaKey: 'g' }],
    [
      'step_reading_limits_invalid',
      1,
      { type: 'editStep', changes: { reading: { unit: '', min: NaN, max: null } } }
    ],
    ['step_anchor_missing', [{ anchor: null }], { type: 'nudgeAnchor', offset: anchor }],
    ['step_out_of_range', 3, { type: 'goToStep', order: 4 }],
    ['step_deleted', 0, { type: 'dictateNote', text: 'More' }]
  ])('throws %s and leaves the state unchanged', (cause, steps, command) => {
    const state = createStateFixture(steps)

    expect(() => applyCommands(state, command)).toThrow(
      expect.objectContaining({ code: `procedures.${cause}` })
    )
    expect(state).toEqual(createStateFixture(steps))
  })
})
