import { useLayout } from '@/lib/layout/useLayout'
import { useTheme } from '@/lib/theme/useTheme'

interface StackOptions {
  headerShown: false
  animation: 'fade' | 'default'
  contentStyle: { backgroundColor: string }
}

export function useStackOptions(): StackOptions {
  const { colors } = useTheme()
  const { isTablet } = useLayout()
  return {
    headerShown: false,
    animation: isTablet ? 'fade' : 'default',
    contentStyle: { backgroundColor: colors.background }
  }
}
