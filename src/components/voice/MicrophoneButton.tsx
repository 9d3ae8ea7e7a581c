import Mic02Icon from '@hugeicons/core-free-icons/Mic02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/core/IconButton'
import { useSystemVoice } from '@/lib/voice/useSystemVoice'
import { useVoice } from '@/lib/voice/voiceContext'
import { useIsVoiceSuspended } from '@/lib/voice/voiceSuspension'

/** Absent where the system's own engine listens, and in a call, where it would look like Mute. */
export function MicrophoneButton({ variant }: { variant?: 'overlay' }): ReactNode {
  const { t } = useTranslation('voice')
  const { status, pressCommand } = useVoice()
  const isSuspended = useIsVoiceSuspended()
  if (useSystemVoice() || isSuspended) return null

  const isOn = status !== 'off'
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'primary' : variant}
      icon={Mic02Icon}
      label={t('microphone')}
      onPress={() => pressCommand({ name: isOn ? 'stopListening' : 'startListening' })}
    />
  )
}
