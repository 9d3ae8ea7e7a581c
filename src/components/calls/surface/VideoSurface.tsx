import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { selectSurfaceBlocker } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'
import { CAMERA_VIDEO_SIZE } from '@/services/callService'
import { useServices } from '@/services/services'
import { listStrokes } from '@domain/calls/sharedState'

import { DrawingArea } from './DrawingArea'
import { FadingStroke } from './FadingStroke'
import { StrokeLayer } from './StrokeLayer'

interface VideoSurfaceProps {
  session: CallSession
  coveredHeight: number
}

export function VideoSurface({ session, coveredHeight }: VideoSurfaceProps): ReactNode {
  const { t } = useTranslation('calls')
  const { VideoView } = useServices().calls
  const state = useStore(session.store)
  const { shared, videoTrack } = state
  const canDraw = session.role === 'expert' && selectSurfaceBlocker(state) === null
  const strokes = listStrokes(shared)
  const capturedStrokes = strokes.filter(({ id }) => shared.capturedStrokeIds.includes(id))

  return (
    <DrawingArea
      label={t('surface.video')}
      frameSize={shared.callerStatus?.videoSize ?? CAMERA_VIDEO_SIZE}
      coveredHeight={coveredHeight}
      annotator={canDraw ? session.annotator : null}
    >
      {(size) => (
        <>
          {videoTrack && <VideoView track={videoTrack} />}
          <StrokeLayer
            strokes={strokes.filter((stroke) => !capturedStrokes.includes(stroke))}
            size={size}
          />
          {capturedStrokes.map((stroke) => (
            <FadingStroke key={stroke.id} stroke={stroke} size={size} />
          ))}
        </>
      )}
    </DrawingArea>
  )
}
