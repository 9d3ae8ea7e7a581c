import { setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'

/** With iOS's default audio category, the silent switch mutes read-aloud. */
export async function configureAudioSession(): Promise<void> {
  if (Platform.OS !== 'ios') return
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
}
