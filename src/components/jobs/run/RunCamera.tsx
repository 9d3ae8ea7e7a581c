import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import LeftToRightListNumberIcon from '@hugeicons/core-free-icons/LeftToRightListNumberIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { OfflineBanner } from '@/components/core/OfflineBanner'
import { UploadNotice } from '@/components/media/UploadNotice'
import { ArStatusPanel } from '@/components/spatial/ArStatusPanel'
import { ArStatusPill } from '@/components/spatial/ArStatusPill'
import { ArView } from '@/components/spatial/ArView'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { MicrophoneButton } from '@/components/voice/MicrophoneButton'
import { VoicePill } from '@/components/voice/VoicePill'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { navigateBack } from '@/lib/navigation/navigateBack'

import { ArStepPanel } from './ArStepPanel'
import { RunMenu } from './RunMenu'
import { ShutterControls } from './ShutterControls'

interface RunCameraProps {
  run: JobRun
  /** Set beside the step list, which then has the header and the step's controls. */
  isPane?: boolean
}

function CameraControls({ run, isPane }: RunCameraProps): ReactNode {
  const { t } = useTranslation('jobRun')
  if (run.dialog === 'shutter') return <ShutterControls run={run} />

  const statusPanel = (
    <ArStatusPanel session={run.arSession}>
      <Button
        variant="secondary"
        size="large"
        icon={isPane ? CubeIcon : LeftToRightListNumberIcon}
        label={t(isPane ? 'useMap' : 'useList')}
        onPress={() => run.setView('list')}
      />
    </ArStatusPanel>
  )
  if (isPane) return statusPanel
  return (
    <>
      <OfflineBanner />
      <UploadNotice ownerId={run.work.job.id} isFailureOnly />
      <VoicePill screenName="run" />
      {run.arSession.isAligned ? <ArStepPanel run={run} /> : statusPanel}
    </>
  )
}

export function RunCamera({ run, isPane = false }: RunCameraProps): ReactNode {
  const { t } = useTranslation()
  const { arSession } = run
  const closeButton = (
    <IconButton variant="overlay" icon={Cancel01Icon} label={t('close')} onPress={navigateBack} />
  )
  const actions = (
    <View className="flex-row gap-2">
      <MicrophoneButton variant="overlay" />
      <RunMenu run={run} variant="overlay" />
    </View>
  )
  return (
    <CameraLayout
      isPane={isPane}
      camera={
        <ArView
          session={arSession}
          markers={run.markers}
          guideTarget={run.step.anchor}
          onMarkerPress={run.dialog ? undefined : run.selectMarker}
        />
      }
      leading={isPane ? <View className="w-12" /> : closeButton}
      status={<ArStatusPill session={arSession} />}
      trailing={isPane ? null : actions}
    >
      <CameraControls run={run} isPane={isPane} />
    </CameraLayout>
  )
}
