import type { SystemVoice } from '@/services/headset'
import { useServices } from '@/services/services'

export function useSystemVoice(): SystemVoice | null {
  return useServices().headset?.systemVoice ?? null
}
