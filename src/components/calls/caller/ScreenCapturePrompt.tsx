import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { IconText } from '@/components/core/IconText'
import type { CallSession } from '@/lib/calls/CallSession'

/** Asks before the window is shared. */
export function ScreenCapturePrompt({ session: { store } }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'screenCapture' })
  const isConsentPending = useStore(
    store,
    ({ jobRun, isScreenCaptureAccepted, isVideoDeclined }) =>
      jobRun?.videoSource === 'screen' && !isScreenCaptureAccepted && !isVideoDeclined
  )
  if (!isConsentPending) return null

  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirm={{
        label: t('confirm'),
        onPress: () => store.setState({ isScreenCaptureAccepted: true })
      }}
      cancelLabel={t('cancel')}
      onClose={() => store.setState({ isVideoDeclined: true })}
    >
      <IconText icon={SquareLock02Icon} text={t('privacy')} />
    </ConfirmSheet>
  )
}
