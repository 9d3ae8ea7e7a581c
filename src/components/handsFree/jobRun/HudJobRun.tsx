import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HudCallSurface } from '@/components/calls/caller/HudCallSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import { HudScreen } from '@/components/handsFree/hud/HudScreen'
import { PannedPhoto } from '@/components/handsFree/scene/PannedPhoto'
import { useBlockerContent } from '@/components/jobs/run/useBlockerContent'
import { ArView } from '@/components/spatial/ArView'
import { OffScreenArrow } from '@/components/spatial/OffScreenArrow'
import { createHudMarkers } from '@/lib/handsFree/createHudMarkers'
import { createBriefingPage, createStepCard } from '@/lib/handsFree/createRunContent'
import { createRetryCommands } from '@/lib/handsFree/describeLoadState'
import { describeCameraScene, describeMapScene } from '@/lib/handsFree/describeScene'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { useMissedCallPrompt } from '@/lib/handsFree/useMissedCallPrompt'
import { usePhotoAim } from '@/lib/handsFree/usePhotoAim'
import { useRunOverlay } from '@/lib/handsFree/useRunOverlay'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useSpatialMap } from '@/lib/spatial/useSpatialMap'
import { TONE_STYLES } from '@/lib/theme/tokens'
import { useRunVoiceScope } from '@/lib/voice/jobRun/useRunVoiceScope'
import type { CommandTable, Paragraph } from '@/lib/voice/voiceScope'
import { isStepPending } from '@domain/jobs/selectors'
import type { CommandName } from '@domain/voice/types'

import { StepMedia } from './StepMedia'

const EVIDENCE_COMMANDS = { photo: 'takePhoto', video: 'recordVideo', note: 'recordNote' } as const
const CALL_COMMAND_NAMES: CommandName[] = ['mute', 'unmute', 'shareVideo', 'stopVideo', 'endCall']

/** The command that moves the job on from its current state. */
function getPrimaryName({ blocker, work }: JobRun): CommandName {
  switch (blocker?.type) {
    case 'job_paused':
      return 'resumeJob'
    case 'offer_unconfirmed':
      return 'workAnyway'
    case 'evidence_required':
      return EVIDENCE_COMMANDS[blocker.kind]
    case 'reading_required':
    case 'reading_out_of_limits':
      return 'recordReading'
    default:
      return work.state.steps.some(isStepPending) ? 'completeStep' : 'signOff'
  }
}

/** The head-mounted view of Job run. No tap on the scene and no dwell ever completes a step. */
export function HudJobRun({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { work, step, arSession, markers, confirmation } = run
  const blockerContent = useBlockerContent(run)
  const scope = useRunVoiceScope(run, blockerContent?.title)
  const missedCallPrompt = useMissedCallPrompt(run)
  const { overlay, openCommands } = useRunOverlay(run)
  const isLive = run.view === 'ar'
  const map = useSpatialMap(isLive ? null : work.version.spatialMapId)
  const photo = usePhotoAim(map.data ?? null, step)
  const { fontSize } = useHudMetrics()
  const hudMarkers = createHudMarkers(markers, { selectedOrder: step.order, fontSize })

  function getNotice(): Paragraph[] {
    if (confirmation) {
      const text = t(`confirmation.${confirmation.type}`, { order: confirmation.order })
      return [{ text, variant: 'strong', color: 'success' }]
    }
    const sceneNotice = isLive
      ? describeCameraScene(arSession)
      : describeMapScene(map, work.job.tagCode)
    if (!blockerContent || sceneNotice.length > 0) return sceneNotice
    const { title, message, tone } = blockerContent
    return [
      { text: title, variant: 'strong', color: TONE_STYLES[tone].color },
      { text: run.blocker?.type === 'reading_required' ? '' : (message ?? '') }
    ]
  }

  function renderScene(isActive: boolean): ReactNode {
    return (
      <>
        {isLive && <ArView session={arSession} {...hudMarkers} />}
        {/* Between the card and the notice, which cover the edges that `ArView` would use. */}
        {arSession.isAligned && (
          <View
            className="absolute inset-y-0 left-[43%] right-[30%] mt-[12%]"
            style={overlayStyles.ignoreTouches}
          >
            <OffScreenArrow getCameraView={arSession.getCameraView} target={step.anchor} />
          </View>
        )}
        {/* A working head is never still, so the photo follows it only while zoomed in. */}
        {photo && (
          <PannedPhoto photo={photo} {...hudMarkers} isTrackingHead={isActive && photo.zoom > 1} />
        )}
        <HudCallSurface call={run.call} />
        {overlay?.mediaKey && <StepMedia mediaKey={overlay.mediaKey} />}
      </>
    )
  }

  if (run.isBriefingShown) {
    return (
      <HudScreen
        scope={scope}
        content={createBriefingPage(work)}
        primaryName="startWork"
        barNames={['goBack']}
      />
    )
  }
  if (overlay) {
    return (
      <HudScreen
        scope={{ commands: overlay.commands, prompt: missedCallPrompt }}
        content={overlay.content}
        primaryName="close"
        barNames={['nextPhoto']}
        renderScene={renderScene}
      />
    )
  }

  const sceneCommandName = isLive && !arSession.isAligned ? 'showSavedMap' : 'showMedia'
  const commands: CommandTable = {
    ...scope.commands,
    ...openCommands,
    ...photo?.commands,
    ...createRetryCommands(map),
    showSavedMap: isLive ? { runCommand: () => run.setView('list') } : undefined,
    showCamera:
      isLive || arSession.isUnavailable ? undefined : { runCommand: () => run.setView('ar') }
  }
  return (
    <HudScreen
      scope={{ ...scope, commands, prompt: scope.prompt ?? missedCallPrompt }}
      content={createStepCard(step, work.job.stepCount)}
      primaryName={getPrimaryName(run)}
      barNames={['previousStep', 'nextStep', 'readAloud']}
      sideNames={run.call.session ? CALL_COMMAND_NAMES : [sceneCommandName, 'retry']}
      hasSideRow={run.call.session !== null}
      notice={getNotice()}
      renderScene={renderScene}
    />
  )
}
