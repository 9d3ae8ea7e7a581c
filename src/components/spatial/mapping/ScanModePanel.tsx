import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import { Button } from '@/components/core/Button'
import { Text } from '@/components/core/Text'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useTheme } from '@/lib/theme/useTheme'
import type { ScanMode } from '@domain/spatial/types'

const SCAN_MODES: ScanMode[] = ['all_round', 'against_wall']

/** Seen from above: the equipment, the path around it and the expert on that path. */
const DIAGRAMS: Record<ScanMode, { walkPath: string; equipmentY: number; expertY: number }> = {
  all_round: { walkPath: 'M48 6a25 25 0 1 0 0 50a25 25 0 1 0 0-50', equipmentY: 23, expertY: 56 },
  against_wall: { walkPath: 'M13 19a35 35 0 0 0 70 0', equipmentY: 14, expertY: 54 }
}

interface ScanModeOptionProps {
  scanMode: ScanMode
  isSelected: boolean
  onPress(): void
}

function ScanModeOption({ scanMode, isSelected, onPress }: ScanModeOptionProps): ReactNode {
  const { t } = useTranslation('spatial')
  const { colors } = useTheme()
  const { walkPath, equipmentY, expertY } = DIAGRAMS[scanMode]
  const mutedColor = colors['foreground-muted']
  const pathColor = isSelected ? colors.accent : mutedColor

  return (
    <Pressable
      role="radio"
      aria-label={t(`mapping.mode.${scanMode}`)}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'flex-1 items-center gap-1.5 rounded-card border-2 px-1 py-3 active:opacity-70',
        isSelected ? 'border-primary bg-surface-muted' : 'border-border bg-surface'
      )}
    >
      <Svg width={96} height={64} fill="none" strokeLinecap="round" strokeWidth={2.5}>
        {scanMode === 'against_wall' && <Path d="M6 9H90" stroke={mutedColor} strokeWidth={4} />}
        <Rect x={35} y={equipmentY} width={26} height={16} rx={4} fill={colors.foreground} />
        <Path d={walkPath} stroke={pathColor} strokeDasharray={[2, 5.85]} />
        <Circle cx={48} cy={expertY} r={5} fill={pathColor} />
      </Svg>
      <Text variant="heading" className="text-center text-[15px]">
        {t(`mapping.mode.${scanMode}`)}
      </Text>
    </Pressable>
  )
}

interface ScanModePanelProps {
  hasMap: boolean
  onStart(scanMode: ScanMode): void
}

export function ScanModePanel({ hasMap, onStart }: ScanModePanelProps): ReactNode {
  const { t } = useTranslation('spatial')
  const [selectedMode, setSelectedMode] = useState<ScanMode>('all_round')
  const startButton = (
    <Button size="large" label={t('mapping.mode.start')} onPress={() => onStart(selectedMode)} />
  )

  return (
    <CameraPanel footer={startButton}>
      <PanelHeading
        title={t('mapping.mode.title')}
        message={t(hasMap ? 'mapping.mode.replacesMap' : 'mapping.mode.message')}
      />
      <View role="radiogroup" aria-label={t('mapping.mode.title')} className="flex-row gap-2.5">
        {SCAN_MODES.map((scanMode) => (
          <ScanModeOption
            key={scanMode}
            scanMode={scanMode}
            isSelected={scanMode === selectedMode}
            onPress={() => setSelectedMode(scanMode)}
          />
        ))}
      </View>
    </CameraPanel>
  )
}
