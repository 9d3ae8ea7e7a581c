import MoveIcon from '@hugeicons/core-free-icons/MoveIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/core/IconButton'
import { overlayStyles } from '@/components/core/overlayStyles'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'
import type { NudgeDirection } from '@domain/spatial/nudge'
import type { Pose } from '@domain/spatial/types'

import { NudgePad } from './NudgePad'

interface AnchorControlsProps {
  session: EditorSession
  children: ReactNode
  /** The camera that the author is looking through, in the tag frame. */
  getViewPose(): Pose | undefined
}

/** A row of the nudge button and `children`. The nudge pad replaces it while open. */
export function AnchorControls({ session, children, getViewPose }: AnchorControlsProps): ReactNode {
  const { t } = useTranslation('editor')
  const { order, anchor } = useSelectedAnchor(session.store)
  const [isNudging, setIsNudging] = useState(false)
  if (isNudging && !anchor) setIsNudging(false)

  function handleNudge(direction: NudgeDirection): void {
    const viewPose = getViewPose()
    if (viewPose) void session.nudgeSelectedAnchor(direction, viewPose)
  }

  if (isNudging) {
    return <NudgePad order={order} onNudge={handleNudge} onClose={() => setIsNudging(false)} />
  }
  return (
    <View
      className="flex-row items-center justify-center gap-2.5"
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
  )
}
