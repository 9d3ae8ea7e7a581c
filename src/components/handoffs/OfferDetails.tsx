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
import { createOfferPreview } from '@/lib/handoffs/createOfferPreview'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { formatClockTime, formatDateTime } from '@/lib/time/formatTime'
import type { Handoff, HandoffStep } from '@domain/handoffs/types'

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
      <StepWarningBadge warning={step.warning} />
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

/** The note and the steps can be collapsed, but never the danger steps, on which safety depends. */
export function OfferDetails({ offer }: { offer: Handoff }): ReactNode {
  const { t } = useTranslation('handoffs')
  const { isShort } = useLayout()
  const [isExpanded, setIsExpanded] = useState(false)
  const preview = isExpanded ? null : createOfferPreview(offer, isShort)
  const { note, offeredSteps } = preview ?? offer

  return (
    <View className="gap-2">
      {note !== '' && (
        <Text variant="secondary" className="mb-1">
          {t('offer.note', { note })}
        </Text>
      )}
      {offeredSteps.map((step) => (
        <OfferedStepRow key={step.order} step={step} />
      ))}
      {preview && (
        <Button
          variant="plain"
          label={t(note === offer.note ? 'offer.showAllSteps' : 'offer.showAll', {
            stepCount: offer.offeredSteps.length
          })}
          className="-my-2"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {[...offer.pendingDangerSteps, ...offer.doneDangerSteps].map((step) => (
        <DangerStepRow key={step.order} step={step} />
      ))}
    </View>
  )
}
