import type { ReactNode } from 'react'
import { type AccessibilityActionEvent, type GestureResponderEvent, View } from 'react-native'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface BarSelectorProps {
  label: string
  /** Describes the selected bar, or the whole period while none is selected. */
  valueText: string
  width: number
  barCount: number
  /** -1 while no bar is selected. */
  selectedIndex: number
  onSelect(index: number): void
}

/** One touch target over the whole plot, because a single bar is narrower than a finger. */
export function BarSelector({
  label,
  valueText,
  width,
  barCount,
  selectedIndex,
  onSelect
}: BarSelectorProps): ReactNode {
  function selectBar(index: number): void {
    onSelect(Math.min(Math.max(index, -1), barCount - 1))
  }

  function toggleTappedBar({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX / width) * barCount)
    selectBar(index === selectedIndex ? -1 : index)
  }

  function moveSelection({ nativeEvent }: AccessibilityActionEvent): void {
    selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={barCount}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={valueText}
      className="absolute inset-y-0 right-0"
      style={{ width }}
      onAccessibilityAction={moveSelection}
      onStartShouldSetResponder={() => true}
      onResponderRelease={toggleTappedBar}
    />
  )
}
