import { router } from 'expo-router'

export function openSiteDashboard(siteId: string): void {
  router.push(`/dashboard/sites/${siteId}`)
}

export function openLiveJob(jobId: string): void {
  router.push(`/dashboard/jobs/${jobId}`)
}
