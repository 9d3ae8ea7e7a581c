import EraserIcon from '@hugeicons/core-free-icons/EraserIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/core/Button'
import { overlayStyles } from '@/components/core/overlayStyles'
import { StatusPill } from '@/components/core/StatusPill'
import type { CallSession } from '@/lib/calls/CallSession'
import type { SharedState } from '@domain/calls/channelMessages'

type HintName = 'preparing' | 'frozen' | 'frozenForViewer' | 'tapFrame' | 'tapMap'

function getHintName({ surface, requestedTool }: SharedState, isViewer: boolean): HintName | null {
  if (isViewer) return surface.type === 'frame' ? 'frozenForViewer' : null
  if (requestedTool !== null && requestedTool !== 'draw') return 'preparing'
  if (surface.type === 'video') return null
  if (surface.type === 'map') return 'tapMap'
  return surface.tool === 'marker' ? 'tapFrame' : 'frozen'
}

/** What the current tool expects, and Clear. */
export function SurfaceHints({
  session: { store, annotator }
}: {
  session: CallSession
}): ReactNode {
  const { t } = useTranslation('calls')
  const hintName = useStore(store, ({ shared }) => getHintName(shared, annotator === null))
  const hasAnnotations = useStore(store, ({ shared }) => shared.annotations.length > 0)

  return (
    <View
      className="min-h-12 flex-row items-center justify-between gap-2 px-1"
      style={overlayStyles.touchChildrenOnly}
    >
      <View className="shrink" style={overlayStyles.ignoreTouches}>
        {hintName && <StatusPill color="caution" label={t(`surface.${hintName}`)} />}
      </View>
      {annotator && hasAnnotations && (
        <Button
          variant="secondary"
          icon={EraserIcon}
          label={t('controls.clear')}
          className="rounded-full bg-panel"
          onPress={() => annotator.clearAnnotations()}
        />
      )}
    </View>
  )
}
