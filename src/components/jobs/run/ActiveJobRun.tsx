import { type ReactNode, useEffect } from 'react'

import { CallerSurface } from '@/components/calls/caller/CallerSurface'
import { MissedCallSheet } from '@/components/calls/caller/MissedCallSheet'
import { SplitView } from '@/components/core/SplitView'
import { HudJobRun } from '@/components/handsFree/jobRun/HudJobRun'
import { RunSheet } from '@/components/jobs/run/sheets/RunSheet'
import { RunVoice } from '@/components/voice/RunVoice'
import { useIsHudView } from '@/lib/handsFree/useIsHudView'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { type JobRun, type RunDialog, useJobRun } from '@/lib/jobs/run/useJobRun'
import type { RunEntry } from '@/lib/jobs/run/useRunNavigation'
import { useLayout } from '@/lib/layout/useLayout'
import { useScreenWakeLock } from '@/lib/lifecycle/screenWakeLock'

import { BriefingScreen } from './BriefingScreen'
import { EquipmentPane } from './EquipmentPane'
import { RunCamera } from './RunCamera'
import { RunList } from './RunList'

const TEXT_DIALOGS: RunDialog[] = ['note', 'reading', 'skip', 'reopen', 'problem']

interface ActiveJobRunProps {
  work: JobWork
  entry: RunEntry
  onTextEntryChange(isOpen: boolean): void
}

function TouchView({ run }: { run: JobRun }): ReactNode {
  const { isTablet } = useLayout()
  const list = run.isBriefingShown ? <BriefingScreen run={run} /> : <RunList run={run} />
  if (isTablet) return <SplitView list={list} detail={<EquipmentPane run={run} />} />

  const isLive = run.view === 'ar' && !run.isBriefingShown
  return <CallerSurface run={run}>{isLive ? <RunCamera run={run} /> : list}</CallerSurface>
}

export function ActiveJobRun({ work, entry, onTextEntryChange }: ActiveJobRunProps): ReactNode {
  const run = useJobRun(work, entry)
  const isHudView = useIsHudView(run.arSession)
  useScreenWakeLock()

  const isTextEntryOpen = !isHudView && run.dialog !== null && TEXT_DIALOGS.includes(run.dialog)
  useEffect(() => {
    onTextEntryChange(isTextEntryOpen)
  }, [isTextEntryOpen, onTextEntryChange])

  return (
    <>
      {isHudView ? (
        <HudJobRun run={run} />
      ) : (
        <RunVoice run={run}>
          <TouchView run={run} />
          <RunSheet run={run} />
        </RunVoice>
      )}
      {!isHudView && run.call.status === 'missed' && <MissedCallSheet run={run} />}
    </>
  )
}
