import type { ReactNode } from 'react'
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg'

import { COLORS, FONT_FAMILIES, MARKER_COLORS, MARKER_LABEL_COLOR } from '@/lib/theme/tokens'

const { brand, primary, background } = COLORS.dark
const MARKER_RADIUS = 19

interface MarkerProps {
  x: number
  y: number
  stemLength: number
  color: string
  children: ReactNode
}

function Marker({ x, y, stemLength, color, children }: MarkerProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={10} stroke={color} strokeWidth={1.5} />
      <Circle r={4} fill={color} />
      <Path d={`M0 0v${-stemLength}`} stroke={color} strokeWidth={2} />
      <G transform={`translate(0 ${-stemLength - MARKER_RADIUS})`}>
        <Circle r={MARKER_RADIUS + 8} fill={color} opacity={0.18} />
        <Circle r={MARKER_RADIUS} fill={color} />
        {children}
      </G>
    </G>
  )
}

function MarkerNumber({ order }: { order: number }): ReactNode {
  return (
    <SvgText
      y={7}
      textAnchor="middle"
      fontSize={20}
      fontFamily={FONT_FAMILIES['sans-semibold']}
      fill={MARKER_LABEL_COLOR}
    >
      {order}
    </SvgText>
  )
}

/** A line drawing of a pump skid with three step markers. It scales to fit its parent. */
export function PumpIllustration(): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 480 380"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Ellipse cx={240} cy={352} rx={236} ry={22} fill={background} opacity={0.3} />
      <G stroke={primary} strokeWidth={2} strokeOpacity={0.75} fill={brand}>
        {/* Skid */}
        <Path d="M48 338v14h36v-14M376 338v14h36v-14M76 320l8-22h92l8 22M304 320l14-30h52l14 30" />
        <Rect x={28} y={320} width={404} height={18} rx={4} />
        {/* Shaft and coupling guard */}
        <Rect x={196} y={241} width={100} height={18} />
        <Path d="M218 320v-82a14 14 0 0 1 14-14h22a14 14 0 0 1 14 14v82zM233 242v22M243 242v22M253 242v22" />
        {/* Motor */}
        <Rect x={36} y={212} width={40} height={76} rx={14} />
        <Rect x={102} y={170} width={56} height={36} rx={6} />
        <Rect x={58} y={200} width={144} height={100} rx={16} />
        <Path d="M78 222h104M78 236h104M78 250h104M78 264h104M78 278h104" strokeOpacity={0.35} />
        {/* Pipes and gauge */}
        <Path d="M326 200V64a44 44 0 0 1 44-44h92v36h-88a12 12 0 0 0-12 12v132M396 232h66v36h-66M362 166h34" />
        <Rect x={458} y={12} width={10} height={52} rx={3} />
        <Rect x={458} y={224} width={10} height={52} rx={3} />
        <Circle cx={414} cy={166} r={19} />
        <Path d="M414 166l8-9" />
        {/* Valve */}
        <Path d="M318 120h-44" />
        <Rect x={318} y={98} width={52} height={44} rx={10} />
        <Rect x={314} y={90} width={60} height={9} rx={3} />
        <Rect x={314} y={141} width={60} height={9} rx={3} />
        <Ellipse cx={268} cy={120} rx={15} ry={32} />
        {/* Casing */}
        <Circle cx={344} cy={250} r={58} />
        <Circle cx={344} cy={250} r={44} strokeWidth={6} strokeDasharray="0.1 34.46" />
        <Circle cx={344} cy={250} r={29} />
      </G>
      <Marker x={130} y={185} stemLength={52} color={MARKER_COLORS.done}>
        <Path d="M-8 0l6 6 11-12" stroke={MARKER_LABEL_COLOR} strokeWidth={3} />
      </Marker>
      <Marker x={268} y={120} stemLength={62} color={MARKER_COLORS.current}>
        <MarkerNumber order={2} />
      </Marker>
      <Marker x={210} y={250} stemLength={66} color={MARKER_COLORS.pending}>
        <MarkerNumber order={3} />
      </Marker>
    </Svg>
  )
}
