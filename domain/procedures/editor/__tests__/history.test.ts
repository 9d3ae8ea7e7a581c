import { createKeyframeFixture } from '@domain/procedures/__tests__/support/fixtures'
import { canRedo, canUndo, UNDO_MAX_COUNT } from '@domain/procedures/editor/history'

import { applyCommands, createStateFixture } from './support/editor'

const UNDO = { type: 'undo' }
const REDO = { type: 'redo' }
const initialState = createStateFixture()

function createEdit(changes, stepId = 'step-1') {
  return { type: 'editStep', stepId, changes }
}

describe('undo and redo', () => {
  it('restores a deleted step and its selection', () => {
    const state = applyCommands(
      initialState,
      { type: 'goToStep', order: 3 },
      { type: 'deleteStep', stepId: 'step-3' },
      UNDO
    )

    expect(state).toMatchObject({ draft: initialState.draft, selectedIndex: 2 })
  })

  it('redoes an undone edit', () => {
    const editedState = applyCommands(initialState, createEdit({ warning: 'danger' }))

    expect(applyCommands(editedState, UNDO, REDO).draft).toBe(editedState.draft)
  })

  it('clears the redo stack on a new edit', () => {
    const state = applyCommands(
      initialState,
      createEdit({ title: 'A' }),
      UNDO,
      createEdit({ title: 'B' })
    )

    expect(canRedo(state)).toBe(false)
  })

  it('adds no undo entry for navigation', () => {
    expect(canUndo(applyCommands(initialState, { type: 'goToStep', order: 2 }))).toBe(false)
  })

  it.each([
    ['a step body', (body) => createEdit({ body })],
    ['a reading unit', (unit) => createEdit({ reading: { unit, min: null, max: null } })],
    ['the procedure title', (title) => ({ type: 'setTitle', title })]
  ])('undoes consecutive typing in %s at once', (_name, createCommand) => {
    const state = createStateFixture([{ reading: { unit: '', min: null, max: null } }])

    expect(applyCommands(state, ...['b', 'ba', 'bar'].map(createCommand), UNDO).draft).toBe(
      state.draft
    )
  })

  it.each([
    ['two fields', createEdit({ title: 'A' }), createEdit({ body: 'B' })],
    ['two steps', createEdit({ title: 'A' }), createEdit({ title: 'B' }, 'step-2')],
    ['two warning levels', createEdit({ warning: 'caution' }), createEdit({ warning: 'danger' })],
    ['two dictations', { type: 'dictateNote', text: 'A' }, { type: 'dictateNote', text: 'B' }],
    [
      'two added tools',
      ...[['A'], ['A', 'B']].map((items) => ({
        type: 'setPrerequisites',
        category: 'tools',
        items
      }))
    ]
  ])('undoes %s separately', (_name, firstCommand, secondCommand) => {
    const state = applyCommands(initialState, firstCommand)

    expect(applyCommands(state, secondCommand, UNDO).draft).toBe(state.draft)
  })

  it('drops the oldest entries beyond UNDO_MAX_COUNT', () => {
    const commands = Array.from({ length: UNDO_MAX_COUNT + 2 }, (_, index) => ({
      type: 'addStep',
      newStepId: `new-${index}`
    }))

    const state = applyCommands(createStateFixture(0), ...commands, ...commands.map(() => UNDO))

    expect(state.draft.steps).toHaveLength(2)
  })
})

describe('attachKeyframe', () => {
  const anchor = { x: 1, y: 2, z: 3 }
  const keyframe = createKeyframeFixture()
  const attachCommand = { type: 'attachKeyframe', anchor, keyframe }
  const placedState = applyCommands(initialState, { type: 'placeAnchor', anchor })

  it('is undone together with its anchor', () => {
    expect(applyCommands(placedState, attachCommand, UNDO).draft).toBe(initialState.draft)
  })

  it('keeps the close-up when an edit made before its arrival is undone', () => {
    const state = applyCommands(placedState, createEdit({ title: 'A' }), attachCommand, UNDO)

    expect(state.draft.steps[0]).toMatchObject({ title: 'Step 1', keyframe })
  })

  it('restores the close-up when an anchor undone before its arrival is redone', () => {
    expect(applyCommands(placedState, UNDO, attachCommand, REDO).draft.steps[0].keyframe).toBe(
      keyframe
    )
  })

  it.each([{ type: 'placeAnchor', anchor: { x: 0, y: 0, z: 0 } }, { type: 'deleteStep' }])(
    'leaves the draft unchanged after a later $type',
    (command) => {
      const state = applyCommands(placedState, command)

      expect(applyCommands(state, attachCommand).draft).toBe(state.draft)
    }
  )
})
