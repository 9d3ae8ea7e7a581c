import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { IconButton } from '@/components/core/IconButton'
import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { StepProgress } from '@/components/core/StepProgress'
import type { CallSession } from '@/lib/calls/CallSession'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { isDangerStep } from '@domain/jobs/selectors'

import { PanelScrollView } from './PanelScrollView'
import { StepActionRow } from './StepActionRow'
import { StepBlockerNotice } from './StepBlockerNotice'
import { StepContent } from './StepContent'
import { StepControls } from './StepControls'

/** The panel collapses for one step, to show a part that it covers. In a call it starts collapsed. */
function useCollapsedState({ step, call }: JobRun): [boolean, (isCollapsed: boolean) => void] {
  const [collapsedStepId, setCollapsedStepId] = useState<string | null>(null)
  const [expandedSession, setExpandedSession] = useState<CallSession | null>(null)
  const { session } = call

  return session
    ? [
        expandedSession !== session,
        (isCollapsed) => setExpandedSession(isCollapsed ? null : session)
      ]
    : [
        collapsedStepId === step.id,
        (isCollapsed) => setCollapsedStepId(isCollapsed ? step.id : null)
      ]
}

/** The shown step over the camera. */
export function ArStepPanel({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const [isCollapsed, setIsCollapsed] = useCollapsedState(run)
  const { step } = run
  const panelClassName = mergeClasses(
    'rounded-sheet border bg-panel',
    isDangerStep(step) ? 'border-danger' : 'border-border'
  )

  if (isCollapsed) {
    return (
      <ListRow
        aria-label={t('panel.expand')}
        title={step.title}
        leading={<StepNumber order={step.order} variant="current" />}
        trailing={<Icon icon={ArrowUp01Icon} />}
        className={panelClassName}
        onPress={() => setIsCollapsed(false)}
      />
    )
  }

  const variants = run.work.state.steps.map(({ order, status }) =>
    order === step.order ? 'current' : status
  )
  const collapseButton = (
    <IconButton
      icon={ArrowDown01Icon}
      label={t('panel.collapse')}
      onPress={() => setIsCollapsed(true)}
    />
  )
  return (
    <View className={mergeClasses('shrink overflow-hidden pb-3.5 pt-4', panelClassName)}>
      <View className="px-3.5">
        <StepProgress variants={variants} />
      </View>
      <PanelScrollView key={step.id}>
        <StepContent run={run} hasWarningBadge headerAction={collapseButton} />
      </PanelScrollView>
      <View className="gap-2.5 px-3.5 pt-2.5">
        <StepBlockerNotice run={run} />
        <StepActionRow run={run} />
        <StepControls run={run} />
      </View>
    </View>
  )
}
