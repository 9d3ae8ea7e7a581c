import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Icon } from '@/components/core/Icon'
import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import { MediaButton } from '@/components/media/MediaButton'
import { StepRowBadges } from '@/components/procedures/editor/list/StepRowBadges'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { Step } from '@domain/procedures/types'

interface ExpandableStepProps {
  step: Step
  isExpanded: boolean
  onPress(): void
}

export function ExpandableStep({ step, isExpanded, onPress }: ExpandableStepProps): ReactNode {
  const { t } = useTranslation('editor')
  const title = step.title.trim() || t('untitledStep')
  const hasDetails = step.body !== '' || step.mediaKeys.length > 0

  return (
    <Card
      className={mergeClasses(
        'mb-2 rounded-control p-px',
        isExpanded && 'border-2 border-primary p-0'
      )}
    >
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="min-h-[52px] flex-row items-center gap-3 px-3 py-2 active:opacity-70"
        onPress={() => onPress()}
      >
        <StepNumber order={step.order} variant={isExpanded ? 'current' : 'pending'} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <StepRowBadges step={step} problemCodes={[]} />
        </View>
        {hasDetails && (
          <Icon
            icon={isExpanded ? ArrowUp01Icon : ArrowDown01Icon}
            size={20}
            color="foreground-muted"
          />
        )}
      </Pressable>
      {isExpanded && hasDetails && (
        <View className="flex-row flex-wrap gap-2 pb-3 pl-14 pr-3">
          {step.body !== '' && (
            <Text variant="secondary" className="w-full">
              {step.body}
            </Text>
          )}
          {step.mediaKeys.map((mediaKey) => (
            <MediaButton key={mediaKey} mediaKey={mediaKey} title={title} />
          ))}
        </View>
      )}
    </Card>
  )
}
