import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconText } from '@/components/core/IconText'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import type { StepSectionProps, StepSettings } from '@/components/procedures/editor/editorProps'
import { useStepProblemCodes } from '@/lib/procedures/editor/useStepField'
import { isDeepEqual } from '@domain/common/isDeepEqual'
import type { Pose } from '@domain/spatial/types'

type AnchorStatus = 'missing' | 'unconfirmed' | 'atTag' | 'placed'

function getAnchorStatus({ anchor, isAnchorConfirmed }: StepSettings, tagPose: Pose): AnchorStatus {
  if (!anchor) return 'missing'
  if (!isAnchorConfirmed) return 'unconfirmed'
  return isDeepEqual(anchor, tagPose.position) ? 'atTag' : 'placed'
}

interface StepAnchorFieldProps extends StepSectionProps {
  /** Set where the scene is not beside the form. */
  onShowScene?(): void
}

export function StepAnchorField({ session, step, onShowScene }: StepAnchorFieldProps): ReactNode {
  const { t } = useTranslation('editor')
  const status = getAnchorStatus(step, session.equipment.tagPose)
  const isPlaced = status === 'placed' || status === 'atTag'
  const unplacedColor = useStepProblemCodes(session.store, step.id).length > 0 ? 'danger' : 'info'

  return (
    <LabeledGroup
      label={t('anchor.label')}
      accessory={
        <IconText
          icon={isPlaced ? CheckmarkCircle02Icon : Location01Icon}
          color={isPlaced ? 'success' : unplacedColor}
          text={t(`anchor.${status}`)}
        />
      }
      hint={status === 'missing' ? t('anchor.placeAtTagHint') : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        {onShowScene && (
          <Button
            variant="secondary"
            icon={Target02Icon}
            label={t(step.anchor ? 'anchor.move' : 'anchor.place')}
            className="grow"
            onPress={onShowScene}
          />
        )}
        <Button
          variant="secondary"
          icon={QrCodeIcon}
          label={t('anchor.placeAtTag')}
          disabled={status === 'atTag'}
          className="grow"
          onPress={session.placeAtTag}
        />
      </View>
    </LabeledGroup>
  )
}
