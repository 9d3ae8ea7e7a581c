import type { ReactNode } from 'react'
import { View } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import type { Hud } from '@/lib/handsFree/useHud'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { HELP_ROW_COUNT } from '@/lib/handsFree/useHudPager'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { Paragraph } from '@/lib/voice/voiceScope'
import type { CommandCall } from '@domain/voice/types'

import { HudButton } from './HudButton'
import { HudCard } from './HudCard'
import { HudGrid } from './HudGrid'
import { HudList } from './HudList'
import { HudPage } from './HudPage'
import { HudPanel } from './HudPanel'
import { HudStatus } from './HudStatus'
import { HudText } from './HudText'
import { PageNumber } from './PageNumber'

interface SideColumnProps {
  notice: Paragraph[]
  sideCalls: CommandCall[]
  hasSideRow: boolean
}

function SideColumn({ notice, sideCalls, hasSideRow }: SideColumnProps): ReactNode {
  const { gap, fontSize } = useHudMetrics()
  return (
    <View
      className="absolute inset-y-0 right-0 w-[55%] items-end"
      style={[overlayStyles.touchChildrenOnly, { gap }]}
    >
      <ToastAnchor />
      <HudStatus />
      {notice.length > 0 && (
        <HudPanel className="max-w-[78%] shrink overflow-hidden">
          {notice.map((paragraph, index) => (
            <HudText key={index} numberOfLines={3} {...paragraph} />
          ))}
        </HudPanel>
      )}
      <View
        className={mergeClasses('mt-auto', hasSideRow && 'w-full flex-row')}
        style={{ gap, minWidth: 7 * fontSize }}
      >
        {/* A row's toggles are keyed by position, so that they keep D-pad focus when pressed. */}
        {sideCalls.map((call, index) => (
          <HudButton key={hasSideRow ? index : call.name} call={call} isInBar={hasSideRow} />
        ))}
      </View>
    </View>
  )
}

function FullContent({ hud: { content, pager } }: { hud: Hud }): ReactNode {
  const { helpColumnCount } = useHudMetrics()
  if (content.type === 'list') return <HudList items={pager.getPageItems(content.items)} />
  if (content.type !== 'help') return <HudPage content={content} pager={pager} />
  return (
    <HudGrid rowCount={HELP_ROW_COUNT} columnCount={helpColumnCount}>
      {pager.getPageItems(content.calls).map((call) => (
        <HudButton key={call.name} call={call} className="flex-1 bg-surface" />
      ))}
    </HudGrid>
  )
}

/** Everything above the command bar. */
export function HudBody({ hud, ...sideProps }: SideColumnProps & { hud: Hud }): ReactNode {
  const { gap, padding } = useHudMetrics()
  const { content, pager } = hud
  if (content.type === 'card') {
    return (
      <View className="flex-1" style={overlayStyles.touchChildrenOnly}>
        <HudCard content={content} pager={pager} />
        <SideColumn {...sideProps} />
      </View>
    )
  }

  const isDanger = content.type === 'page' && content.tone === 'danger'
  return (
    <View className="flex-1" style={{ gap }}>
      <View className="flex-row items-center pl-1" style={{ gap: padding }}>
        <ToastAnchor />
        <HudText
          role="heading"
          text={content.heading}
          variant="title"
          color={isDanger ? 'danger' : 'foreground'}
          numberOfLines={1}
          className="max-w-[56%]"
        />
        <PageNumber pager={pager} />
        <View className="flex-1 items-end">
          <HudStatus />
        </View>
      </View>
      <FullContent hud={hud} />
    </View>
  )
}
