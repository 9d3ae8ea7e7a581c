import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

interface CameraPanelProps {
  /** Stays in view while the content scrolls: the main action. */
  footer?: ReactNode
  children: ReactNode
}

/** The card at the bottom of a `CameraLayout`. It scrolls when the screen is too short for it. */
export function CameraPanel({ footer, children }: CameraPanelProps): ReactNode {
  return (
    <View className="shrink gap-3 overflow-hidden rounded-sheet border border-border bg-panel py-4">
      <ScrollView alwaysBounceVertical={false} className="grow-0">
        <View className="gap-3 px-4">{children}</View>
      </ScrollView>
      {footer ? <View className="gap-2 px-4">{footer}</View> : null}
    </View>
  )
}
