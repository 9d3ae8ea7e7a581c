import type { ReactNode } from 'react'

import { useBlockerContent } from '@/components/jobs/run/useBlockerContent'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useRunVoiceScope } from '@/lib/voice/jobRun/useRunVoiceScope'

import { TouchVoice } from './TouchVoice'

export function RunVoice({ run, children }: { run: JobRun; children: ReactNode }): ReactNode {
  const scope = useRunVoiceScope(run, useBlockerContent(run)?.title)
  return <TouchVoice scope={scope}>{children}</TouchVoice>
}
