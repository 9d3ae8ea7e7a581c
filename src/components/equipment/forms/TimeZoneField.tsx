import { type ReactNode, useMemo, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ListGroup } from '@/components/core/ListGroup'
import { NoMatchesState } from '@/components/core/NoMatchesState'
import { OptionRow } from '@/components/core/OptionRow'
import { PagedList } from '@/components/core/PagedList'
import { PickerField } from '@/components/core/PickerField'
import { SearchField } from '@/components/core/SearchField'
import { Sheet } from '@/components/core/Sheet'
import { filterTimeZones, formatTimeZone, listTimeZoneOptions } from '@/lib/equipment/timeZones'
import type { SiteFormValues } from '@/lib/equipment/useSiteForm'

interface TimeZoneSheetProps {
  selectedTimeZone: string
  onSelect(timeZone: string): void
  onClose(): void
}

function TimeZoneSheet({ selectedTimeZone, onSelect, onClose }: TimeZoneSheetProps): ReactNode {
  const { t } = useTranslation('equipment', { keyPrefix: 'siteForm' })
  const [searchText, setSearchText] = useState('')
  const options = useMemo(() => listTimeZoneOptions(), [])
  const matches = filterTimeZones(options, searchText)
  const items = [
    ...matches.filter(({ id }) => id === selectedTimeZone),
    ...matches.filter(({ id }) => id !== selectedTimeZone)
  ]

  return (
    <Sheet title={t('timeZone')} isScrollable={false} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('timeZoneSearch')}
        value={searchText}
        className="mx-4 mb-3"
        onChangeText={setSearchText}
      />
      <PagedList
        key={searchText}
        list={{
          status: 'ready',
          data: { items, hasNextPage: false, loadNextPage: () => undefined }
        }}
        emptyState={<NoMatchesState />}
        renderItem={({ id, region }) => (
          <ListGroup>
            <OptionRow
              role="radio"
              title={formatTimeZone(id)}
              subtitle={region}
              isChecked={id === selectedTimeZone}
              onPress={() => {
                onClose()
                onSelect(id)
              }}
            />
          </ListGroup>
        )}
      />
    </Sheet>
  )
}

export function TimeZoneField({ control }: { control: Control<SiteFormValues> }): ReactNode {
  const { t } = useTranslation('equipment', { keyPrefix: 'siteForm' })
  const {
    field: { value, onChange },
    fieldState
  } = useController({ control, name: 'timeZone' })
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <>
      <PickerField
        label={t('timeZone')}
        value={value ? formatTimeZone(value) : null}
        placeholder={t('timeZonePlaceholder')}
        hint={t('timeZoneHint')}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimeZoneSheet
          selectedTimeZone={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
