import { type ReactNode, useState } from 'react'

import { ContentFallbackScreen } from '@/components/training/ContentFallbackScreen'
import { useAttempt } from '@/lib/training/useAttempt'
import {
  type MappedTrainingContent,
  useMappedTrainingContent
} from '@/lib/training/useTrainingContent'

import { AttemptScreen } from './AttemptScreen'
import { ResultScreen } from './ResultScreen'

interface StartedRunProps {
  content: MappedTrainingContent
  onRestart(): void
}

function StartedRun({ content, onRestart }: StartedRunProps): ReactNode {
  const session = useAttempt(content)
  if (!session.hasEnded) return <AttemptScreen session={session} content={content} />
  return <ResultScreen session={session} content={content} onRestart={onRestart} />
}

export function TrainingRunScreen({ procedureId }: { procedureId: string }): ReactNode {
  const liveContent = useMappedTrainingContent(procedureId)
  const [restartCount, setRestartCount] = useState(0)
  // A run keeps the version and the assignment that it started with.
  const [content, setContent] = useState<MappedTrainingContent | null>(null)
  if (!content && liveContent.data) setContent(liveContent.data)

  function restartRun(): void {
    setContent(null)
    setRestartCount(restartCount + 1)
  }

  if (!content) return <ContentFallbackScreen content={liveContent} skeletonLayout="viewer" />
  return <StartedRun key={restartCount} content={content} onRestart={restartRun} />
}
