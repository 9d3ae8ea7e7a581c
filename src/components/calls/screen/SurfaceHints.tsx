import EraserIcon from '@hugeicons/core-free-icons/EraserIcon'
import UndoIcon from '@hugeicons/core-free-icons/UndoIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { overlayStyles } from '@/components/core/overlayStyles'
import { StatusPill } from '@/components/core/StatusPill'
import { selectCanUndo, selectIsCallerConnected } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'
import type { SharedState } from '@domain/calls/channelMessages'

import { useIsPanelNarrow } from './useIsPanelNarrow'

type HintName =
  'preparing' | 'placing' | 'frozen' | 'frozenForViewer' | 'expertOnMap' | 'tapFrame' | 'tapMap'

function getHintName(shared: SharedState, isViewer: boolean): HintName | null {
  const { surface, requestedTool, requestedPoint } = shared
  if (isViewer && surface.type === 'map') return 'expertOnMap'
  if (isViewer) return surface.type === 'frame' ? 'frozenForViewer' : null
  if (requestedTool !== null && requestedTool !== 'draw') return 'preparing'
  if (requestedPoint !== null) return 'placing'
  if (surface.type === 'video') return null
  if (surface.type === 'map') return 'tapMap'
  return surface.tool === 'marker' ? 'tapFrame' : 'frozen'
}

function RemovalButtons({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'controls' })
  const { store, role, annotator } = session
  const canUndo = useStore(store, (state) => selectCanUndo(state, role))
  const isNarrow = useIsPanelNarrow()
  if (!annotator) return null

  const clear = { icon: EraserIcon, label: t('clear'), onPress: () => annotator.clearAnnotations() }
  if (!isNarrow) return <Button variant="secondary" className="rounded-full bg-panel" {...clear} />
  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="overlay"
        icon={UndoIcon}
        label={t('undo')}
        disabled={!canUndo}
        onPress={() => annotator.undoAnnotation()}
      />
      <IconButton variant="overlay" {...clear} />
    </View>
  )
}

/** What the current tool expects, and the buttons that remove annotations. */
export function SurfaceHints({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls')
  const { store, role } = session
  const isConnected = useStore(store, selectIsCallerConnected)
  const hintName = useStore(store, ({ shared }) => getHintName(shared, role === 'viewer'))
  const hasAnnotations = useStore(store, ({ shared }) => shared.annotations.length > 0)

  return (
    <View
      className="min-h-12 flex-row items-center justify-between gap-2 px-1"
      style={overlayStyles.touchChildrenOnly}
    >
      <View className="shrink" style={overlayStyles.ignoreTouches}>
        {isConnected && hintName && <StatusPill color="caution" label={t(`surface.${hintName}`)} />}
      </View>
      {isConnected && hasAnnotations && <RemovalButtons session={session} />}
    </View>
  )
}
