import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { Card } from '@/components/core/Card'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { RangeSelection } from '@domain/handoffs/rangeSelection'
import type { StepState } from '@domain/jobs/types'

interface StepRangeFieldProps {
  steps: StepState[]
  selection: RangeSelection
  onChooseStep(order: number): void
}

export function StepRangeField({ steps, selection, onChooseStep }: StepRangeFieldProps): ReactNode {
  const { t } = useTranslation('handoffs')
  const { fromOrder, toOrder, isPartial } = selection

  function getEndLabel(order: number): string | null {
    if (order === fromOrder) return t(order === toOrder ? 'form.only' : 'form.from')
    return order === toOrder ? t('form.to') : null
  }

  const hint = steps.length > 1 && (
    <Text variant="caption" color="foreground-muted" className="shrink">
      {t(isPartial ? 'form.lastStepHint' : 'form.firstStepHint')}
    </Text>
  )

  return (
    <LabeledGroup label={t('form.steps')} accessory={hint}>
      <Card className="overflow-hidden p-0">
        {/* The height cuts a row in half, which shows that the list scrolls. */}
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          className="max-h-[222px]"
        >
          {steps.map(({ order, title }, index) => {
            const isSelected = order >= fromOrder && order <= toOrder
            return (
              <ListRow
                key={order}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={t('form.stepLabel', { order, title })}
                title={title}
                leading={<StepNumber order={order} variant={isSelected ? 'current' : 'pending'} />}
                trailing={
                  <Text variant="badge" color="info">
                    {getEndLabel(order)}
                  </Text>
                }
                className={mergeClasses(
                  'min-h-12 border-border py-2',
                  index > 0 && 'border-t',
                  isSelected && 'bg-info-container'
                )}
                onPress={() => onChooseStep(order)}
              />
            )
          })}
        </ScrollView>
      </Card>
    </LabeledGroup>
  )
}
