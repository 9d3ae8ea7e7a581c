import { diffDrafts } from '@domain/procedures/diffDrafts'

import { createDraftFixture } from './support/fixtures'

describe('diffDrafts', () => {
  it('finds no change between equal drafts whose keys are ordered differently', () => {
    const baseDraft = createDraftFixture({ steps: [{ anchor: { x: 1, y: 2, z: 3 } }] })
    const draft = createDraftFixture({ steps: [{ anchor: { z: 3, y: 2, x: 1 } }] })

    expect(diffDrafts(baseDraft, draft)).toEqual({
      changedSteps: [],
      deletedStepIds: [],
      hasChanges: false
    })
  })

  it('lists edited and added steps', () => {
    const draft = createDraftFixture({ steps: [{}, { mediaKeys: ['photo'] }, {}] })

    expect(diffDrafts(createDraftFixture({ steps: 2 }), draft).changedSteps).toEqual(
      draft.steps.slice(1)
    )
  })

  it('lists a deleted step and the step that it renumbers', () => {
    const baseDraft = createDraftFixture({ steps: 2 })
    const steps = [{ ...baseDraft.steps[1], order: 1 }]

    expect(diffDrafts(baseDraft, { ...baseDraft, steps })).toMatchObject({
      changedSteps: steps,
      deletedStepIds: ['step-1']
    })
  })

  it('reports a change of the title alone', () => {
    const diff = diffDrafts(createDraftFixture(), createDraftFixture({ title: 'Renamed' }))

    expect(diff).toMatchObject({ changedSteps: [], hasChanges: true })
  })
})
