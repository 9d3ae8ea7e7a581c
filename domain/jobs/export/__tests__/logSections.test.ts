import { listLogSections } from '@domain/jobs/export/logSections'

function createEntry(type, fields = {}) {
  return { sequenceNumber: 1, status: 'applied', event: { type }, ...fields }
}

it.each([
  ['problemReported', 'problems'],
  ['stepReopened', 'reopenings'],
  ['handoffDeclined', 'handoffs'],
  ['stepsReassigned', 'handoffs']
])('lists an applied %s under %s', (type, name) => {
  const entries = [createEntry(type)]

  expect(listLogSections(entries)).toEqual([{ name, entries }])
})

it('lists a rejected problem only under notApplied', () => {
  const entries = [createEntry('problemReported', { status: 'rejected' })]

  expect(listLogSections(entries)).toEqual([{ name: 'notApplied', entries }])
})

it('omits a rejected event that holds no work', () => {
  expect(listLogSections([createEntry('stepStarted', { status: 'rejected' })])).toEqual([])
})

it('orders entries by sequenceNumber', () => {
  const offer = createEntry('handoffOffered', { sequenceNumber: 9 })
  const acceptance = createEntry('handoffAccepted', { sequenceNumber: 10 })

  expect(listLogSections([acceptance, offer])[0].entries).toEqual([offer, acceptance])
})
