import { createOpenJobRecord } from '@domain/jobs/__tests__/fixtures'
import { createMessageNotification, createPreviewText } from '@domain/messages/messageNotification'
import { createPushMessage } from '@domain/push/pushMessage'

it('truncates a preview without splitting a surrogate pair', () => {
  expect(createPreviewText(`a${'🔧'.repeat(200)}`)).toBe(`a${'🔧'.repeat(139)}…`)
})

it.each([
  [{ text: 'Valve\nclosed' }, 'Ana: Valve closed'],
  [{ text: '' }, 'Ana sent a photo.'],
  [{ text: 'Which seal?', isForExperts: true }, 'Ana has a question for an expert.']
])('announces the message %j as "%s"', (fields, expectedBody) => {
  const notification = createMessageNotification(
    createOpenJobRecord().job,
    { authorName: 'Ana', ...fields },
    []
  )

  expect(createPushMessage(notification, { id: 'ben', language: 'en' }).body).toBe(expectedBody)
})
