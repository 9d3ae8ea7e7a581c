import { useLayout } from '@/lib/layout/useLayout'
import { useTheme } from '@/lib/theme/useTheme'

interface StackOptions {
  headerShown: false
  fullScreenGestureEnabled: false
  animation: 'fade' | 'default'
  contentStyle: { backgroundColor: string }
}

export function useStackOptions(): StackOptions {
  const { colors } = useTheme()
  const { isTablet } = useLayout()
  return {
    headerShown: false,
    // From iOS 26, a swipe anywhere goes back, also one that turns the model or changes the step.
    fullScreenGestureEnabled: false,
    animation: isTablet ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background }
  }
}
