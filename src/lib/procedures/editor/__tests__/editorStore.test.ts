import { createEditorStore } from '@/lib/procedures/editor/editorStore'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'
import { getFieldText } from '@domain/procedures/editor/fieldInput'

const OVERLONG_TITLE = 'Loosen the bolts '.repeat(6).trim()
const READING = { unit: 'bar', min: null, max: null }

function createStore(steps = 3) {
  return createEditorStore('procedure', createDraftFixture({ steps }))
}

function typeInFirstStep(store, field, text, locale = 'en') {
  store.setFieldText({ stepId: 'step-1', field, text }, locale)
}

function getFirstStepText(store, field, locale = 'en') {
  const { fieldInputs, draft } = store.getState()
  return getFieldText(fieldInputs, draft.steps[0], field, locale)
}

function listHighlightedStepIds(store) {
  return store.getState().stepProblems.map((problem) => problem.stepId)
}

describe('text past a limit', () => {
  it('stays in its field after another step is selected', () => {
    const store = createStore()

    typeInFirstStep(store, 'title', OVERLONG_TITLE)
    store.applyCommand({ type: 'goToStep', order: 2 })

    expect(getFirstStepText(store, 'title')).toBe(OVERLONG_TITLE)
  })

  it('blocks publishing', () => {
    const store = createStore()

    typeInFirstStep(store, 'title', OVERLONG_TITLE)

    expect(store.validateDraft()).toMatchObject([{ code: 'procedures.step_title_too_long' }])
  })

  it('returns when the deletion of its step is undone', () => {
    const store = createStore()
    typeInFirstStep(store, 'title', OVERLONG_TITLE)
    store.applyCommand({ type: 'deleteStep', stepId: 'step-1' })

    store.applyCommand({ type: 'undo' })

    expect(getFirstStepText(store, 'title')).toBe(OVERLONG_TITLE)
  })

  it('is removed by undo', () => {
    const store = createStore()
    typeInFirstStep(store, 'title', OVERLONG_TITLE)

    store.applyCommand({ type: 'undo' })

    expect(getFirstStepText(store, 'title')).toBe('Step 1')
  })
})

describe('reading limits', () => {
  it.each([
    ['1,5', 1.5],
    ['-0.3', -0.3],
    [' 12 ', 12],
    ['2.', 2],
    ['', null]
  ])('stores %j as %d and keeps the text as typed', (text, expectedValue) => {
    const store = createStore([{ reading: READING }])

    typeInFirstStep(store, 'max', text)

    expect(store.getState().draft.steps[0].reading.max).toBe(expectedValue)
    expect(getFirstStepText(store, 'max')).toBe(text)
  })

  it('shows a stored limit with the decimal separator of the locale', () => {
    const store = createStore([{ reading: { ...READING, min: 1.125 } }])

    expect(getFirstStepText(store, 'min', 'es')).toBe('1,125')
  })

  it('keeps a typed decimal point in a locale that uses a comma', () => {
    const store = createStore([{ reading: READING }])

    typeInFirstStep(store, 'min', '1.5', 'es')

    expect(getFirstStepText(store, 'min', 'es')).toBe('1.5')
  })

  it.each(['1.2.3', '1,500'])('blocks publishing with the limit %j', (text) => {
    const store = createStore([{ reading: READING }])

    typeInFirstStep(store, 'min', text)

    expect(store.validateDraft()).toMatchObject([
      { code: 'procedures.step_reading_limits_invalid' }
    ])
  })
})

describe('a blocked publish', () => {
  const steps = [{}, { anchor: null }, { title: '' }]

  it('highlights each invalid step and selects the first', () => {
    const store = createStore(steps)

    store.validateDraft()

    expect(listHighlightedStepIds(store)).toEqual(['step-2', 'step-3'])
    expect(store.getState().selectedIndex).toBe(1)
  })

  it('stops highlighting a step once it is valid', () => {
    const store = createStore(steps)
    store.validateDraft()

    store.applyCommand({ type: 'placeAnchor', stepId: 'step-2', anchor: { x: 0, y: 0, z: 0 } })

    expect(listHighlightedStepIds(store)).toEqual(['step-3'])
  })

  it('does not highlight a step that is added afterwards', () => {
    const store = createStore(steps)
    store.validateDraft()

    store.applyCommand({ type: 'addStep', newStepId: 'new-step' })

    expect(listHighlightedStepIds(store)).not.toContain('new-step')
  })
})

it('keeps the identity of markers during typing', () => {
  const store = createStore()
  const { markers } = store.getState()

  typeInFirstStep(store, 'title', 'Close the valve')

  expect(store.getState().markers).toBe(markers)
})

it('marks the marker of the selected step as current', () => {
  const store = createStore([{ warning: 'danger' }, {}, {}])

  store.applyCommand({ type: 'selectStep', stepId: 'step-2' })

  const variants = store.getState().markers.map((marker) => marker.variant)
  expect(variants).toEqual(['danger', 'current', 'pending'])
})
