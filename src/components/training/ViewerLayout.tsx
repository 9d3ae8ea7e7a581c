import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { StepVariant } from '@/components/core/StepNumber'
import { StepProgress } from '@/components/core/StepProgress'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import { useLayout } from '@/lib/layout/useLayout'

interface ViewerLayoutProps {
  viewer: ReactNode
  stepIndex: number
  stepCount: number
  footer: ReactNode
  /** Scrolls, and returns to its top when `stepIndex` changes. */
  children: ReactNode
}

function getStepVariant(index: number, currentIndex: number): StepVariant {
  if (index === currentIndex) return 'current'
  return index < currentIndex ? 'done' : 'pending'
}

/** The panel's size does not depend on its content, so that markers never move under a finger. */
export function ViewerLayout({
  viewer,
  stepIndex,
  stepCount,
  footer,
  children
}: ViewerLayoutProps): ReactNode {
  const { isLandscape, isTextLarge } = useLayout()
  const insets = useSafeAreaInsets()
  const variants = Array.from({ length: stepCount }, (_, index) => getStepVariant(index, stepIndex))
  const heightClassName = isTextLarge ? 'h-1/2' : 'h-[40%] max-h-[340px] min-h-[230px]'

  return (
    <View className={isLandscape ? 'flex-1 flex-row border-t border-border' : 'flex-1'}>
      {viewer}
      <View className={isLandscape ? 'w-[42%] max-w-[400px]' : heightClassName}>
        <View className="px-4 pt-4">
          <StepProgress variants={variants} />
        </View>
        <ScrollView key={stepIndex} contentContainerClassName="gap-3 px-4 pb-4">
          {children}
        </ScrollView>
        <View
          className="border-t border-border bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <ToastAnchor />
          <View className="flex-row gap-2 px-4 py-3">{footer}</View>
        </View>
      </View>
    </View>
  )
}
