import { createContext, use } from 'react'

import type { VoiceControl } from './useVoiceControl'

export const VoiceContext = createContext<VoiceControl | null>(null)

export function useVoice(): VoiceControl {
  const voice = use(VoiceContext)
  if (!voice) throw new Error('useVoice requires a VoiceContext provider')
  return voice
}
