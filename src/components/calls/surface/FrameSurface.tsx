import { type ReactNode, useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Image } from 'react-native-svg'
import { useStore } from 'zustand'

import type { CallSession } from '@/lib/calls/CallSession'
import { showOutsideTapHint } from '@/lib/calls/showOutsideTapHint'
import type { FrozenFrame } from '@domain/calls/channelMessages'
import { listStrokes } from '@domain/calls/sharedState'

import { DrawingArea } from './DrawingArea'
import { PendingMarker } from './PendingMarker'
import { StrokePath } from './StrokePath'

function renderDataUri(svg: Svg): Promise<string> {
  return new Promise((resolve) =>
    // The native encoders wrap the text in lines.
    svg.toDataURL((base64) => resolve(`data:image/png;base64,${base64.replace(/\s/g, '')}`))
  )
}

interface FrameSurfaceProps {
  session: CallSession
  frame: FrozenFrame
  coveredHeight: number
}

/** The picture and its strokes are one SVG, which the caller's device saves as a snapshot. */
export function FrameSurface({ session, frame, coveredHeight }: FrameSurfaceProps): ReactNode {
  const { t } = useTranslation('calls')
  const { store, role, annotator, responder } = session
  const shared = useStore(store, (state) => state.shared)
  const canAnnotate = role === 'expert' || shared.surface.tool === 'freeze'
  const canPlaceMarker = role === 'expert' && shared.surface.tool === 'marker'
  const registerSvg = useCallback(
    (svg: Svg | null) => responder?.setFrameRenderer(svg && (() => renderDataUri(svg))),
    [responder]
  )

  return (
    <DrawingArea
      label={t('surface.frame')}
      frameSize={frame}
      coveredHeight={coveredHeight}
      annotator={canAnnotate ? annotator : null}
      onOutsidePress={canPlaceMarker ? showOutsideTapHint : undefined}
    >
      {(size) => (
        <>
          <Svg ref={registerSvg} {...size}>
            <Image href={frame.uri} preserveAspectRatio="xMidYMid slice" {...size} />
            {listStrokes(shared).map((stroke) => (
              <StrokePath key={stroke.id} stroke={stroke} {...size} />
            ))}
          </Svg>
          {shared.requestedPoint && <PendingMarker point={shared.requestedPoint} size={size} />}
        </>
      )}
    </DrawingArea>
  )
}
