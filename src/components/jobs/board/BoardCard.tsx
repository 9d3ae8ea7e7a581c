import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { Text } from '@/components/core/Text'
import { JobCard } from '@/components/jobs/JobCard'
import type { Job } from '@domain/jobs/types'

interface BoardCardProps {
  job: Job
  isOpen: boolean
  gapLabel: string
  isSelected: boolean
  action: ReactNode
  onPress(): void
}

/** A job that has left the board fades into a gap of the same size, so no other card moves. */
export function BoardCard({ isOpen, gapLabel, ...cardProps }: BoardCardProps): ReactNode {
  const { procedureTitle, tagCode } = cardProps.job
  return (
    <View>
      <View collapsable={false} aria-hidden={!isOpen}>
        <JobCard {...cardProps} />
      </View>
      {!isOpen && (
        <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
          <View className="flex-1 bg-background">
            <View className="flex-1 items-center justify-center gap-0.5 rounded-card border-2 border-dashed border-border p-4">
              <Text variant="heading" color="foreground-muted">
                {gapLabel}
              </Text>
              <Text variant="caption" color="foreground-muted" className="text-center">
                {procedureTitle} · {tagCode}
              </Text>
            </View>
          </View>
        </Animated.View>
      )}
    </View>
  )
}
