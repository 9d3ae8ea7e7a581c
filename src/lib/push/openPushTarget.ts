import { router } from 'expo-router'

import type { PushTarget } from '@domain/push/types'

const BASE_PATHS: Record<PushTarget['screen'], string> = {
  inbox: '/inbox',
  job: '/jobs',
  job_history: '/history'
}

export function openPushTarget({ screen, jobId }: PushTarget): void {
  router.navigate(`${BASE_PATHS[screen]}/${jobId}`)
}
