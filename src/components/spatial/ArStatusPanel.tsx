import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import type { ArSession } from '@/lib/spatial/useArSession'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'

import { CameraPanel } from './CameraPanel'
import { PanelHeading } from './PanelHeading'
import { useUnavailableContent } from './useUnavailableContent'

interface ArStatusPanelProps {
  session: ArSession
  /** The fallback action, such as "Use the step list instead". */
  children?: ReactNode
}

/** Leads the user to the tag, or says why AR cannot run. Renders nothing once aligned. */
export function ArStatusPanel({ session, children }: ArStatusPanelProps): ReactNode {
  const { t } = useTranslation('spatial')
  const { id, tagCode, tagLocation, coverMediaKey } = session.equipment
  const unsentMap = useUnsentMap(id)
  const unavailable = useUnavailableContent(session)
  if (session.isAligned) return null

  if (unavailable) {
    return (
      <CameraPanel footer={children}>
        <PanelHeading title={unavailable.title} message={unavailable.message} />
        {unavailable.action && <Button size="large" {...unavailable.action} />}
      </CameraPanel>
    )
  }

  const tagDescription = (
    <>
      <Text
        variant="mono"
        color="foreground-muted"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="text-[14px]"
      >
        {tagCode}
      </Text>
      {tagLocation && ` · ${tagLocation}`}
    </>
  )
  return (
    <CameraPanel footer={children}>
      <View className="flex-row items-center gap-3.5">
        <Thumbnail mediaKey={unsentMap?.coverMediaKey ?? coverMediaKey} className="h-20 w-20" />
        <PanelHeading title={t('pointAtTag')} message={tagDescription} />
      </View>
    </CameraPanel>
  )
}
