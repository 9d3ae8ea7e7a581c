import { mergeThreadItems } from '@domain/messages/mergeThreadItems'

function mergeTimes({ hasMoreMessages = false, hasMoreEvents = false }) {
  const { items, nextSource } = mergeThreadItems(
    { items: [50, 30].map((createdAt) => ({ createdAt })), hasNextPage: hasMoreMessages },
    { items: [40, 10].map((receivedAt) => ({ receivedAt })), hasNextPage: hasMoreEvents }
  )
  return { times: items.map(({ timeMs }) => timeMs), nextSource }
}

it('interleaves messages and events, newest first', () => {
  expect(mergeTimes({})).toEqual({ times: [50, 40, 30, 10], nextSource: null })
})

it('omits events older than the loaded messages while more messages exist', () => {
  expect(mergeTimes({ hasMoreMessages: true, hasMoreEvents: true })).toEqual({
    times: [50, 40, 30],
    nextSource: 'message'
  })
})

it('pages the events once all messages are loaded', () => {
  expect(mergeTimes({ hasMoreEvents: true }).nextSource).toBe('event')
})

it('lists each sent message once, whether or not the listener has reported it', () => {
  const reportedMessage = { id: 'reported', createdAt: 10 }
  const sentMessages = [reportedMessage, { id: 'unreported', createdAt: 20 }]

  const { items } = mergeThreadItems(
    { items: [reportedMessage], hasNextPage: false },
    { items: [], hasNextPage: false },
    sentMessages
  )

  expect(items.map(({ key }) => key)).toEqual(['message/unreported', 'message/reported'])
})
