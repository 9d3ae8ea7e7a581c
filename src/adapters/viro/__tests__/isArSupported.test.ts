import { isArSupported } from '@/adapters/viro/isArSupported'

import { isARSupportedOnDevice } from './support/fakeViro'

jest.mock('@reactvision/react-viro', () => jest.requireActual('./support/fakeViro'))
jest.useFakeTimers()
beforeEach(() => isARSupportedOnDevice.mockReset())

async function checkSupport() {
  const result = isArSupported()
  await jest.runAllTimersAsync()
  return result
}

it.each([true, false])('returns the iOS result %s', async (isARSupported) => {
  isARSupportedOnDevice.mockResolvedValue({ isARSupported })

  expect(await checkSupport()).toBe(isARSupported)
})

it('does not retry when Android reports UNSUPPORTED', async () => {
  isARSupportedOnDevice.mockRejectedValue(new Error('UNSUPPORTED'))

  expect(await checkSupport()).toBe(false)
  expect(isARSupportedOnDevice).toHaveBeenCalledTimes(1)
})

it('retries while Android is still checking', async () => {
  isARSupportedOnDevice
    .mockRejectedValueOnce(new Error('TRANSIENT'))
    .mockResolvedValue({ isARSupported: true })

  expect(await checkSupport()).toBe(true)
})

it('returns false when the availability stays unknown', async () => {
  isARSupportedOnDevice.mockRejectedValue(new Error('UNKNOWN'))

  expect(await checkSupport()).toBe(false)
})
