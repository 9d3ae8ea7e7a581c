import { router } from 'expo-router'

/** Returns to Job run if it is lower in the stack, so that two runs never compete for the camera. */
export function openAcceptedJob(jobId: string): void {
  router.dismissTo(`/jobs/${jobId}/run`)
}
