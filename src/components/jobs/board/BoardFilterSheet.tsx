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

interface FilterChipsProps<Value extends string> {
  label: string
  options: { value: Value; label: string }[]
  value: Value | undefined
  /** Receives undefined when the selected chip is pressed again. */
  onChange(value: Value | undefined): void
}

function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange
}: FilterChipsProps<Value>): ReactNode {
  return (
    <LabeledGroup label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </View>
    </LabeledGroup>
  )
}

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
        <FilterChips
          label={t('filters.priority')}
          options={JOB_PRIORITIES.map((value) => ({ value, label: t(`jobs:priority.${value}`) }))}
          value={filters.priority}
          onChange={(priority) => setFilters({ ...filters, priority })}
        />
        <FilterChips
          label={t('filters.due')}
          options={DUE_PERIODS.map((value) => ({ value, label: t(`filters.duePeriods.${value}`) }))}
          value={filters.duePeriod}
          onChange={(duePeriod) => setFilters({ ...filters, duePeriod })}
        />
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
