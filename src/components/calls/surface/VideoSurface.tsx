import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Avatar } from '@/components/core/Avatar'
import { Text } from '@/components/core/Text'
import type { CallSession } from '@/lib/calls/CallSession'
import { selectVideoSource } from '@/lib/calls/callStore'
import { CAMERA_VIDEO_SIZE } from '@/services/callService'
import { useServices } from '@/services/services'
import { listStrokes } from '@domain/calls/sharedState'

import { DrawingArea } from './DrawingArea'
import { FadingStroke } from './FadingStroke'
import { StrokeLayer } from './StrokeLayer'

interface VideoPlaceholderProps {
  cause: 'connecting' | 'paused' | 'off'
  name: string
}

function VideoPlaceholder({ cause, name }: VideoPlaceholderProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'surface' })

  return (
    <View className="absolute inset-0 items-center justify-center gap-1.5 bg-background px-8 pb-12">
      <Avatar name={name} size={96} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {t(`${cause}.title`)}
      </Text>
      <Text variant="secondary" color="foreground-muted" className="max-w-80 text-center">
        {t(`${cause}.message`, { name })}
      </Text>
    </View>
  )
}

/** The video view stays mounted behind the placeholder, so that it misses no frame. */
export function VideoSurface({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls')
  const { VideoView } = useServices().calls
  const state = useStore(session.store)
  const { call, shared, videoTrack } = state
  const { video = 'connecting', videoSize = CAMERA_VIDEO_SIZE } = shared.callerStatus ?? {}
  const canDraw = session.role === 'expert' && selectVideoSource(state) !== null
  const strokes = listStrokes(shared)
  const capturedStrokes = strokes.filter(({ id }) => shared.capturedStrokeIds.includes(id))

  return (
    <>
      <DrawingArea
        label={t('surface.video')}
        frameSize={videoSize}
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
      {video !== 'screen' && video !== 'camera' && (
        <VideoPlaceholder cause={video} name={call.callerName} />
      )}
    </>
  )
}
