import { type ReactNode, useEffect, useState } from 'react'
import { ScrollView, View } from 'react-native'

import type { HudTextContent } from '@/lib/handsFree/hudContent'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import type { HudPager } from '@/lib/handsFree/useHudPager'

import { HudText } from './HudText'

interface PagedTextProps {
  content: HudTextContent
  pager: HudPager
  maxHeight: number
}

/** Shows the whole lines of one page. The scroll view only lets the full text be measured. */
export function PagedText({ content, pager, maxHeight }: PagedTextProps): ReactNode {
  const { lineHeight } = useHudMetrics()
  const [textHeight, setTextHeight] = useState(0)
  const lineCount = Math.round(textHeight / lineHeight)
  const linesPerPage = Math.max(Math.floor(maxHeight / lineHeight), 1)
  const pageCount = content.isLive ? 1 : Math.ceil(lineCount / linesPerPage)
  const firstLineIndex = content.isLive
    ? Math.max(lineCount - linesPerPage, 0)
    : pager.pageIndex * linesPerPage
  // Android rounds each line up to whole pixels.
  const offset = lineCount > 0 ? (firstLineIndex * textHeight) / lineCount : 0

  const { setTextPageCount } = pager
  useEffect(() => setTextPageCount(pageCount), [setTextPageCount, pageCount])

  return (
    <ScrollView
      scrollEnabled={false}
      focusable={false}
      showsVerticalScrollIndicator={false}
      style={{ flexGrow: 0, maxHeight: linesPerPage * lineHeight }}
      onContentSizeChange={(_width, height) => setTextHeight(height)}
    >
      <View style={{ transform: [{ translateY: -offset }] }}>
        {content.paragraphs.map((paragraph, index) => (
          <HudText key={index} {...paragraph} />
        ))}
      </View>
    </ScrollView>
  )
}
