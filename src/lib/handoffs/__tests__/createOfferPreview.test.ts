import { createOfferPreview } from '@/lib/handoffs/createOfferPreview'

it.each([
  { stepCount: 4, isCompact: false, expectedCount: undefined },
  { stepCount: 5, isCompact: false, expectedCount: 3 },
  { stepCount: 2, isCompact: true, expectedCount: 0 }
])(
  'previews $expectedCount of $stepCount steps if isCompact is $isCompact',
  ({ stepCount, isCompact, expectedCount }) => {
    const offer = { note: '', offeredSteps: Array(stepCount).fill({}) }

    expect(createOfferPreview(offer, isCompact)?.offeredSteps.length).toBe(expectedCount)
  }
)

it('shortens a long note', () => {
  const offer = { note: 'a'.repeat(57), offeredSteps: [{}] }

  expect(createOfferPreview(offer, true).note).toBe(`${'a'.repeat(56)}…`)
})

it('keeps the first danger step', () => {
  const offeredSteps = [{ warning: 'none' }, { warning: 'danger' }, { warning: 'none' }]

  expect(createOfferPreview({ note: '', offeredSteps }, true).offeredSteps).toEqual([
    { warning: 'danger' }
  ])
})
