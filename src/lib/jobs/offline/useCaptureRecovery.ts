import { router } from 'expo-router'
import { useEffect } from 'react'

import { showError, showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { isThreadInput } from '@/lib/sync/inputDraft'

import type { CaptureRecorder } from './CaptureRecorder'
import { useJobsEngine } from './useJobsEngine'

async function reopenInterruptedStep(captureRecorder: CaptureRecorder): Promise<void> {
  const recovery = await captureRecorder.recoverCapture()
  if (!recovery) return
  const { target, capture } = recovery
  const { jobId, stepId } = target
  const isInput = 'kind' in target
  if (isInput && isThreadInput(target)) return router.navigate(`/inbox/${jobId}`)
  router.navigate({ pathname: '/jobs/[jobId]/run', params: { jobId, stepId } })
  if (capture && !isInput)
    showToast({ message: i18n.t(`recovered.${capture.kind}`, { ns: 'sync' }) })
}

/** After the app was killed while the camera was open, reopens that screen with the result. */
export function useCaptureRecovery(): void {
  const { captureRecorder } = useJobsEngine()
  useEffect(() => {
    reopenInterruptedStep(captureRecorder).catch(showError)
  }, [captureRecorder])
}
