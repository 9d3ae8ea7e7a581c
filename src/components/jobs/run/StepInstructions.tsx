import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'
import { StepWarningBadge } from '@/components/jobs/StepWarningBadge'
import { MediaButton } from '@/components/media/MediaButton'
import type { Step } from '@domain/procedures/types'

interface StepInstructionsProps {
  step: Pick<Step, 'order' | 'title' | 'body' | 'warning' | 'mediaKeys'>
  stepCount: number
  /** Set to false below a `StepWarningBanner`. */
  hasWarningBadge?: boolean
  /** A control at the end of the first line. */
  action?: ReactNode
}

/** What the author wrote for a step: its position, title, body and media. */
export function StepInstructions({
  step: { order, title, body, warning, mediaKeys },
  stepCount,
  hasWarningBadge = true,
  action
}: StepInstructionsProps): ReactNode {
  const { t } = useTranslation('jobRun')
  return (
    <View>
      <View className="min-h-12 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <Text variant="captionStrong" color="foreground-muted">
            {t('stepPosition', { order, stepCount })}
          </Text>
          {hasWarningBadge && <StepWarningBadge warning={warning} />}
        </View>
        {action}
      </View>
      <View className="pointer-events-none -mt-2 gap-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {body ? <Text>{body}</Text> : null}
      </View>
      {mediaKeys.length > 0 && (
        <View className="mt-2.5 flex-row flex-wrap items-center gap-2">
          {mediaKeys.map((mediaKey) => (
            <MediaButton key={mediaKey} mediaKey={mediaKey} title={title} className="h-12 w-16" />
          ))}
          <Text variant="caption" color="foreground-muted">
            {t('stepMedia')}
          </Text>
        </View>
      )}
    </View>
  )
}
