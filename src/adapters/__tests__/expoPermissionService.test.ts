import { Camera } from 'expo-camera'

import { expoPermissionService } from '@/adapters/expoPermissionService'

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', canAskAgain: true })),
    requestCameraPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
    getMicrophonePermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
    requestMicrophonePermissionsAsync: async () => ({ status: 'granted', canAskAgain: true })
  }
}))

it.each([
  ['camera', 'undetermined'],
  ['microphone', 'denied']
])('returns the current status of the %s permission', async (name, expectedStatus) => {
  expect(await expoPermissionService.getStatus(name)).toBe(expectedStatus)
})

it.each([
  ['camera', 'denied'],
  ['microphone', 'granted']
])('returns the answer to the %s prompt', async (name, expectedStatus) => {
  expect(await expoPermissionService.requestPermission(name)).toBe(expectedStatus)
})

it('skips the prompt for a granted permission', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ status: 'granted', granted: true })

  expect(await expoPermissionService.requestPermission('camera')).toBe('granted')
})
