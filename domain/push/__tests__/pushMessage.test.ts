import { createPushMessage, parsePushData } from '../pushMessage'

const notification = {
  kind: 'job_assigned',
  params: { actorName: 'Mara', jobLabel: 'Replace the seal · P-101' },
  target: { screen: 'job', jobId: 'job-1' }
}

describe('createPushMessage', () => {
  it.each([
    ['en', 'Mara assigned this job to you.'],
    ['es', 'Mara te ha asignado este trabajo.']
  ])('writes the body in language %s', (language, expectedBody) => {
    expect(createPushMessage(notification, { id: 'ana', language }).body).toBe(expectedBody)
  })
})

describe('parsePushData', () => {
  const { data } = createPushMessage(notification, { id: 'ana', language: 'en' })

  it('omits the keys that the operating system adds', () => {
    expect(parsePushData({ ...data, aps: {} })).toEqual({
      kind: 'job_assigned',
      screen: 'job',
      jobId: 'job-1',
      recipientId: 'ana'
    })
  })

  it.each([undefined, {}, { ...data, screen: 'unknown' }, { ...data, jobId: 'a/b' }])(
    'returns null for %j',
    (payload) => {
      expect(parsePushData(payload)).toBeNull()
    }
  )
})
