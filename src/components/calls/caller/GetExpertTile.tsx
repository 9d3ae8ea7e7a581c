import CustomerSupportIcon from '@hugeicons/core-free-icons/CustomerSupportIcon'
import Video01Icon from '@hugeicons/core-free-icons/Video01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionTile } from '@/components/jobs/run/ActionTile'
import type { JobCall } from '@/lib/calls/useJobCall'
import { showError } from '@/lib/feedback/toast'
import { useIsOnline } from '@/state/connectionStore'

const LABEL_KEYS = {
  idle: 'getExpert',
  missed: 'getExpert',
  starting: 'calling',
  open: 'onCall'
} as const

export function GetExpertTile({ call }: { call: JobCall }): ReactNode {
  const { t } = useTranslation('calls')
  const isOnline = useIsOnline()
  const { session, status, surfaceVisibility } = call

  if (session && surfaceVisibility === 'hidden') {
    return (
      <ActionTile
        isActive
        label={t('showCall')}
        icon={Video01Icon}
        onPress={() => session.store.setState({ isSurfaceHidden: false })}
      />
    )
  }
  return (
    <ActionTile
      label={t(LABEL_KEYS[status])}
      icon={CustomerSupportIcon}
      isActive={status === 'starting'}
      disabled={!isOnline || status === 'open'}
      onPress={() => call.requestExpert().catch(showError)}
    />
  )
}
