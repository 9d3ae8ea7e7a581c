import { router } from 'expo-router'

// Job run and its summary replace each other, so that a hidden run never holds the camera, speaks
// or starts a step.

export function openJobSummary(jobId: string): void {
  router.replace({ pathname: '/jobs/[jobId]/summary', params: { jobId } })
}

export function openJobRun(jobId: string, stepId?: string): void {
  router.replace({ pathname: '/jobs/[jobId]/run', params: { jobId, stepId } })
}
