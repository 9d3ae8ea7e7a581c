import MoveIcon from '@hugeicons/core-free-icons/MoveIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { overlayStyles } from '@/components/spatial/overlayStyles'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { NudgeDirection } from '@domain/spatial/nudge'
import type { Pose } from '@domain/spatial/types'

import { NudgePad } from './NudgePad'

interface AnchorControlsProps {
  session: EditorSession
  className?: string
  /** Shown beside the nudge button. */
  children?: ReactNode
  /** The camera that the author is looking through, in the tag frame. */
  getViewPose(): Pose | undefined
}

/** Confirms or nudges the selected step's anchor. */
export function AnchorControls({
  session,
  className,
  children,
  getViewPose
}: AnchorControlsProps): ReactNode {
  const { t } = useTranslation('editor')
  const { store, dispatch } = session
  const { stepId, order, anchor, isAnchorConfirmed } = useSelectedAnchor(store)
  const [isNudging, setIsNudging] = useState(false)

  function handleNudge(direction: NudgeDirection): void {
    const viewPose = getViewPose()
    if (viewPose) void session.nudgeSelectedAnchor(direction, viewPose)
  }

  function confirmAndAdvance(confirmedStepId: string): void {
    void dispatch({ type: 'confirmAnchor', stepId: confirmedStepId })
    const nextStep = store.getState().draft.steps.find((step) => !step.isAnchorConfirmed)
    if (nextStep) void dispatch({ type: 'selectStep', stepId: nextStep.id })
  }

  if (isNudging && anchor) {
    return <NudgePad order={order} onNudge={handleNudge} onClose={() => setIsNudging(false)} />
  }
  return (
    <>
      {stepId && !isAnchorConfirmed && (
        <Button
          icon={Tick02Icon}
          label={t('anchor.confirm')}
          className="self-center rounded-full px-6"
          onPress={() => confirmAndAdvance(stepId)}
        />
      )}
      <View
        className={mergeClasses('flex-row items-center justify-center gap-2.5', className)}
        style={overlayStyles.touchChildrenOnly}
      >
        {anchor ? (
          <IconButton
            variant="overlay"
            icon={MoveIcon}
            label={t('nudge.open')}
            onPress={() => setIsNudging(true)}
          />
        ) : (
          <View className="w-12" />
        )}
        {children}
      </View>
    </>
  )
}
