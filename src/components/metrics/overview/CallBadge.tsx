import Video01Icon from '@hugeicons/core-free-icons/Video01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import type { HelpCall } from '@domain/calls/types'

export function CallBadge({ openCalls }: { openCalls: HelpCall[] }): ReactNode {
  const { t } = useTranslation('dashboard')
  if (openCalls.length === 0) return null
  return openCalls.some(({ status }) => status === 'active') ? (
    <Badge tone="danger" icon={Video01Icon} label={t('call.live')} />
  ) : (
    <Badge tone="info" icon={Video01Icon} label={t('call.ringing')} />
  )
}
