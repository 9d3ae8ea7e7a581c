import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { StepWarningBadge } from '@/components/jobs/StepWarningBadge'
import type { StepState } from '@domain/jobs/types'

export interface StepRowProps extends Pick<StepState, 'order' | 'title' | 'status' | 'warning'> {
  subtitle?: string
  onSelect(order: number): void
}

/** Memoised, so that an event in a 200-step job renders only the rows that it changes. */
export const StepRow = memo(function StepRow({
  order,
  title,
  status,
  warning,
  subtitle,
  onSelect
}: StepRowProps): ReactNode {
  const { t } = useTranslation('jobRun')
  const isPending = status === 'pending'
  return (
    <ListRow
      aria-label={t('stepLabel', { order, title })}
      accessibilityHint={subtitle}
      title={title}
      titleColor={isPending ? 'foreground' : 'foreground-muted'}
      subtitle={subtitle}
      leading={<StepNumber order={order} variant={status} />}
      trailing={isPending ? <StepWarningBadge warning={warning} /> : null}
      className="rounded-card border border-border px-3.5 py-2"
      onPress={() => onSelect(order)}
    />
  )
})
