import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useTeammateActivity } from '@/lib/handoffs/useTeammates'
import { formatRoles } from '@/lib/team/formatRoles'
import { formatRelativeTime } from '@/lib/time/formatTime'
import { useServerNowMs } from '@/lib/time/useServerNowMs'
import type { User } from '@domain/team/types'

const REFRESH_INTERVAL_MS = 30_000

interface TeammateStatusProps {
  member: User
  /** The member is on the offered job, which then does not count as another job. */
  isAssignee: boolean
}

/** Text for a row's subtitle: the member's roles until their presence has been read. */
export function TeammateStatus({ member, isAssignee }: TeammateStatusProps): ReactNode {
  const { t } = useTranslation('handoffs')
  const nowMs = useServerNowMs(REFRESH_INTERVAL_MS)
  const activity = useTeammateActivity(member.id)
  if (!activity) return formatRoles(member.roles)

  const { isOnline, lastSeenAt, activeJobCount } = activity
  if (lastSeenAt === null) return t('teammate.neverSeen')
  if (!isOnline) return t('teammate.lastSeen', { time: formatRelativeTime(lastSeenAt, nowMs) })
  return t('teammate.online', { count: Math.max(0, activeJobCount - (isAssignee ? 1 : 0)) })
}
