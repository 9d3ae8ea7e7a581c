import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { StrokeLayer } from '@/components/calls/surface/StrokeLayer'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { IconText } from '@/components/core/IconText'
import type { CallSession } from '@/lib/calls/CallSession'
import { listStrokes } from '@domain/calls/sharedState'

/** Asks before the window is shared, and then draws the expert's strokes over all of it. */
export function ScreenSharing({ session: { store } }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'screenCapture' })
  const { shared, jobRun, isScreenCaptureAccepted, isVideoDeclined } = useStore(store)
  const { callerStatus, surface } = shared

  if (jobRun?.videoSource === 'screen' && !isScreenCaptureAccepted && !isVideoDeclined) {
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
  if (callerStatus?.video !== 'screen' || surface.type !== 'video') return null
  return (
    <StrokeLayer
      testID="screen-strokes"
      strokes={listStrokes(shared)}
      size={callerStatus.videoSize}
    />
  )
}
