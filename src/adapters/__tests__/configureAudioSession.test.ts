import { setAudioModeAsync } from 'expo-audio'

import { configureAudioSession } from '@/adapters/configureAudioSession'

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }))

it('selects an audio category that ignores the silent switch', async () => {
  await configureAudioSession()

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true)
})
