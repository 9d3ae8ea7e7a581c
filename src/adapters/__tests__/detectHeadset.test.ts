import { startActivityAsync } from 'expo-intent-launcher'

import { detectHeadset } from '@/adapters/detectHeadset'

jest.mock('expo-intent-launcher', () => ({
  ResultCode: { Success: -1 },
  startActivityAsync: jest.fn()
}))

it.each(['Apple', 'samsung', null])('does not take %s for a headset', (manufacturer) => {
  expect(detectHeadset(manufacturer)).toBeNull()
})

it('leaves speech to the app on a Vuzix', () => {
  expect(detectHeadset('vuzix')).toEqual({ systemVoice: null })
})

it.each([
  [{ resultCode: -1, extra: { result: 'close the valve' } }, 'close the valve'],
  [{ resultCode: -1 }, null],
  [{ resultCode: 0 }, null]
])('converts the RealWear dictation result %j to %j', async (result, expectedText) => {
  startActivityAsync.mockResolvedValue(result)

  expect(await detectHeadset('RealWear inc.').systemVoice.dictateText()).toBe(expectedText)
})
