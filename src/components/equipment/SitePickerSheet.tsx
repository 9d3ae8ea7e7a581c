import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type PickerProps, PickerSheet } from '@/components/core/PickerSheet'
import { SITES_QUERY } from '@/lib/equipment/equipmentQueries'
import type { Site } from '@domain/equipment/types'

export function SitePickerSheet(props: PickerProps<Site>): ReactNode {
  const { t } = useTranslation('equipment')
  return (
    <PickerSheet<Site>
      query={SITES_QUERY}
      isSearchable={false}
      emptyMessage={t('picker.noSites')}
      describeItem={(site) => ({ title: site.name })}
      {...props}
    />
  )
}
