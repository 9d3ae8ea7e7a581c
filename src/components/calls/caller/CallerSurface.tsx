import ArrowShrinkIcon from '@hugeicons/core-free-icons/ArrowShrinkIcon'
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { AnnotationButtons } from '@/components/calls/AnnotationButtons'
import { SharedSurface } from '@/components/calls/surface/SharedSurface'
import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { StatusPill } from '@/components/core/StatusPill'
import { ArStepPanel } from '@/components/jobs/run/ArStepPanel'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import type { CallSession } from '@/lib/calls/CallSession'
import type { JobRun } from '@/lib/jobs/run/useJobRun'

const STATUS_KEYS = { video: 'ownCamera', frame: 'frozen', map: 'expertOnMap' } as const
/** The collapsed step panel or the frame's buttons, with their margins. */
const BOTTOM_BAR_HEIGHT = 90

interface CallerSurfaceProps {
  run: JobRun
  /** Set beside a tablet's step list, which then has the step's controls. */
  isPane?: boolean
}

function SurfaceLayout({
  run,
  session,
  isPane
}: CallerSurfaceProps & { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls')
  const surfaceType = useStore(session.store, ({ shared }) => shared.surface.type)
  const coveredHeight = isPane || surfaceType === 'map' ? 0 : BOTTOM_BAR_HEIGHT

  return (
    <CameraLayout
      isPane={isPane}
      camera={<SharedSurface session={session} coveredHeight={coveredHeight} />}
      status={
        <StatusPill
          color={surfaceType === 'video' ? 'danger' : 'caution'}
          label={t(`surface.${STATUS_KEYS[surfaceType]}`)}
        />
      }
      trailing={
        <IconButton
          variant="overlay"
          icon={ArrowShrinkIcon}
          label={t('controls.hide')}
          onPress={() => session.store.setState({ isSurfaceHidden: true })}
        />
      }
    >
      {surfaceType !== 'frame' && !isPane && <ArStepPanel run={run} />}
      {surfaceType === 'frame' && (
        <View className="flex-row items-center gap-2 rounded-sheet border border-border bg-panel p-2">
          <AnnotationButtons session={session} size="compact" />
          <Button
            icon={PlayIcon}
            label={t('controls.resume')}
            className="flex-1 rounded-full"
            onPress={() => session.annotator?.selectTool('draw')}
          />
        </View>
      )}
    </CameraLayout>
  )
}

/** Covers `children` with the call's picture. They stay mounted, so AR keeps tracking. */
export function CallerSurface({
  children,
  ...props
}: CallerSurfaceProps & { children: ReactNode }): ReactNode {
  const { session, surfaceVisibility } = props.run.call
  const isShown = surfaceVisibility === 'shown'

  return (
    <View className="flex-1">
      <View collapsable={false} aria-hidden={isShown} className="flex-1">
        {children}
      </View>
      {session && isShown && (
        <View className="absolute inset-0">
          <SurfaceLayout session={session} {...props} />
        </View>
      )}
    </View>
  )
}
