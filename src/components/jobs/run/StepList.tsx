import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, ScrollView, View } from 'react-native'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { findUnansweredOffer } from '@/lib/jobs/run/runSteps'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { getParticipantName } from '@domain/jobs/jobDocument'
import type { StepState } from '@domain/jobs/types'

import { OfferedStepRow } from './OfferedStepRow'
import { StepCard } from './StepCard'
import { StepRow } from './StepRow'

/** Every step as a row, except the shown one, which is a card and scrolls to the top. */
export function StepList({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { id: userId } = useCurrentUser()
  const scrollViewRef = useRef<ScrollView>(null)
  const scrolledOrderRef = useRef<number>(null)
  const { job, state } = run.work

  function scrollToCard({ nativeEvent }: LayoutChangeEvent): void {
    if (scrolledOrderRef.current === run.order) return
    scrolledOrderRef.current = run.order
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
  }

  function getSubtitle({ status, holderId, doneBy }: StepState): string | undefined {
    if (status !== 'pending')
      return t(`blocker.${status}`, { name: getParticipantName(job, doneBy) })
    if (holderId === userId) return undefined
    return t('holders.heldBy', { name: getParticipantName(job, holderId) })
  }

  function renderRow(step: StepState): ReactNode {
    const { stepId, order, title, status, warning } = step
    const subtitle = getSubtitle(step)
    const rowProps = { order, title, status, warning, subtitle, onSelect: run.goToStep }
    const offer = status === 'pending' && findUnansweredOffer(state, order)
    if (!offer) return <StepRow key={stepId} {...rowProps} />
    const receiverName = getParticipantName(job, offer.toId)
    return <OfferedStepRow key={stepId} {...rowProps} offer={offer} receiverName={receiverName} />
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerClassName="gap-2.5 px-4 pb-4">
      {state.steps.map((step) =>
        step.order === run.order ? (
          <View key={step.stepId} onLayout={scrollToCard}>
            <StepCard run={run} />
          </View>
        ) : (
          renderRow(step)
        )
      )}
    </ScrollView>
  )
}
