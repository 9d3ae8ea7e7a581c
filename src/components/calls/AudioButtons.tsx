import CallEnd01Icon from '@hugeicons/core-free-icons/CallEnd01Icon'
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon'
import MicOff01Icon from '@hugeicons/core-free-icons/MicOff01Icon'
import VolumeHighIcon from '@hugeicons/core-free-icons/VolumeHighIcon'
import VolumeLowIcon from '@hugeicons/core-free-icons/VolumeLowIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { CallSession } from '@/lib/calls/CallSession'
import { useCalls } from '@/lib/calls/useCalls'

import { CallButton, type CallButtonProps } from './CallButton'

interface AudioButtonsProps extends Pick<CallButtonProps, 'size'> {
  session: CallSession
}

/** Speaker, Mute and End, for a parent that lays them out in a row. */
export function AudioButtons({ session, size }: AudioButtonsProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'controls' })
  const manager = useCalls()
  const { store, role } = session
  const isSpeakerOn = useStore(store, (state) => state.isSpeakerOn)
  const isMuted = useStore(store, ({ shared }) => role === 'viewer' || shared.isMuted[role])

  return (
    <>
      <CallButton
        size={size}
        label={t('speaker')}
        icon={isSpeakerOn ? VolumeHighIcon : VolumeLowIcon}
        isOn={isSpeakerOn}
        onPress={() => session.setSpeakerOn(!isSpeakerOn)}
      />
      {role !== 'viewer' && (
        <CallButton
          size={size}
          label={t('mute')}
          icon={isMuted ? MicOff01Icon : Mic01Icon}
          isOn={isMuted}
          onPress={() => session.setMuted(!isMuted)}
        />
      )}
      <CallButton
        size={size}
        variant="end"
        label={t(role === 'viewer' ? 'leave' : 'end')}
        icon={CallEnd01Icon}
        onPress={() => manager.leaveCall()}
      />
    </>
  )
}
