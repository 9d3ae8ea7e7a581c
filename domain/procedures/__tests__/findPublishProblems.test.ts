import { findPublishProblems } from '@domain/procedures/findPublishProblems'

import { createDraftFixture } from './support/fixtures'

function createPrerequisites(tools) {
  return { tools, parts: [], protectiveEquipment: [] }
}

describe('findPublishProblems', () => {
  it('accepts a draft at the step, title and body limits', () => {
    const steps = Array(200).fill({ title: 't'.repeat(80), body: 'b'.repeat(2000) })

    expect(findPublishProblems(createDraftFixture({ steps }))).toEqual([])
  })

  it.each([
    [null, null],
    [null, -1],
    [5, null],
    [0, 0]
  ])('accepts a reading with min %p and max %p', (min, max) => {
    const draft = createDraftFixture({ steps: [{ reading: { unit: 'bar', min, max } }] })

    expect(findPublishProblems(draft)).toEqual([])
  })

  it.each([
    ['step_title_missing', { title: '  ' }, {}],
    ['step_title_too_long', { title: 't'.repeat(81) }, { limit: 80 }],
    ['step_body_too_long', { body: 'b'.repeat(2001) }, { limit: 2000 }],
    ['step_anchor_missing', { anchor: null }, {}],
    ['step_anchor_missing', { anchor: { x: NaN, y: NaN, z: 0 } }, {}],
    ['step_anchor_unconfirmed', { isAnchorConfirmed: false }, {}],
    ['step_too_many_media', { mediaKeys: Array(7).fill('o/u/step/a.jpg') }, { limit: 6 }],
    ['step_reading_unit_invalid', { reading: { unit: '', min: 1, max: 2 } }, { limit: 16 }],
    ['step_reading_limits_invalid', { reading: { unit: 'bar', min: 0, max: -1 } }, {}],
    ['step_malformed', { mediaKeys: ['not a key'] }, {}]
  ])('reports %s with the step', (cause, fields, params) => {
    expect(findPublishProblems(createDraftFixture({ steps: [{}, fields] }))).toEqual([
      { code: `procedures.${cause}`, stepId: 'step-2', params: { order: 2, ...params } }
    ])
  })

  it.each([
    ['no_steps', { steps: 0 }],
    ['too_many_steps', { steps: 201 }],
    ['title_missing', { title: '' }],
    ['title_too_long', { title: 't'.repeat(81) }],
    ['prerequisite_invalid', { prerequisites: createPrerequisites(['t'.repeat(81)]) }],
    ['too_many_prerequisites', { prerequisites: createPrerequisites(Array(31).fill('Rag')) }],
    ['too_large', { steps: Array(160).fill({ body: '弁'.repeat(2000) }) }]
  ])('reports %s for the whole procedure', (cause, fields) => {
    expect(findPublishProblems(createDraftFixture(fields))).toMatchObject([
      { code: `procedures.${cause}`, stepId: null }
    ])
  })

  it('lists every cause of every invalid step in order', () => {
    const draft = createDraftFixture({ steps: [{ title: '', anchor: null }, {}, { anchor: null }] })

    expect(findPublishProblems(draft)).toMatchObject([
      { stepId: 'step-1', code: 'procedures.step_title_missing' },
      { stepId: 'step-1', code: 'procedures.step_anchor_missing' },
      { stepId: 'step-3', code: 'procedures.step_anchor_missing' }
    ])
  })
})
