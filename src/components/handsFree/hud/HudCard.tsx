import type { ReactNode } from 'react'
import { View } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import type { HudTextContent } from '@/lib/handsFree/hudContent'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import type { HudPager } from '@/lib/handsFree/useHudPager'
import { useViewSize } from '@/lib/layout/useViewSize'

import { HudButton } from './HudButton'
import { HudPanel, PANEL_BORDER_WIDTH } from './HudPanel'
import { HudText } from './HudText'
import { PagedText } from './PagedText'
import { PageNumber } from './PageNumber'

/** Text at the top left. It ends left of the reticle, however long it is. */
export function HudCard({
  content,
  pager
}: {
  content: HudTextContent
  pager: HudPager
}): ReactNode {
  const { lineHeight, controlHeight, gap } = useHudMetrics()
  const { size, onLayout } = useViewSize()
  const frameHeight = 2 * (gap + PANEL_BORDER_WIDTH) + lineHeight
  const maxTextHeight = (size?.height ?? 0) - frameHeight - gap - controlHeight

  return (
    <View className="w-[43%] flex-1" style={overlayStyles.touchChildrenOnly} onLayout={onLayout}>
      <HudPanel tone={content.tone}>
        <View className="flex-row justify-between gap-2">
          <HudText
            role="heading"
            text={content.heading}
            variant="strong"
            color={content.isLive ? 'info' : 'foreground-muted'}
            numberOfLines={1}
            className="shrink"
          />
          {content.status && <HudText {...content.status} variant="strong" className="shrink-0" />}
        </View>
        {size && <PagedText content={content} pager={pager} maxHeight={maxTextHeight} />}
      </HudPanel>
      {pager.pageCount > 1 && (
        <View className="flex-row" style={{ gap, marginTop: gap }}>
          <HudButton call={{ name: 'nextPage' }} className="flex-1" />
          <HudPanel className="justify-center rounded-control">
            <PageNumber pager={pager} />
          </HudPanel>
        </View>
      )}
    </View>
  )
}
