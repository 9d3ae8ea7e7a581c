import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { StepProgress } from '@/components/core/StepProgress'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { isDangerStep } from '@domain/jobs/selectors'

import { StepActionRow } from './StepActionRow'
import { StepBlockerNotice } from './StepBlockerNotice'
import { StepContent } from './StepContent'
import { StepControls } from './StepControls'

/** Longer content scrolls, so that the equipment stays in view above the panel. */
const MAX_CONTENT_HEIGHT_FRACTION = 0.3

export function ArStepPanel({ run }: { run: JobRun }): ReactNode {
  const { height } = useWindowDimensions()
  const variants = run.work.state.steps.map(({ order, status }) =>
    order === run.order ? 'current' : status
  )
  return (
    <View
      className={mergeClasses(
        'shrink overflow-hidden rounded-sheet border bg-panel pb-3.5 pt-4',
        isDangerStep(run.step) ? 'border-danger' : 'border-border'
      )}
    >
      <View className="px-3.5">
        <StepProgress variants={variants} />
      </View>
      <ScrollView
        key={run.step.id}
        persistentScrollbar
        alwaysBounceVertical={false}
        style={{ maxHeight: height * MAX_CONTENT_HEIGHT_FRACTION }}
        contentContainerClassName="gap-2.5 px-3.5"
      >
        <StepContent run={run} hasWarningBadge />
      </ScrollView>
      <View className="gap-2.5 px-3.5 pt-2.5">
        <StepBlockerNotice run={run} />
        <StepActionRow run={run} />
        <StepControls run={run} />
      </View>
    </View>
  )
}
