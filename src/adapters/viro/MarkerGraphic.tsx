import { ViroPolygon, ViroText } from '@reactvision/react-viro'
import { memo, type ReactElement } from 'react'

import { getMarkerFontSize } from '@/lib/spatial/getMarkerFontSize'
import { MARKER_LABEL_COLOR } from '@/lib/theme/tokens'
import type { Marker } from '@domain/spatial/types'

import { OUTLINE_MATERIAL } from './markerMaterials'
import { getMarkerShape, MARKER_SYMBOLS, RING, TICK } from './markerShapes'

interface MarkerGraphicProps extends Pick<Marker, 'label' | 'variant'> {
  /** A marker covers those with a lower value. */
  zIndex: number
}

const LAYER_COUNT = 3
const LABEL_OFFSET_Y = 4
const SYMBOL_OFFSET_Y = -9.5

/** Viro rasterises glyphs at `fontSize` and draws one font point as 0.01 units. */
const RASTER_FONT_SIZE = 64
const UNITS_PER_FONT_POINT = 0.01
/** Viro 3.0 centres a line on its baseline, so the label is lowered by half of its cap height. */
const CAP_HEIGHT_RATIO = 0.71

const LABEL_STYLE = {
  color: MARKER_LABEL_COLOR,
  fontSize: RASTER_FONT_SIZE,
  fontWeight: '700',
  textAlign: 'center',
  textAlignVertical: 'center'
} as const

/** Every variant has the same children, because inserting one between siblings can crash iOS. */
export const MarkerGraphic = memo(function MarkerGraphic({
  label,
  variant,
  zIndex
}: MarkerGraphicProps): ReactElement {
  const { body, outline, discRadius, discCenterY } = getMarkerShape(variant)
  const symbol = MARKER_SYMBOLS[variant]
  const fontSize = getMarkerFontSize(label, discRadius)
  const labelScale = fontSize / (RASTER_FONT_SIZE * UNITS_PER_FONT_POINT)
  const labelCenterY = discCenterY + (symbol ? LABEL_OFFSET_Y : 0)
  const symbolCenterY = discCenterY + (label ? SYMBOL_OFFSET_Y : 0)
  const baselineY = labelCenterY - (fontSize * CAP_HEIGHT_RATIO) / 2
  const baseOrder = zIndex * LAYER_COUNT

  return (
    <>
      <ViroPolygon {...outline} materials={OUTLINE_MATERIAL} renderingOrder={baseOrder + 1} />
      <ViroPolygon {...body} materials={variant} renderingOrder={baseOrder + 2} />
      <ViroPolygon
        {...RING}
        visible={variant === 'current'}
        materials={variant}
        renderingOrder={baseOrder + 2}
      />
      <ViroPolygon
        {...(symbol ?? TICK)}
        visible={symbol !== undefined}
        position={[0, symbolCenterY, 0]}
        materials={OUTLINE_MATERIAL}
        renderingOrder={baseOrder + 3}
      />
      <ViroText
        text={label}
        style={LABEL_STYLE}
        textClipMode="None"
        textLineBreakMode="None"
        position={[0, baselineY, 0]}
        scale={[labelScale, labelScale, labelScale]}
        renderingOrder={baseOrder + 3}
      />
    </>
  )
})
