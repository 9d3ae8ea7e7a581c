import { Children, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { useLayout } from '@/lib/layout/useLayout'

const MAX_WRAPPING_CHIP_COUNT = 4

/** One line of chips that scrolls to the screen's edges. With large text, a short row wraps. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { isTextLarge } = useLayout()
  if (isTextLarge && Children.toArray(children).length <= MAX_WRAPPING_CHIP_COUNT) {
    return <View className="flex-row flex-wrap gap-x-2">{children}</View>
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}
