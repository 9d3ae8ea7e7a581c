import { composeAsync, isAvailableAsync } from 'expo-mail-composer'
import { Share } from 'react-native'

import { emailInvite } from '@/lib/team/sendInvite'

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }))

const INVITE = { email: 'zoe@example.com', code: 'K7MQ2XRD', expiresAt: Date.UTC(2027, 0, 15) }
const SENDER = { displayName: 'Amara Okafor', orgName: 'Pumps & Valves' }

it('opens the mail composer with the address and the code', async () => {
  isAvailableAsync.mockResolvedValue(true)

  await emailInvite(INVITE, SENDER)

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['zoe@example.com'],
    subject: 'Join Pumps & Valves on Stepmark',
    body: expect.stringContaining('K7MQ-2XRD')
  })
})

it('opens the share sheet on a device without a mail account', async () => {
  isAvailableAsync.mockResolvedValue(false)
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})

  await emailInvite(INVITE, SENDER)

  expect(share.mock.lastCall[0].message).toContain('K7MQ-2XRD')
})
