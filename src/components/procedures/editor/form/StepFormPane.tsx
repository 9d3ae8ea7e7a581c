import { type ReactNode, useEffect, useRef } from 'react'
import { View } from 'react-native'

import { FormScrollView, type FormScrollViewHandle } from '@/components/core/FormScrollView'
import type { EditorPaneProps, StepSettings } from '@/components/procedures/editor/editorProps'
import { useLayout } from '@/lib/layout/useLayout'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import { getSelectedStep } from '@domain/procedures/editor/editorState'
import type { EditorSnapshot } from '@domain/procedures/editor/types'

import { AuthoringGuide } from './AuthoringGuide'
import { StepAnchorField } from './StepAnchorField'
import { StepMediaField } from './StepMediaField'
import { StepRequirementFields } from './StepRequirementFields'
import { StepTextFields } from './StepTextFields'
import { StepToolbar } from './StepToolbar'

function selectStepSettings(state: EditorSnapshot): StepSettings | null {
  const step = getSelectedStep(state)
  if (!step) return null
  const { title, body, ...settings } = step
  return settings
}

/** Stays mounted from step to step, so that the keyboard keeps its focus. */
export function StepFormPane({ session, navigation }: EditorPaneProps): ReactNode {
  const { isTablet } = useLayout()
  const scrollViewRef = useRef<FormScrollViewHandle>(null)
  const step = useEditorState(session.store, selectStepSettings)

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false })
  }, [step?.id])

  return (
    <FormScrollView ref={scrollViewRef}>
      {step ? (
        <View className="gap-3.5 px-4 pb-4 pt-1">
          <StepToolbar session={session} step={step} />
          <StepTextFields
            session={session}
            step={step}
            isNewStep={step.id === navigation.newStepId}
          />
          <StepAnchorField
            session={session}
            step={step}
            onShowScene={isTablet ? undefined : () => navigation.showPane('scene')}
          />
          <StepRequirementFields session={session} step={step} />
          <StepMediaField session={session} step={step} />
        </View>
      ) : (
        <AuthoringGuide />
      )}
    </FormScrollView>
  )
}
