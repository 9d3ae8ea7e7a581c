import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import type { ReportBadge } from '@domain/jobs/export/types'

export function BadgeRow({ badges }: { badges: ReportBadge[] }): ReactNode {
  if (badges.length === 0) return null
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  )
}
