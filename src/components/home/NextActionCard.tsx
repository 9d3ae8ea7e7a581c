import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { ThemeScope } from '@/providers/ThemeScope'
import type { Job } from '@domain/jobs/types'

export interface NextAction {
  statusText: string
  actionLabel: string
  path: string
}

interface NextActionCardProps extends NextAction {
  subject: Pick<Job, 'procedureTitle' | 'equipmentName' | 'tagCode' | 'coverMediaKey'>
  /** Shown below the subject. */
  children?: ReactNode
}

/** The navy card at the top of Home. On a tablet, its photo takes the spare height. */
export function NextActionCard({
  subject,
  statusText,
  actionLabel,
  path,
  children
}: NextActionCardProps): ReactNode {
  const { isTablet, isTextLarge } = useLayout()

  return (
    <ThemeScope
      scheme="dark"
      className={mergeClasses('gap-3 rounded-card bg-brand p-4', isTablet && 'grow')}
    >
      {isTablet && (
        <Thumbnail isFullSize mediaKey={subject.coverMediaKey} className="h-24 w-full grow" />
      )}
      <View className="flex-row items-center gap-3">
        {!isTablet && !isTextLarge && (
          <Thumbnail mediaKey={subject.coverMediaKey} className="h-14 w-14" />
        )}
        <View className="flex-1">
          <Text variant="caption" color="primary">
            {statusText}
          </Text>
          <Text variant={isTablet ? 'title' : 'heading'} numberOfLines={2}>
            {subject.procedureTitle}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {subject.equipmentName} <Text variant="mono">{subject.tagCode}</Text>
          </Text>
        </View>
      </View>
      {children}
      <ThemeScope scheme="light">
        <Button
          variant="plain"
          size={isTablet ? 'large' : 'regular'}
          icon={ArrowRight01Icon}
          label={actionLabel}
          className="flex-row-reverse bg-surface"
          onPress={() => router.push(path)}
        />
      </ThemeScope>
    </ThemeScope>
  )
}
