import Location01Icon from '@hugeicons/core-free-icons/Location01Icon'
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon'
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Button } from '@/components/core/Button'
import type { IconSource } from '@/components/core/Icon'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { selectIsCallerConnected, selectSurfaceBlocker } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'
import type { CallState } from '@/lib/calls/callStore'
import { useRequestTimeout } from '@/lib/calls/useRequestTimeout'
import { useLayout } from '@/lib/layout/useLayout'
import { CALL_TOOLS, type CallTool } from '@domain/calls/channelMessages'

const TOOL_ICONS: Record<CallTool, IconSource> = {
  draw: PencilEdit01Icon,
  marker: Location01Icon,
  freeze: PauseIcon
}

function selectActiveTool(state: CallState): CallTool | 'none' {
  const { requestedTool, surface } = state.shared
  return requestedTool ?? (selectSurfaceBlocker(state) ? 'none' : surface.tool)
}

/** Without video there is nothing to draw on or to freeze. */
function selectIsMapOnly(state: CallState): boolean {
  const { callerStatus, surface } = state.shared
  const isVideoStopped = callerStatus?.video === 'off' || callerStatus?.video === 'paused'
  return isVideoStopped && surface.type !== 'frame' && selectIsCallerConnected(state)
}

export function ToolPicker({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'controls' })
  const { store, annotator } = session
  const activeTool = useStore(store, selectActiveTool)
  const isMapOnly = useStore(store, selectIsMapOnly)
  const { isTextLarge } = useLayout()
  useRequestTimeout(session)

  if (isMapOnly) {
    const isMapOpen = activeTool === 'marker'
    return (
      <Button
        variant="secondary"
        icon={isMapOpen ? undefined : Location01Icon}
        label={t(isMapOpen ? 'closeMap' : 'openMap')}
        className="min-h-[50px]"
        onPress={() => annotator?.selectTool(isMapOpen ? 'draw' : 'marker')}
      />
    )
  }
  return (
    <SegmentedControl<CallTool | 'none'>
      label={t('tools')}
      options={CALL_TOOLS.map((value) => ({
        value,
        label: t(value),
        icon: isTextLarge ? undefined : TOOL_ICONS[value]
      }))}
      value={activeTool}
      onChange={(tool) => tool !== 'none' && annotator?.selectTool(tool)}
    />
  )
}
