import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { HudPager } from '@/lib/handsFree/useHudPager'

import { HudText } from './HudText'

export function PageNumber({ pager: { pageIndex, pageCount } }: { pager: HudPager }): ReactNode {
  const { t } = useTranslation('handsFree')
  if (pageCount === 1) return null
  const text = t('page', { pageNumber: pageIndex + 1, pageCount })
  return <HudText text={text} variant="strong" color="foreground-muted" className="shrink-0" />
}
