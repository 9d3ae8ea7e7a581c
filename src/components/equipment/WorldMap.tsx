import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { GestureSurface } from '@/components/core/GestureSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import { Text } from '@/components/core/Text'
import {
  createLandPath,
  projectCoordinates,
  unprojectCoordinates,
  WORLD_SIZE
} from '@/lib/equipment/worldProjection'
import { useViewSize } from '@/lib/layout/useViewSize'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useTheme } from '@/lib/theme/useTheme'
import type { Coordinates } from '@domain/equipment/types'

export interface WorldMapMarker {
  id: string
  coordinates: Coordinates
  /** A few characters inside the bubble, such as a count. Without it the marker is a dot. */
  label?: string
  accessibilityLabel: string
}

interface WorldMapProps {
  markers: readonly WorldMapMarker[]
  onMarkerPress?(id: string): void
  onPress?(coordinates: Coordinates): void
}

function MarkerBubble({ label }: Pick<WorldMapMarker, 'label'>): ReactNode {
  const hasLabel = label !== undefined

  return (
    <View className="h-12 w-12 items-center justify-center">
      <View
        className={mergeClasses(
          'absolute rounded-full bg-accent opacity-30',
          hasLabel ? 'inset-0.5' : 'inset-2.5'
        )}
      />
      <View
        className={mergeClasses(
          'items-center justify-center rounded-full bg-primary',
          hasLabel ? 'h-7 min-w-7 px-1.5' : 'h-3 w-3'
        )}
      >
        {hasLabel && (
          <Text variant="badge" color="on-primary" allowFontScaling={false}>
            {label}
          </Text>
        )}
      </View>
    </View>
  )
}

/** Fills the width of its parent; the height follows from the map's aspect ratio. */
export function WorldMap({ markers, onMarkerPress, onPress }: WorldMapProps): ReactNode {
  const { t } = useTranslation('equipment')
  const { colors } = useTheme()
  const { size, onLayout } = useViewSize()
  const landPath = useMemo(() => createLandPath(), [])
  const { width, height } = WORLD_SIZE

  function renderMarker({ id, coordinates, label, accessibilityLabel }: WorldMapMarker): ReactNode {
    const { x, y } = projectCoordinates(coordinates)
    const bubble = <MarkerBubble label={label} />

    return (
      <View
        key={id}
        className="absolute -ml-6 -mt-6"
        style={[
          { left: `${x * 100}%`, top: `${y * 100}%` },
          !onMarkerPress && overlayStyles.ignoreTouches
        ]}
      >
        {onMarkerPress ? (
          <Pressable
            role="button"
            aria-label={accessibilityLabel}
            className="active:opacity-70"
            onPress={() => onMarkerPress(id)}
          >
            {bubble}
          </Pressable>
        ) : (
          <View accessible role="img" aria-label={accessibilityLabel}>
            {bubble}
          </View>
        )}
      </View>
    )
  }

  return (
    <View
      role="group"
      aria-label={t('worldMap')}
      className="w-full"
      style={{ aspectRatio: width / height }}
      onLayout={onLayout}
    >
      <GestureSurface
        size={size}
        onTap={onPress && ((point) => onPress(unprojectCoordinates(point)))}
      >
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path d={landPath} fill={colors.border} />
        </Svg>
      </GestureSurface>
      {markers.map(renderMarker)}
    </View>
  )
}
