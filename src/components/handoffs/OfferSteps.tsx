import AlertDiamondIcon from '@hugeicons/core-free-icons/AlertDiamondIcon'
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon'
import { isToday } from 'date-fns/isToday'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Icon } from '@/components/core/Icon'
import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import { StepWarningBadge } from '@/components/jobs/StepWarningBadge'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { formatClockTime, formatDateTime } from '@/lib/time/formatTime'
import type { Handoff, HandoffStep } from '@domain/handoffs/types'

const COLLAPSED_STEP_COUNT = 3

function OfferedStepRow({ step }: { step: HandoffStep }): ReactNode {
  const isPending = step.doneAt === null
  return (
    <View className="flex-row items-center gap-2.5">
      <StepNumber order={step.order} variant={isPending ? 'pending' : 'done'} />
      <Text
        variant="secondary"
        color={isPending ? 'foreground' : 'foreground-muted'}
        className="flex-1"
      >
        {step.title}
      </Text>
      {step.isDanger && <StepWarningBadge warning="danger" />}
    </View>
  )
}

function DangerStepRow({ step }: { step: HandoffStep }): ReactNode {
  const { t } = useTranslation('handoffs')
  const { doneAt, order } = step
  const isPending = doneAt === null
  const color = isPending ? 'danger' : 'foreground'

  function describeStatus(): string {
    if (doneAt === null) return t('offer.dangerPending', { name: step.holderName, order })
    const time = isToday(doneAt) ? formatClockTime(doneAt) : formatDateTime(doneAt)
    return t('offer.dangerDone', { name: step.doneByName, time })
  }

  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-2.5 rounded-control px-3 py-2',
        isPending ? 'bg-danger-container' : 'bg-surface-muted'
      )}
    >
      <Icon icon={isPending ? AlertDiamondIcon : SquareLock02Icon} size={20} color={color} />
      <View className="flex-1">
        <Text variant="caption" color={color}>
          {describeStatus()}
        </Text>
        <Text variant="caption" color={color} className="font-sans-semibold">
          {step.title}
        </Text>
      </View>
    </View>
  )
}

/** The offered steps, and the danger steps that tell the receiver whether the equipment is safe. */
export function OfferSteps({ offer }: { offer: Handoff }): ReactNode {
  const { t } = useTranslation('handoffs')
  const stepCount = offer.offeredSteps.length
  const [isExpanded, setIsExpanded] = useState(stepCount <= COLLAPSED_STEP_COUNT + 1)

  return (
    <View className="gap-2">
      {offer.offeredSteps.slice(0, isExpanded ? stepCount : COLLAPSED_STEP_COUNT).map((step) => (
        <OfferedStepRow key={step.order} step={step} />
      ))}
      {!isExpanded && (
        <Button
          variant="plain"
          label={t('offer.showAllSteps', { stepCount })}
          className="-my-1.5"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {[...offer.pendingDangerSteps, ...offer.doneDangerSteps].map((step) => (
        <DangerStepRow key={step.order} step={step} />
      ))}
    </View>
  )
}
