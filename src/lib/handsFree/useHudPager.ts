import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import type { ActionResult, CommandTable } from '@/lib/voice/voiceScope'

import type { HudContent } from './hudContent'
import { useHudMetrics } from './useHudMetrics'

export const HELP_ROW_COUNT = 4

export interface HudPager {
  pageIndex: number
  pageCount: number
  /** Turn the page, and select one of its items. */
  commands: CommandTable
  getPageItems<Item>(items: Item[]): Item[]
  /** Text is paged by its measured height. */
  setTextPageCount(pageCount: number): void
}

export function useHudPager(content: HudContent): HudPager {
  const { t } = useTranslation('handsFree')
  const { listRowCount, helpColumnCount } = useHudMetrics()
  const [textPageCount, setTextPageCount] = useState(1)
  const [position, setPosition] = useState({ key: content.key, pageIndex: 0 })
  if (position.key !== content.key) setPosition({ key: content.key, pageIndex: 0 })
  const pageSize = content.type === 'help' ? helpColumnCount * HELP_ROW_COUNT : listRowCount
  const list = content.type === 'list' ? content : null

  function countPages(): number {
    if (content.type === 'list') return Math.ceil(content.items.length / pageSize)
    return content.type === 'help' ? Math.ceil(content.calls.length / pageSize) : textPageCount
  }

  const pageCount = Math.max(countPages(), 1)
  const pageIndex = Math.min(position.pageIndex, pageCount - 1)

  const loadNextPage = useEffectEvent(() => list?.loadNextPage?.())
  useEffect(() => {
    if (pageIndex >= pageCount - 2) loadNextPage()
  }, [pageIndex, pageCount])

  function getPageItems<Item>(items: Item[]): Item[] {
    return items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize)
  }

  const pageItems = getPageItems(list?.items ?? [])

  function selectItem(itemNumber: number): ActionResult {
    const item = pageItems[itemNumber - 1]
    if (item) return item.selectItem()
    showToast({ type: 'warning', message: t('refusal.noItem', { itemNumber }) })
    return false
  }

  const commands: CommandTable = {}
  // The rows are the labelled controls.
  if (list) commands.selectItem = { runCommand: selectItem, labeledArguments: [] }
  if (pageCount > 1) {
    // Wraps round, so that one button reaches every page.
    commands.nextPage = {
      runCommand: () => setPosition({ key: content.key, pageIndex: (pageIndex + 1) % pageCount })
    }
    commands.previousPage = {
      runCommand: () => setPosition({ key: content.key, pageIndex: pageIndex - 1 }),
      disabledReason: pageIndex === 0 ? t('refusal.firstPage') : undefined
    }
  }
  return { pageIndex, pageCount, commands, getPageItems, setTextPageCount }
}
