import { getRunStep } from '@/lib/jobs/run/runSteps'
import { createStepMarkers } from '@/lib/jobs/run/stepMarkers'
import { createStateFixture, createStepEvent } from '@domain/jobs/__tests__/fixtures'
import { createDraftFixture } from '@domain/procedures/__tests__/support/fixtures'

function createMarkers({ steps, events = [], selectedOrder }) {
  const state = createStateFixture({ steps, events })
  const work = { state, version: createDraftFixture({ steps }), evidence: [] }
  return createStepMarkers(work, getRunStep(work, selectedOrder))
}

function createStepAt(x, fields = {}) {
  return { anchor: { x, y: 0, z: 0 }, ...fields }
}

it('gives each marker the variant of its step', () => {
  const steps = [
    ...[1, 2, 3, 4].map((x) => createStepAt(x)),
    createStepAt(5, { warning: 'danger' })
  ]
  const events = [createStepEvent('stepCompleted', 1), createStepEvent('stepSkipped', 2)]

  const variants = createMarkers({ steps, events, selectedOrder: 3 }).map(({ variant }) => variant)

  expect(variants).toEqual(['done', 'skipped', 'current', 'pending', 'danger'])
})

it('omits a marker that would cover the selected one', () => {
  const steps = [createStepAt(1), createStepAt(2), createStepAt(1)]

  const labels = createMarkers({ steps, selectedOrder: 1 }).map(({ label }) => label)

  expect(labels).toEqual(['1', '2'])
})
