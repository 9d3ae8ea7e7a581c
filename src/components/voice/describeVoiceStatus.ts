import Mic02Icon from '@hugeicons/core-free-icons/Mic02Icon'
import MicOff02Icon from '@hugeicons/core-free-icons/MicOff02Icon'

import type { IconSource } from '@/components/core/Icon'
import { i18n } from '@/lib/i18n/i18n'
import type { ColorToken } from '@/lib/theme/tokens'
import type { VoiceStatus } from '@/lib/voice/useSpeechRecognition'
import type { VoiceControl } from '@/lib/voice/useVoiceControl'

interface StatusIcon {
  icon: IconSource
  color: ColorToken
}

const STATUS_ICONS: Record<VoiceStatus, StatusIcon> = {
  off: { icon: Mic02Icon, color: 'foreground-muted' },
  starting: { icon: Mic02Icon, color: 'foreground-muted' },
  listening: { icon: Mic02Icon, color: 'info' },
  system: { icon: Mic02Icon, color: 'info' },
  paused: { icon: MicOff02Icon, color: 'foreground-muted' },
  retrying: { icon: MicOff02Icon, color: 'caution' },
  denied: { icon: MicOff02Icon, color: 'caution' },
  unavailable: { icon: MicOff02Icon, color: 'caution' }
}

/** `hint` replaces "Listening" while nothing has been heard. */
export function describeVoiceStatus(
  { status, heard }: VoiceControl,
  hint?: string
): StatusIcon & { label: string } {
  const t = i18n.getFixedT(null, 'voice')
  function getLabel(): string {
    if (heard) return t(heard.isCommand ? 'heard' : 'notACommand', { text: heard.text })
    return status === 'listening' && hint ? hint : t(`status.${status}`)
  }
  return { ...STATUS_ICONS[status], label: getLabel() }
}
