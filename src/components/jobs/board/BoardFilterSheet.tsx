import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Chip } from '@/components/core/Chip'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { PickerField } from '@/components/core/PickerField'
import { Sheet } from '@/components/core/Sheet'
import { SitePickerSheet } from '@/components/equipment/SitePickerSheet'
import { type BoardFilters, DUE_PERIODS } from '@/lib/jobs/board/boardQuery'
import { JOB_PRIORITIES } from '@domain/jobs/types'

interface BoardFilterSheetProps {
  initialFilters: BoardFilters
  onApply(filters: BoardFilters): void
  onClose(): void
}

export function BoardFilterSheet({
  initialFilters,
  onApply,
  onClose
}: BoardFilterSheetProps): ReactNode {
  const { t } = useTranslation(['jobBoard', 'jobs'])
  const [filters, setFilters] = useState(initialFilters)
  const [isChoosingSite, setIsChoosingSite] = useState(false)

  function applyFilters(appliedFilters: BoardFilters): void {
    onApply(appliedFilters)
    onClose()
  }

  const footer = (
    <>
      <Button size="large" label={t('filters.apply')} onPress={() => applyFilters(filters)} />
      <Button variant="plain" label={t('filters.clear')} onPress={() => applyFilters({})} />
    </>
  )

  return (
    <>
      <Sheet title={t('filters.title')} footer={footer} onClose={onClose}>
        <PickerField
          label={t('filters.site')}
          value={filters.site?.name ?? null}
          placeholder={t('filters.allSites')}
          onPress={() => setIsChoosingSite(true)}
        />
        <LabeledGroup label={t('filters.priority')}>
          <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
            {[undefined, ...JOB_PRIORITIES].map((priority) => (
              <Chip
                key={priority ?? 'any'}
                label={priority ? t(`jobs:priority.${priority}`) : t('filters.anyPriority')}
                isSelected={filters.priority === priority}
                onPress={() => setFilters({ ...filters, priority })}
              />
            ))}
          </View>
        </LabeledGroup>
        <LabeledGroup label={t('filters.due')}>
          <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
            {[undefined, ...DUE_PERIODS].map((duePeriod) => (
              <Chip
                key={duePeriod ?? 'any'}
                label={duePeriod ? t(`filters.duePeriods.${duePeriod}`) : t('filters.anyDue')}
                isSelected={filters.duePeriod === duePeriod}
                onPress={() => setFilters({ ...filters, duePeriod })}
              />
            ))}
          </View>
        </LabeledGroup>
      </Sheet>
      {isChoosingSite && (
        <SitePickerSheet
          title={t('filters.site')}
          selectedId={filters.site?.id}
          clearOption={{
            label: t('filters.allSites'),
            onPress: () => setFilters({ ...filters, site: undefined })
          }}
          onSelect={(site) => setFilters({ ...filters, site })}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </>
  )
}
