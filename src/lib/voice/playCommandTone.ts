import { createAudioPlayer, preload } from 'expo-audio'

import acceptedTone from '@/assets/sounds/accepted.wav'
import refusedTone from '@/assets/sounds/refused.wav'

Promise.all([preload(acceptedTone), preload(refusedTone)]).catch(console.warn)

/** Rises for an accepted command, or else falls. It outlives a screen that the command closes. */
export function playCommandTone(isAccepted: boolean): void {
  // By default iOS deactivates the audio session after playback, which ends speech recognition.
  const options = { keepAudioSessionActive: true }
  const player = createAudioPlayer(isAccepted ? acceptedTone : refusedTone, options)
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish) player.release()
  })
  player.play()
}
