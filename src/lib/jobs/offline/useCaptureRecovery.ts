import { router } from 'expo-router'
import { useEffect } from 'react'

import { showError, showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'

import type { CaptureRecorder } from './CaptureRecorder'
import { useJobsEngine } from './useJobsEngine'

async function reopenInterruptedStep(captureRecorder: CaptureRecorder): Promise<void> {
  const recovery = await captureRecorder.recoverCapture()
  if (!recovery) return
  const { jobId, stepId, problemText, capture } = recovery
  router.navigate({ pathname: '/jobs/[jobId]/run', params: { jobId, stepId } })
  if (capture && problemText === undefined)
    showToast({ message: i18n.t(`recovered.${capture.kind}`, { ns: 'sync' }) })
}

/** After the app was killed while the camera was open, reopens that step with the result. */
export function useCaptureRecovery(): void {
  const { captureRecorder } = useJobsEngine()
  useEffect(() => {
    reopenInterruptedStep(captureRecorder).catch(showError)
  }, [captureRecorder])
}
