import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Illustration } from '@/components/core/Illustration'
import type { HudTextContent } from '@/lib/handsFree/hudContent'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import type { HudPager } from '@/lib/handsFree/useHudPager'
import { useViewSize } from '@/lib/layout/useViewSize'

import { HudPanel } from './HudPanel'
import { PagedText } from './PagedText'

export function HudPage({
  content,
  pager
}: {
  content: HudTextContent
  pager: HudPager
}): ReactNode {
  const { padding } = useHudMetrics()
  const { size, onLayout } = useViewSize()
  const { icon, tone } = content
  return (
    <HudPanel
      tone={tone}
      className="flex-1 flex-row items-center bg-surface"
      style={{ gap: 2 * padding, paddingHorizontal: 2 * padding }}
    >
      {icon && <Illustration icon={icon} tone={tone} />}
      <View className="flex-1 justify-center self-stretch" onLayout={onLayout}>
        <PagedText content={content} pager={pager} maxHeight={size?.height ?? 0} />
      </View>
    </HudPanel>
  )
}
