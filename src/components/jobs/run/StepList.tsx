import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, ScrollView, View } from 'react-native'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { findUnansweredOffer } from '@/lib/jobs/run/runSteps'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { getParticipantName } from '@domain/jobs/jobDocument'
import type { StepState } from '@domain/jobs/types'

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

  function getSubtitle({ order, status, holderId, doneBy }: StepState): string | undefined {
    if (status !== 'pending')
      return t(`blocker.${status}`, { name: getParticipantName(job, doneBy) })
    const offer = findUnansweredOffer(state, order)
    if (offer) return t('holders.offeredTo', { name: getParticipantName(job, offer.toId) })
    if (holderId === userId) return undefined
    return t('holders.heldBy', { name: getParticipantName(job, holderId) })
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerClassName="gap-2.5 px-4 pb-4">
      {state.steps.map((step) =>
        step.order === run.order ? (
          <View key={step.stepId} onLayout={scrollToCard}>
            <StepCard run={run} />
          </View>
        ) : (
          <StepRow
            key={step.stepId}
            order={step.order}
            title={step.title}
            status={step.status}
            warning={step.warning}
            subtitle={getSubtitle(step)}
            onSelect={run.goToStep}
          />
        )
      )}
    </ScrollView>
  )
}
