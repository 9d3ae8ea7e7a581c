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
  cameraDenied: 'info'
} as const

type NoticeName = keyof typeof NOTICE_TONES

export interface CallNotice {
  tone: Tone
  title: string
  message: string
  action?: { label: string; onPress(): void }
}

function selectNoticeName({ call, peerState, isCameraDenied }: CallState): NoticeName | null {
  if (peerState === 'unreachable' || peerState === 'lost') return peerState
  if (call.status === 'ringing' && listPendingExpertIds(call).length === 0) return 'noExpert'
  return isCameraDenied ? 'cameraDenied' : null
}

/** The highest-priority problem of the call, with what the caller can do about it. */
export function useCallNotice({ store }: CallSession): CallNotice | null {
  const { t } = useTranslation(['calls', 'common'])
  const { permissions } = useServices()
  const name = useStore(store, selectNoticeName)
  if (!name) return null

  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => void permissions.openSettings()
  }
  return {
    tone: NOTICE_TONES[name],
    title: t(`notice.${name}.title`),
    message: t(`notice.${name}.message`),
    action: name === 'cameraDenied' ? settingsAction : undefined
  }
}
