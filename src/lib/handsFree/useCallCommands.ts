import { useTranslation } from 'react-i18next'

import { useCalls, useCallsState } from '@/lib/calls/useCalls'
import { useSessionState } from '@/lib/calls/useSessionState'
import type { CommandTable } from '@/lib/voice/voiceScope'

/** The caller's controls as commands. The table is empty outside a call. */
export function useCallCommands(): CommandTable {
  const { t } = useTranslation('calls')
  const manager = useCalls()
  const session = useCallsState((state) => state.session)
  const isMuted = useSessionState(session, (state) => state?.shared.isMuted.caller)
  const isCameraDenied = useSessionState(session, (state) => state?.isCameraDenied)
  const isVideoDeclined = useSessionState(session, (state) => state?.isVideoDeclined)
  if (session?.role !== 'caller') return {}

  const isVideoOff = isCameraDenied || isVideoDeclined
  const disabledReason = isCameraDenied ? t('notice.cameraDenied.message') : undefined
  return {
    mute: isMuted ? undefined : { runCommand: () => session.setMuted(true) },
    unmute: isMuted ? { runCommand: () => session.setMuted(false) } : undefined,
    stopVideo: isVideoOff ? undefined : { runCommand: () => session.setVideoShared(false) },
    shareVideo: isVideoOff
      ? { runCommand: () => session.setVideoShared(true), disabledReason }
      : undefined,
    endCall: { runCommand: () => manager.leaveCall() }
  }
}
