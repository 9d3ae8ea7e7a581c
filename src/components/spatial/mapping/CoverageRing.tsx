import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { degToRad } from 'three/src/math/MathUtils.js'

import { Text } from '@/components/core/Text'
import type { ScanProgress } from '@/lib/spatial/mapping/ScanRecorder'
import { useTheme } from '@/lib/theme/useTheme'
import { getSectorAzimuthDeg } from '@domain/spatial/coverage'
import type { ScanMode } from '@domain/spatial/types'

const RING_SIZE = 108
const RING_RADIUS = 46
/** The share of a sector's angle that is drawn; the rest is the gap to its neighbours. */
const SECTOR_FILL_RATIO = 0.78
/** For a covered sector that the guidance still leads to, because it has no keyframe. */
const NO_PHOTO_OPACITY = 0.45

/** Seen from above, with the start of the scan at the bottom. */
function getRingPoint(azimuthDeg: number): { cx: number; cy: number } {
  return {
    cx: RING_SIZE / 2 + RING_RADIUS * Math.sin(degToRad(azimuthDeg)),
    cy: RING_SIZE / 2 + RING_RADIUS * Math.cos(degToRad(azimuthDeg))
  }
}

function createSectorPath(scanMode: ScanMode, sectorIndex: number): string {
  const widthDeg = getSectorAzimuthDeg(scanMode, 1) - getSectorAzimuthDeg(scanMode, 0)
  const middleDeg = getSectorAzimuthDeg(scanMode, sectorIndex)
  const start = getRingPoint(middleDeg - (widthDeg * SECTOR_FILL_RATIO) / 2)
  const end = getRingPoint(middleDeg + (widthDeg * SECTOR_FILL_RATIO) / 2)
  return `M${start.cx} ${start.cy}A${RING_RADIUS} ${RING_RADIUS} 0 0 0 ${end.cx} ${end.cy}`
}

interface CoverageRingProps {
  scanMode: ScanMode
  progress: Pick<ScanProgress, 'coverage' | 'coveredSectors' | 'currentSectorIndex' | 'keyframes'>
}

export function CoverageRing({ scanMode, progress }: CoverageRingProps): ReactNode {
  const { t } = useTranslation('spatial')
  const { colors } = useTheme()
  const { coverage, coveredSectors, currentSectorIndex, keyframes } = progress
  const photographedIndexes = new Set(keyframes.map(({ sectorIndex }) => sectorIndex))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('mapping.coverage')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={coverage}
      className={scanMode === 'against_wall' ? '-mt-8' : 'mt-0'}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} fill="none">
        {coveredSectors.map((isCovered, sectorIndex) => (
          <Path
            key={sectorIndex}
            d={createSectorPath(scanMode, sectorIndex)}
            stroke={isCovered ? colors.accent : colors.border}
            strokeOpacity={
              isCovered && !photographedIndexes.has(sectorIndex) ? NO_PHOTO_OPACITY : 1
            }
            strokeWidth={9}
          />
        ))}
        {currentSectorIndex !== null && (
          <Circle
            {...getRingPoint(getSectorAzimuthDeg(scanMode, currentSectorIndex))}
            r={6.5}
            fill={colors.foreground}
            stroke={colors.background}
            strokeWidth={2.5}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="display" allowFontScaling={false} className="text-[25px]">
          {t('mapping.percent', { percent: coverage })}
        </Text>
      </View>
    </View>
  )
}
