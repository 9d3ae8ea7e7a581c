import { useKeepAwake } from 'expo-keep-awake'
import type { ReactNode } from 'react'

import { SplitView } from '@/components/core/SplitView'
import { HudJobRun } from '@/components/handsFree/jobRun/HudJobRun'
import { RunSheet } from '@/components/jobs/run/sheets/RunSheet'
import { RunVoice } from '@/components/voice/RunVoice'
import { useIsHudView } from '@/lib/handsFree/useIsHudView'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { type JobRun, useJobRun } from '@/lib/jobs/run/useJobRun'
import type { RunEntry } from '@/lib/jobs/run/useRunNavigation'
import { useLayout } from '@/lib/layout/useLayout'

import { BriefingScreen } from './BriefingScreen'
import { EquipmentPane } from './EquipmentPane'
import { RunCamera } from './RunCamera'
import { RunList } from './RunList'

function TouchView({ run }: { run: JobRun }): ReactNode {
  const { isTablet } = useLayout()
  if (!isTablet && run.view === 'ar' && !run.isBriefingShown) return <RunCamera run={run} />

  const list = run.isBriefingShown ? <BriefingScreen run={run} /> : <RunList run={run} />
  return <SplitView list={list} detail={<EquipmentPane run={run} />} />
}

export function ActiveJobRun({ work, entry }: { work: JobWork; entry: RunEntry }): ReactNode {
  const run = useJobRun(work, entry)
  const isHudView = useIsHudView(run.arSession)
  // Deactivation rejects on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  if (isHudView) return <HudJobRun run={run} />
  return (
    <RunVoice run={run}>
      <TouchView run={run} />
      <RunSheet run={run} />
    </RunVoice>
  )
}
