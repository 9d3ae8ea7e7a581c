import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { Tone } from '@/lib/theme/tokens'
import { useServices } from '@/services/services'
import { listPendingExpertIds } from '@domain/calls/selectors'

import type { CallSession } from './CallSession'
import type { CallState } from './callStore'

const NOTICE_TONES = {
  unreachable: 'danger',
  lost: 'danger',
  noExpert: 'caution',
  cameraDenied: 'info',
  videoDeclined: 'info'
} as const

type NoticeName = keyof typeof NOTICE_TONES

interface CallNotice {
  tone: Tone
  title: string
  message: string
  action?: { label: string; onPress(): void }
}

function selectNoticeName({
  call,
  peerState,
  isCameraDenied,
  isVideoDeclined
}: CallState): NoticeName | null {
  if (peerState === 'unreachable' || peerState === 'lost') return peerState
  if (call.status === 'ringing' && listPendingExpertIds(call).length === 0) return 'noExpert'
  if (isCameraDenied) return 'cameraDenied'
  return isVideoDeclined ? 'videoDeclined' : null
}

/** The most pressing problem of the call, with what the user can do about it. */
export function useCallNotice({ store }: CallSession): CallNotice | null {
  const { t } = useTranslation(['calls', 'common'])
  const { permissions } = useServices()
  const name = useStore(store, selectNoticeName)
  if (!name) return null

  const actions: Partial<Record<NoticeName, CallNotice['action']>> = {
    cameraDenied: {
      label: t('common:openSettings'),
      onPress: () => void permissions.openSettings()
    },
    videoDeclined: {
      label: t('shareVideo'),
      onPress: () => store.setState({ isVideoDeclined: false })
    }
  }
  return {
    tone: NOTICE_TONES[name],
    title: t(`notice.${name}.title`),
    message: t(`notice.${name}.message`),
    action: actions[name]
  }
}
