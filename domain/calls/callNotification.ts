import { formatJobLabel } from '@domain/push/jobNotifications'
import type { PushNotification } from '@domain/push/types'

import { listPendingExpertIds } from './selectors'
import type { HelpCall } from './types'

/** For a ringing or a missed call. A call that still rings covers the screen that a tap opens. */
export function createCallNotification(call: HelpCall): PushNotification {
  const isMissed = call.status === 'missed'
  return {
    kind: isMissed ? 'call_missed' : 'call_ringing',
    params: {
      actorName: call.callerName,
      jobLabel: formatJobLabel(call),
      previewText: call.stepTitle
    },
    target: { screen: isMissed ? 'inbox' : 'job', jobId: call.jobId },
    audience: { userIds: listPendingExpertIds(call), role: null, excludedUserId: null }
  }
}
