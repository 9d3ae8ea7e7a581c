import { ResultCode, startActivityAsync } from 'expo-intent-launcher'

import type { Headset, SystemVoice } from '@/services/headset'

const REALWEAR_DICTATION_ACTION = 'com.realwear.keyboard.intent.action.DICTATION'

const realWearVoice: SystemVoice = {
  // Stops the engine from numbering every control, which would take over "Select item 1".
  rootLabel: 'hf_no_number',

  async dictateText() {
    const { resultCode, extra } = await startActivityAsync(REALWEAR_DICTATION_ACTION)
    if (resultCode !== ResultCode.Success || !extra || !('result' in extra)) return null
    return typeof extra.result === 'string' ? extra.result : null
  }
}

/** `manufacturer` is Android's `Build.MANUFACTURER`. Returns null for a phone or a tablet. */
export function detectHeadset(manufacturer: string | null): Headset | null {
  const name = manufacturer?.toLowerCase() ?? ''
  if (name.includes('realwear')) return { systemVoice: realWearVoice }
  return name.includes('vuzix') ? { systemVoice: null } : null
}
