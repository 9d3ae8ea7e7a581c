import RulerIcon from '@hugeicons/core-free-icons/RulerIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Notice } from '@/components/core/Notice'
import { Sheet } from '@/components/core/Sheet'
import { EVIDENCE_ICONS } from '@/components/jobs/run/evidenceIcons'
import { StepCardFrame } from '@/components/jobs/run/StepCardFrame'
import { StepInstructions } from '@/components/jobs/run/StepInstructions'
import type { EditorSheetProps, StepSectionProps } from '@/components/procedures/editor/editorProps'
import { PrerequisitesList } from '@/components/procedures/PrerequisitesList'
import { KeyframePhoto } from '@/components/spatial/KeyframePhoto'
import { formatReadingLimits } from '@/lib/jobs/run/formatReading'
import { selectStepCount, useEditorState } from '@/lib/procedures/editor/editorStore'
import { selectKeyframe } from '@/lib/spatial/selectKeyframe'
import type { Step } from '@domain/procedures/types'
import { getSelectedStep } from '@domain/procedures/editor/editorState'

interface StepPreviewProps extends StepSectionProps {
  step: Step
}

function StepPreview({ session: { store, map }, step }: StepPreviewProps): ReactNode {
  const { t } = useTranslation(['editor', 'jobRun'])
  const stepCount = useEditorState(store, selectStepCount)
  const markers = useEditorState(store, (state) => state.markers.filter(({ id }) => id === step.id))
  const { anchor, evidenceRequired, reading } = step
  const keyframe =
    anchor && map.data ? selectKeyframe(map.data, anchor, step.keyframe) : step.keyframe
  const limits = reading && formatReadingLimits(reading)

  return (
    <StepCardFrame
      warning={step.warning}
      photo={keyframe && <KeyframePhoto keyframe={keyframe} markers={markers} className="h-52" />}
    >
      <StepInstructions
        step={{ ...step, title: step.title.trim() || t('untitledStep') }}
        stepCount={stepCount}
        hasWarningBadge={false}
      />
      {evidenceRequired !== 'none' && (
        <Notice
          icon={EVIDENCE_ICONS[evidenceRequired]}
          title={t(`jobRun:blocker.evidence.${evidenceRequired}`)}
        />
      )}
      {reading && (
        <Notice
          icon={RulerIcon}
          title={t('jobRun:reading.enter')}
          message={limits ? t('jobRun:reading.expected', { limits }) : undefined}
        />
      )}
    </StepCardFrame>
  )
}

/** Paging changes the editor's selection, so that closing leaves the author on the shown step. */
export function PreviewSheet({ session, onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation('editor')
  const { prerequisites, steps } = useEditorState(session.store, (state) => state.draft)
  const step = useEditorState(session.store, getSelectedStep)
  if (!step) return null

  const footer = (
    <View className="flex-row gap-2 pt-2">
      <Button
        variant="secondary"
        size="large"
        label={t('previousStep')}
        disabled={step.order === 1}
        className="flex-1"
        onPress={() => session.dispatch({ type: 'previousStep' })}
      />
      <Button
        size="large"
        label={t('nextStep')}
        disabled={step.order === steps.length}
        className="flex-1"
        onPress={() => session.dispatch({ type: 'goToStep', order: step.order + 1 })}
      />
    </View>
  )
  return (
    <Sheet title={t('preview.title')} footer={footer} isScrollable={false} onClose={onClose}>
      <ScrollView key={step.id} contentContainerClassName="gap-4 px-4 pb-3">
        {step.order === 1 && <PrerequisitesList prerequisites={prerequisites} />}
        <StepPreview session={session} step={step} />
      </ScrollView>
    </Sheet>
  )
}
