import { createStore } from 'zustand'

import type { Headset, SystemVoice } from '@/services/headset'
import type { SpeechListener, SpeechRecognizer } from '@/services/speechRecognizer'
import { useDevSettings } from '@dev/menu/devSettings'

/** Lets browser tests and the dev menu speak to the app. */
interface SpeechHandle {
  /** Returns false if nothing received `text`. */
  sayText(text: string): boolean
}

declare global {
  interface Window {
    fakeSpeech?: SpeechHandle
  }
}

interface MicrophoneState {
  listener: SpeechListener | null
  /** Set while the system's dictation screen is open. */
  resolveDictation: ((text: string) => void) | null
}

const microphoneStore = createStore<MicrophoneState>()(() => ({
  listener: null,
  resolveDictation: null
}))

export const fakeSpeechRecognizer: SpeechRecognizer = {
  requestPermission: async () => undefined,
  startSession(_options, listener) {
    const { isMicrophoneDenied, isRecognizerMissing } = useDevSettings.getState()
    if (isMicrophoneDenied) listener.onEnd('denied')
    else if (isRecognizerMissing) listener.onEnd('unavailable')
    else {
      microphoneStore.setState({ listener })
      listener.onStart()
    }
    return () => microphoneStore.setState({ listener: null })
  }
}

const fakeSystemVoice: SystemVoice = {
  rootLabel: 'System voice',
  dictateText: () =>
    new Promise((resolveDictation) => microphoneStore.setState({ resolveDictation }))
}

export function createFakeHeadset(): Headset | null {
  const { headsetModel } = useDevSettings.getState()
  return headsetModel && { systemVoice: headsetModel === 'realwear' ? fakeSystemVoice : null }
}

/** Acts as RealWear's engine, which recognises the labels on screen and no other phrase. */
function pressControlByLabel(text: string): boolean {
  const control = [...document.querySelectorAll<HTMLElement>('[role=button][aria-label]')].find(
    (element) =>
      element.checkVisibility() && element.ariaLabel?.toLowerCase() === text.toLowerCase()
  )
  control?.click()
  return control !== undefined
}

export function sayText(text: string): boolean {
  const { listener, resolveDictation } = microphoneStore.getState()
  if (resolveDictation) {
    microphoneStore.setState({ resolveDictation: null })
    resolveDictation(text)
    return true
  }
  if (useDevSettings.getState().headsetModel === 'realwear') return pressControlByLabel(text)
  listener?.onTranscript(text, true)
  return listener !== null
}

window.fakeSpeech = { sayText }
